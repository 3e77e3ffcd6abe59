import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@tidy/api';
import { SIGN_IN_MINUTES } from '@tidy/domain';
import type { Context } from '../../context.ts';
import { RateLimited } from '../../http/rate-limit.ts';
import { wordsIn, type Words } from '../../languages/index.ts';
import { hashToken, newToken } from '../../secrets.ts';
import type { Mail } from '../../services/mail/mailer.ts';
import { hashCode, newCode } from './code.ts';
import { SignIns } from './entities.ts';
import { lockMails } from './queries.ts';
import { CODE_LIFETIME, waitBeforeNextMail } from './rules.ts';

const LINK_PATHS = { app: '/sign-in/link', console: '/console/' };

function signInMail(
  id: string,
  to: string,
  code: string,
  link: string,
  { language, signIn }: Words,
): Mail {
  return {
    id,
    to,
    language,
    lifetime: CODE_LIFETIME,
    signIn: { code, link },
    subject: signIn.subject(code),
    title: signIn.title,
    blocks: [
      { kind: 'text', text: signIn.body },
      { kind: 'code', text: code },
      { kind: 'button', text: signIn.button, url: link },
      { kind: 'small', text: signIn.small(SIGN_IN_MINUTES) },
    ],
  };
}

/** Never looks at the accounts, so nothing in the reply can tell whether the address has one. */
export async function sendSignInMail(
  { db, mailer, publicUrl, signInCodeKey }: Context,
  { email, opens = 'app', language }: RouteInput<'POST /api/sign-in'>['body'],
  now: number,
): Promise<void> {
  const words = await wordsIn(language);
  const id = randomUUID();
  const code = newCode();
  const linkToken = newToken();
  // A fragment is never sent to a server, so the token stays out of logs and referrers.
  const link = `${publicUrl}${LINK_PATHS[opens]}#token=${linkToken}`;

  await db.transaction(async (tx) => {
    const wait = waitBeforeNextMail(await lockMails(tx, email, now), now);
    if (wait > 0) {
      throw new RateLimited(
        'This address was sent several mails, and a recent link still works.',
        wait,
      );
    }
    await tx.manager.insert(SignIns, {
      id,
      email,
      linkHash: hashToken(linkToken),
      codeHash: hashCode(signInCodeKey, email, code),
      tries: 0,
      wrongCodes: 0,
      used: false,
      createdAt: new Date(now),
    });
    await mailer.send(tx, signInMail(id, email, code, link, words));
  });
}
