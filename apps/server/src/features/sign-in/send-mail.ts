import { randomUUID } from 'node:crypto';
import { ApiError, type RouteInput } from '@tidy/api';
import { invitationTokenIn, SIGN_IN_MINUTES } from '@tidy/domain';
import { In } from 'typeorm';
import type { Settings } from '../../config/settings.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { RateLimited } from '../../http/rate-limit.ts';
import { hashToken, newToken } from '../../keys/tokens.ts';
import { wordsIn, type Words } from '../../languages/index.ts';
import type { Mail } from '../../services/mail/mailer.ts';
import { MailOutbox } from '../../services/mail/outbox.ts';
import { maySignIn } from './admission.ts';
import { hashCode, newCode } from './code.ts';
import { SignIns, type SignInRow } from './entities.ts';
import { lockMails } from './queries.ts';
import { CODE_LIFETIME, isLive, waitBeforeNextMail } from './rules.ts';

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

/** The refusal for an address that has had its mails. Its field says that a code may still work. */
async function tooManyMails(
  tx: Sql,
  { signUp }: Settings,
  live: readonly SignInRow[],
  wait: number,
): Promise<ApiError> {
  const waiting = await tx.manager.findBy(MailOutbox, { id: In(live.map(({ id }) => id)) });
  const isStuck = waiting.length === live.length && waiting.some(({ attempts }) => attempts > 1);
  // Only with open sign-up. Otherwise only members get mail, so this error would reveal who is one.
  if (isStuck && signUp === 'open') {
    const message = 'The server cannot send mail at the moment. It keeps trying to send yours.';
    return new ApiError('mail_delayed', message, 'email');
  }
  const cause = 'Several mails were asked for this address. If one has come, its link still works.';
  return new RateLimited(cause, wait, 'email');
}

/**
 * An address that may not sign up gets no mail, but is counted like any other. So nothing in this
 * reply, or in those to its codes, can tell whether it has an account.
 */
export async function sendSignInMail(
  { db, mailer, publicUrl, settings, signInCodeKey }: Context,
  { email, opens = 'app', language, target }: RouteInput<'POST /api/sign-in'>['body'],
  pastLimit: boolean,
  now: number,
): Promise<void> {
  const words = await wordsIn(language);
  const id = randomUUID();
  const code = newCode();
  const linkToken = newToken();
  // A fragment is never sent to a server, so the token stays out of logs and referrers.
  const fragment = new URLSearchParams({ token: linkToken, ...(target && { to: target }) });
  const link = `${publicUrl}${LINK_PATHS[opens]}#${fragment.toString()}`;
  const invitation = invitationTokenIn(target ?? '');
  const invitationHash = invitation ? hashToken(invitation) : null;

  await db.transaction(async (tx) => {
    const mails = await lockMails(tx, { email, pastLimit }, now);
    const wait = waitBeforeNextMail(mails, now);
    const live = mails.filter((mail) => isLive(mail, now));
    if (wait > 0) throw await tooManyMails(tx, settings, live, wait);
    await tx.manager.insert(SignIns, {
      id,
      email,
      linkHash: hashToken(linkToken),
      codeHash: hashCode(signInCodeKey, email, code),
      tries: 0,
      wrongCodes: 0,
      used: false,
      invitationHash,
      pastLimit,
      createdAt: new Date(now),
    });
    if (await maySignIn(tx, settings, { email, invitationHash }, now)) {
      await mailer.send(tx, signInMail(id, email, code, link, words));
    }
  });
}
