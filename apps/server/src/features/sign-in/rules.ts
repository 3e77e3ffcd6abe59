import { SIGN_IN_MINUTES } from '@tidy/domain';
import { DAY, HOUR, MINUTE } from '../../durations.ts';
import type { SignInRow } from './entities.ts';

// `mails` always means the remembered mails of one address, newest first.

export const CODE_LIFETIME = SIGN_IN_MINUTES * MINUTE;
const MAILS_PER_HOUR = 5;
export const TRIES_PER_CODE = 5;
const WRONG_CODES_PER_DAY = 20;

/** How long a mail counts for the rules: a full day after its code could last be tried. */
export const REMEMBERED_FOR = DAY + CODE_LIFETIME;

export type CodeVerdict =
  | { kind: 'right'; mail: SignInRow }
  | { kind: 'wrong'; countedOn: SignInRow; tried: SignInRow[] }
  | { kind: 'expired' | 'outOfTries' | 'paused' };

const expiryOf = (mail: SignInRow): number => mail.createdAt.getTime() + CODE_LIFETIME;

export function isLive(mail: SignInRow, now: number): boolean {
  return !mail.used && now < expiryOf(mail);
}

/**
 * A stranger can use up an address's mails. Its owner is still never locked out: either a link
 * in their inbox works, or one more mail goes past the limit.
 */
export function waitBeforeNextMail(mails: SignInRow[], now: number): number {
  const oldestCounted = mails[MAILS_PER_HOUR - 1];
  const newestLive = mails.find((mail) => isLive(mail, now));
  if (!oldestCounted || !newestLive) return 0;
  const underLimitAt = oldestCounted.createdAt.getTime() + HOUR;
  return Math.max(0, Math.min(underLimitAt, expiryOf(newestLive)) - now);
}

export function judgeCode(mails: SignInRow[], codeHash: string, now: number): CodeVerdict {
  const wrongCodes = mails.reduce((sum, mail) => sum + mail.wrongCodes, 0);
  if (wrongCodes >= WRONG_CODES_PER_DAY) return { kind: 'paused' };

  const live = mails.filter((mail) => isLive(mail, now));
  const tried = live.filter((mail) => mail.tries < TRIES_PER_CODE);
  const [newest] = tried;
  if (!newest) return { kind: live.length > 0 ? 'outOfTries' : 'expired' };

  const mail = tried.find((candidate) => candidate.codeHash === codeHash);
  return mail ? { kind: 'right', mail } : { kind: 'wrong', countedOn: newest, tried };
}
