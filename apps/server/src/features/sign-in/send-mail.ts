import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { RateLimited } from '../../http/rate-limit.ts';
import { hashToken, newToken } from '../../secrets.ts';
import { hashCode, newCode } from './code.ts';
import { SignIns } from './entities.ts';
import { lockMails } from './queries.ts';
import { waitBeforeNextMail } from './rules.ts';

/** Never looks at the accounts, so nothing in the reply can tell whether the address has one. */
export async function sendSignInMail(
  { db, mailer, publicUrl, signInCodeKey }: Context,
  email: string,
  now: number,
): Promise<void> {
  const code = newCode();
  const linkToken = newToken();

  await db.transaction(async (tx) => {
    const wait = waitBeforeNextMail(await lockMails(tx, email, now), now);
    if (wait > 0) {
      throw new RateLimited(
        'This address was sent several mails, and a recent link still works.',
        wait,
      );
    }
    await tx.manager.insert(SignIns, {
      id: randomUUID(),
      email,
      linkHash: hashToken(linkToken),
      codeHash: hashCode(signInCodeKey, email, code),
      tries: 0,
      wrongCodes: 0,
      used: false,
      createdAt: new Date(now),
    });
  });

  // A fragment is never sent to a server, so the token stays out of logs and referrers.
  await mailer.sendSignIn({
    to: email,
    code,
    link: `${publicUrl}/sign-in/link#token=${linkToken}`,
  });
}
