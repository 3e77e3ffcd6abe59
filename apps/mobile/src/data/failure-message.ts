import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ApiError, obstacleOf, type ErrorCode } from '@tidy/api';
import { SOURCE_LANGUAGE } from '@tidy/domain/languages';
import { currentLanguage, i18n } from '@/i18n';

const GONE = msg`That is no longer available.`;
const UNREADABLE = msg`The server could not read that file. Try another.`;
const FULL = msg`There is no room for more. Remove something first.`;

const MESSAGES: Partial<Record<ErrorCode, MessageDescriptor>> = {
  app_too_old: msg`This version of the app is too old for the server. Update it, and try again.`,
  wrong_code: msg`That is not the code we sent. Check the newest e-mail and try again.`,
  code_expired: msg`That code has expired or was already used. Ask for a new one.`,
  link_expired: msg`This link has expired or was already used. Ask for a new one.`,
  too_many_tries: msg`That code has had too many tries. Ask for a new one.`,
  codes_paused: msg`Codes are paused for this address after many wrong tries. Use the link in the e-mail instead.`,
  storage_full: msg`The server has run out of space. Try again later.`,
  mail_delayed: msg`The server cannot send e-mail at the moment. It keeps trying to send yours.`,
  rate_limited: msg`That was a lot in a short time. Try again in a little while.`,
};

/** For readers who cannot be given the server's own words. */
const IN_SHORT: typeof MESSAGES = {
  invalid_input: msg`The server did not accept that. Check what you entered and try again.`,
  unauthenticated: msg`Please sign in again`,
  account_deleted: msg`Your account is deleted`,
  forbidden: msg`You are not allowed to do that.`,
  feature_off: msg`That is switched off on this server.`,
  rules_not_accepted: msg`Accept the community rules first.`,
  suspended: msg`The editors have paused your part in the community.`,
  not_found: GONE,
  erased: GONE,
  journey_left: msg`You are no longer part of that journey.`,
  address_taken: msg`That address has an account of its own. Choose another.`,
  bad_image: UNREADABLE,
  unsupported_type: UNREADABLE,
  too_large: msg`That is too large for the server. Try something smaller.`,
  no_room: FULL,
  journey_full: FULL,
  quota_exceeded: FULL,
};

/** What went wrong with a request and what to do about it, in the user's language. */
export function failureMessage(error: unknown): string {
  const obstacle = obstacleOf(error);
  if (obstacle === 'offline') return i18n.t(msg`We could not reach the server. Try again shortly.`);
  if (obstacle === 'trouble') return i18n.t(msg`The server is having trouble. Try again shortly.`);
  if (!(error instanceof ApiError)) {
    return i18n.t(msg`This device could not store that. Free up some space and try again.`);
  }
  // The server's own words are the most exact, but they are English.
  if (currentLanguage() === SOURCE_LANGUAGE && !(error.code in MESSAGES)) return error.message;
  const known = MESSAGES[error.code] ?? IN_SHORT[error.code];
  return i18n.t(known ?? msg`The server could not do that. Try again in a little while.`);
}
