import { plural, t } from '@lingui/core/macro';
import type { UnsentWork } from '@/data/unsent-work';

/** Lists the work that waits for its user and not for a connection. Empty when there is none. */
export function unfinishedWork({ texts, drafts, sittings }: UnsentWork): string {
  return [
    texts > 0 && plural(texts, { one: '# unsaved text', other: '# unsaved texts' }),
    drafts > 0 && plural(drafts, { one: '# draft', other: '# drafts' }),
    sittings > 0 && plural(sittings, { one: '# sitting under way', other: '# sittings under way' }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What a wipe would lose, or null when the server has everything. */
export function lossWarning(work: UnsentWork): string | null {
  const { changes: waiting, photos } = work;
  const unfinished = unfinishedWork(work);
  const losses = [
    waiting > 0 &&
      plural(waiting, {
        one: '# change has not reached the server yet, and would be lost.',
        other: '# changes have not reached the server yet, and would be lost.',
      }),
    photos > 0 &&
      plural(photos, {
        one: '# photo is only on this device, and would be lost.',
        other: '# photos are only on this device, and would be lost.',
      }),
    unfinished !== '' && t`Unfinished work would be lost: ${unfinished}.`,
  ];
  return losses.filter(Boolean).join(' ') || null;
}
