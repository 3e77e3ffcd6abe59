import { t } from '@lingui/core/macro';
import { hasErrorCode } from '@tidy/api';
import { failureMessage } from '@/data/failure-message';

/** Explains why an action in the community failed, and what to do. */
export function communityFailure(error: unknown): string {
  if (hasErrorCode(error, 'not_found')) return t`That is no longer available.`;
  if (hasErrorCode(error, 'suspended'))
    return t`The editors have paused your part in the community.`;
  return failureMessage(error);
}
