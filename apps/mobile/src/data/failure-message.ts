import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ApiError, isOutage, type ErrorCode } from '@tidy/api';
import { i18n } from '@/i18n';

const MESSAGES: Partial<Record<ErrorCode, MessageDescriptor>> = {
  app_too_old: msg`This version of the app is too old for the server. Update it, and try again.`,
  wrong_code: msg`That is not the code we sent. Check the newest e-mail and try again.`,
  code_expired: msg`That code has expired or was already used. Ask for a new one.`,
  link_expired: msg`This link has expired or was already used. Ask for a new one.`,
  too_many_tries: msg`That code has had too many tries. Ask for a new one.`,
  codes_paused: msg`Codes are paused for this address after many wrong tries. Use the link in the e-mail instead.`,
  rate_limited: msg`That was a lot in a short time. Try again in a little while.`,
};

/** What went wrong with a request and what to do about it, in the user's language. */
export function failureMessage(error: unknown): string {
  if (isOutage(error)) return i18n.t(msg`We could not reach the server. Try again shortly.`);
  if (!(error instanceof ApiError)) {
    return i18n.t(msg`This device could not store that. Free up some space and try again.`);
  }
  const known = MESSAGES[error.code];
  return known ? i18n.t(known) : error.message;
}
