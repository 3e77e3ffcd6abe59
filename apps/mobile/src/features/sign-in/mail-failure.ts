import { t } from '@lingui/core/macro';
import { hasErrorCode } from '@tidy/api';
import { failureMessage } from '@/data/failure-message';

/** Why a code could not be sent. Past the limit, a mail that went earlier still works. */
export function mailFailure(error: unknown): string {
  return hasErrorCode(error, 'rate_limited')
    ? t`That was a lot of tries in a short time. Wait a little, or use an e-mail we already sent.`
    : failureMessage(error);
}
