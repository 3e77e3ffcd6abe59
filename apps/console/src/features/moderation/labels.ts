import { t } from '@lingui/core/macro';
import type { ModerationLogEntry } from '@tidy/api';
import { isolateName, type ReportReason, type ReportTarget } from '@tidy/domain';

export function targetTitle(type: ReportTarget, author: string): string {
  const name = isolateName(author);
  return {
    post: t`Post by ${name}`,
    comment: t`Comment by ${name}`,
    profile: t`Profile of ${name}`,
  }[type];
}

export function reasonName(reason: ReportReason): string {
  return {
    unkind: t`Unkind`,
    spam: t`Spam`,
    private: t`Private details`,
    unsuitable: t`Unsuitable`,
    other: t`Something else`,
  }[reason];
}

export function actionName(action: ModerationLogEntry['action']): string {
  return {
    hide: t`Hidden`,
    restore: t`Restored`,
    approve: t`Approved`,
    dismiss: t`Reports dismissed`,
    suspend: t`Member suspended`,
    suspend_again: t`Suspended for an address that was suspended before`,
    lift: t`Suspension of an address lifted`,
    reinstate: t`Member reinstated`,
    add_word: t`Added to the word list`,
    remove_word: t`Taken off the word list`,
  }[action];
}
