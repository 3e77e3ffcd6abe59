import { t } from '@lingui/core/macro';
import { hasErrorCode } from '@tidy/api';
import { failureMessage } from '@/data/failure-message';

export function togetherFailure(error: unknown): string {
  if (hasErrorCode(error, 'no_room')) {
    return t`This journey has no room for more people or open invitations.`;
  }
  if (hasErrorCode(error, 'quota_exceeded')) {
    return t`You have as many journeys as an account can hold.`;
  }
  return failureMessage(error);
}
