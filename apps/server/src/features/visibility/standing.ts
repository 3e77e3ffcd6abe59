import { ApiError } from '@tidy/api';
import { isPresent } from './rule.ts';

export interface Standing {
  present: boolean;
  onboarded: boolean;
  suspended: boolean;
  rulesAccepted: boolean;
}

/** For a SELECT from `users`. Lock the row, so that a suspension cannot cut in and skew a count. */
export const STANDING_COLUMNS = `${isPresent('users')} AS present,
  users.onboarded, users.suspended, users.rules_accepted AS "rulesAccepted"`;

/** Refuses someone who may not encourage or follow. */
export function requirePresent<Row extends Standing>(standing: Row | undefined): Row {
  if (standing?.present) return standing;
  if (standing?.suspended) {
    throw new ApiError('suspended', 'An editor has suspended you from the community.');
  }
  if (standing?.onboarded === false) {
    throw new ApiError('not_onboarded', 'Finish onboarding to take part in the community.');
  }
  throw new ApiError('account_deleted', 'This account has been deleted.');
}

/** Refuses someone who may not post or comment. */
export function requireWriter<Row extends Standing>(standing: Row | undefined): Row {
  const writer = requirePresent(standing);
  if (writer.rulesAccepted) return writer;
  throw new ApiError('rules_not_accepted', 'Accept the community rules before you first post.');
}
