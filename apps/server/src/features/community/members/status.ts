import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { isPresent } from '../visibility/index.ts';
import { memberJson, type MemberRow } from './presenter.ts';

/** What decides whether a member may take part in the community. */
export interface MemberStatus {
  id: string;
  present: boolean;
  onboarded: boolean;
  suspended: boolean;
  rulesAccepted: boolean;
}

const STATUS_COLUMNS = `id, ${isPresent('users')} AS present, onboarded, suspended,
  rules_accepted AS "rulesAccepted"`;

type FoundMember = MemberStatus & { joinedAt: Date; shown: MemberRow };

const memberById = statement<[id: string], FoundMember>(`
  SELECT ${STATUS_COLUMNS}, created_at AS "joinedAt", ${memberJson('users')} AS shown
  FROM users WHERE id = $1`);

export async function findMember(sql: Sql, id: string): Promise<FoundMember | undefined> {
  return (await memberById(sql, id))[0];
}

/**
 * Keeps a suspension from cutting in while a count changes. To avoid deadlocks, whatever changes a
 * count locks members first and then posts, each in the order of their ids.
 */
export const lockMembers = statement<[ids: string[]], MemberStatus>(
  `SELECT ${STATUS_COLUMNS} FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
);

/** Refuses someone who may not encourage or follow. */
export function requirePresent<Row extends MemberStatus>(member: Row | undefined): Row {
  if (member?.present) return member;
  if (member?.suspended) {
    throw new ApiError('suspended', 'An editor has suspended you from the community.');
  }
  if (member?.onboarded === false) {
    throw new ApiError('not_onboarded', 'Finish onboarding to take part in the community.');
  }
  throw new ApiError('account_deleted', 'This account has been deleted.');
}

/** Refuses someone who may not post or comment. */
export function requireWriter<Row extends MemberStatus>(member: Row | undefined): Row {
  const writer = requirePresent(member);
  if (writer.rulesAccepted) return writer;
  throw new ApiError('rules_not_accepted', 'Accept the community rules before you first post.');
}
