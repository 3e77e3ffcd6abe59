import { MoreThan, type FindOptionsWhere } from 'typeorm';
import type { Settings } from '../../config/settings.ts';
import type { Sql } from '../../db/database.ts';
import { Users } from '../accounts/index.ts';
import { Invitations, type Invitation } from '../together/index.ts';
import type { SignInRow } from './entities.ts';

type Applicant = Pick<SignInRow, 'email' | 'invitationHash'>;

export function hasAccount(sql: Sql, email: string): Promise<boolean> {
  return sql.manager.existsBy(Users, { email });
}

async function needsInvitation(
  sql: Sql,
  { signUp, editorEmails }: Settings,
  email: string,
): Promise<boolean> {
  if (signUp === 'open') return false;
  const domain = email.slice(email.indexOf('@'));
  const isListed = [...signUp, ...editorEmails].some(
    (entry) => entry === email || entry === domain,
  );
  return !isListed && !(await hasAccount(sql, email));
}

function admitting(tokenHash: string, now: number): FindOptionsWhere<Invitation> {
  return { tokenHash, spent: false, hasAdmitted: false, expiresAt: MoreThan(new Date(now)) };
}

/** Whether this address has an account, or may make one. Asking uses up nothing. */
export async function maySignIn(
  sql: Sql,
  settings: Settings,
  { email, invitationHash }: Applicant,
  now: number,
): Promise<boolean> {
  if (!(await needsInvitation(sql, settings, email))) return true;
  return (
    invitationHash !== null && sql.manager.existsBy(Invitations, admitting(invitationHash, now))
  );
}

/** Like `maySignIn`, but an invitation that was needed admits nobody else afterwards. */
export async function admit(
  tx: Sql,
  settings: Settings,
  { email, invitationHash }: Applicant,
  now: number,
): Promise<boolean> {
  if (!(await needsInvitation(tx, settings, email))) return true;
  if (invitationHash === null) return false;
  const invitation = admitting(invitationHash, now);
  const { affected } = await tx.manager.update(Invitations, invitation, { hasAdmitted: true });
  return affected === 1;
}
