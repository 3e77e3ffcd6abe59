import { t } from '@lingui/core/macro';
import { hasErrorCode, leavesCodeToEnter } from '@tidy/api';
import { failureMessage } from '@/data/failure-message';

/** Why a code could not be sent. Past an address's limit, a mail that went earlier still works. */
export function mailFailure(error: unknown): string {
  return leavesCodeToEnter(error) && hasErrorCode(error, 'rate_limited')
    ? t`That was a lot of tries in a short time. Wait a little, or use an e-mail we already sent.`
    : failureMessage(error);
}

/** Why a code was not taken. Past a network's limit, the mail's link still is. */
export function codeFailure(error: unknown): string {
  return hasErrorCode(error, 'rate_limited')
    ? t`Too many codes were tried from this network. Use the link in the e-mail instead.`
    : failureMessage(error);
}
