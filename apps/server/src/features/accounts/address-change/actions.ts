import { ApiError } from '@tidy/api';
import type { Context } from '../../../context.ts';
import type { Sql } from '../../../db/database.ts';
import { errorCode } from '../../../error-facts.ts';
import { wordsIn } from '../../../languages/index.ts';
import { leaveSuspension } from '../../community/moderation/index.ts';
import {
  CODE_LIFETIME,
  codeRefusal,
  forgetSignIns,
  hashCode,
  newCode,
  TRIES_PER_CODE,
} from '../../sign-in/index.ts';
import { lockAccount, Users } from '../index.ts';
import { AddressChanges } from './entities.ts';
import { changedMail, codeMail } from './mails.ts';

const UNIQUE_VIOLATION = '23505';

/** Never looks at other accounts, so nothing can tell whether the new address has one. */
export function requestChange(
  { db, mailer, signInCodeKey }: Context,
  userId: string,
  email: string,
  now: number,
): Promise<void> {
  const code = newCode();
  const codeHash = hashCode(signInCodeKey, email, code);
  const expiresAt = new Date(now + CODE_LIFETIME);
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, userId);
    if (account.email === email) {
      throw new ApiError('invalid_input', 'That is your address already.', 'email');
    }
    await tx.manager.upsert(AddressChanges, { userId, email, codeHash, tries: 0, expiresAt }, [
      'userId',
    ]);
    await mailer.send(tx, codeMail(userId, email, code, await wordsIn(account.language)));
  });
}

export async function confirmChange(
  { db, mailer, signInCodeKey, suspensionKey, publicUrl }: Context,
  userId: string,
  code: string,
  now: number,
): Promise<void> {
  // The refusal is thrown only after the commit, or the count of tries would be rolled back.
  const refusal = await db.transaction(async (tx) => {
    const { email: oldAddress, language } = await lockAccount(tx, userId);
    const change = await tx.manager.findOneBy(AddressChanges, { userId });
    if (!change || change.expiresAt.getTime() <= now) return codeRefusal('expired');
    if (change.tries >= TRIES_PER_CODE) {
      return new ApiError('too_many_tries', 'Too many wrong codes. Ask for a new one.', 'code');
    }
    if (change.codeHash !== hashCode(signInCodeKey, change.email, code)) {
      await tx.manager.increment(AddressChanges, { userId }, 'tries', 1);
      return codeRefusal('wrong');
    }
    await forgetSignIns(tx, oldAddress);
    await leaveSuspension(tx, suspensionKey, { id: userId, email: oldAddress }, now);
    await takeAddress(tx, userId, change.email);
    await tx.manager.delete(AddressChanges, { userId });
    await mailer.send(
      tx,
      changedMail(oldAddress, change.email, publicUrl, await wordsIn(language)),
    );
    return null;
  });
  if (refusal) throw refusal;
}

async function takeAddress(tx: Sql, userId: string, email: string): Promise<void> {
  await tx.manager.update(Users, { id: userId }, { email }).catch((error: unknown) => {
    if (errorCode(error) !== UNIQUE_VIOLATION) throw error;
    const mend = 'Choose another, or sign in with it and delete that account first.';
    throw new ApiError('address_taken', `That address has an account of its own. ${mend}`);
  });
}
