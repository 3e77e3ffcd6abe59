import { ApiError } from '@tidy/api';
import { In } from 'typeorm';
import type { Settings } from '../../config/settings.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { hashToken } from '../../keys/tokens.ts';
import { findOrCreateAccount, type Account } from '../accounts/index.ts';
import { startSession } from '../accounts/sessions/index.ts';
import { admit } from './admission.ts';
import { hashCode } from './code.ts';
import { SignIns, type SignInRow } from './entities.ts';
import { lockMails } from './queries.ts';
import { isLive, judgeCode, type CodeVerdict } from './rules.ts';

export interface SignedIn {
  token: string;
  account: Account;
}

const CODE_REFUSALS = {
  wrong: ['wrong_code', 'That code is not right. Check the mail and try again.'],
  expired: ['code_expired', 'That code has expired or was already used. Ask for a new one.'],
  outOfTries: [
    'too_many_tries',
    'Too many wrong codes. Open the link in the mail, or ask for a new one.',
  ],
  paused: ['codes_paused', 'Too many wrong codes today. Open the link in the mail instead.'],
} as const;

export function codeRefusal(kind: keyof typeof CODE_REFUSALS): ApiError {
  const [errorCode, message] = CODE_REFUSALS[kind];
  return new ApiError(errorCode, message, 'code');
}

const linkExpired = (): ApiError =>
  new ApiError('link_expired', 'That link has expired or was already used. Ask for a new one.');

export async function findMailByLink(sql: Sql, linkToken: string, now: number): Promise<SignInRow> {
  const mail = await sql.manager.findOneBy(SignIns, { linkHash: hashToken(linkToken) });
  if (!mail || !isLive(mail, now)) throw linkExpired();
  return mail;
}

export function redeemLink(
  { db, settings }: Context,
  linkToken: string,
  label: string | null,
  now: number,
): Promise<SignedIn> {
  return db.transaction(async (tx) => {
    const mail = await findMailByLink(tx, linkToken, now);
    const signedIn = await spend(tx, settings, mail, label, now);
    if (!signedIn) throw linkExpired();
    return signedIn;
  });
}

/** Counts a wrong code against the mails that it was compared with. */
async function tryCode(
  tx: Sql,
  mails: SignInRow[],
  codeHash: string,
  now: number,
): Promise<CodeVerdict> {
  const verdict = judgeCode(mails, codeHash, now);
  if (verdict.kind === 'wrong') {
    await tx.manager.increment(SignIns, { id: In(verdict.tried.map(({ id }) => id)) }, 'tries', 1);
    await tx.manager.increment(SignIns, { id: verdict.countedOn.id }, 'wrongCodes', 1);
  }
  return verdict;
}

export async function redeemCode(
  { db, settings, signInCodeKey }: Context,
  { email, code }: { email: string; code: string },
  label: string | null,
  now: number,
): Promise<SignedIn> {
  const codeHash = hashCode(signInCodeKey, email, code);

  // The refusal is thrown only after the commit, or the count of tries would be rolled back.
  const outcome = await db.transaction(async (tx) => {
    const tryOn = async (pastLimit: boolean): Promise<CodeVerdict> =>
      tryCode(tx, await lockMails(tx, { email, pastLimit }, now), codeHash, now);
    const pastLimit = await tryOn(true);
    const verdict = pastLimit.kind === 'right' ? pastLimit : await tryOn(false);
    if (verdict.kind !== 'right') return verdict.kind;
    return (await spend(tx, settings, verdict.mail, label, now)) ?? 'expired';
  });
  if (typeof outcome !== 'string') return outcome;
  throw codeRefusal(outcome);
}

/** Null when another request spent the mail first, or its address may no longer sign up. */
async function spend(
  tx: Sql,
  settings: Settings,
  mail: SignInRow,
  label: string | null,
  now: number,
): Promise<SignedIn | null> {
  const { id, email } = mail;
  const { affected } = await tx.manager.update(SignIns, { id, used: false }, { used: true });
  if (affected !== 1 || !(await admit(tx, settings, mail, now))) return null;
  const account = await findOrCreateAccount(tx, email, now);
  return { account, token: await startSession(tx, account.id, label, now) };
}
