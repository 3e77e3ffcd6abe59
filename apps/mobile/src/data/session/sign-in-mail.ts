import { leavesCodeToEnter, type ErrorCode } from '@tidy/api';
import { isSignInTarget, SIGN_IN_MINUTES } from '@tidy/domain';
import { wantedLanguage } from '@/i18n';
import { rememberedTarget } from '../link-target';
import { accountStore, SIGNED_OUT } from '../storage/account-store';
import { storedJson } from '../storage/stored-json';
import { publicApi } from './clients';

/** A request for a sign-in mail, after which a code may work. */
interface AwaitedCode {
  readonly email: string;
  readonly sentAt: number;
  /** Why no new mail may come, though an earlier one's code still counts. */
  readonly heldUp?: ErrorCode;
}

// Stored, because a phone may close the app while its user reads the mail.
const lastMail = storedJson<AwaitedCode>(accountStore(SIGNED_OUT), 'mail');

/** The link carries where its user was going, since they may open it in another browser. */
export async function requestSignInMail(email: string): Promise<void> {
  const target = rememberedTarget(Date.now());
  const body = { email, language: wantedLanguage(), ...(isSignInTarget(target) && { target }) };
  await publicApi('POST /api/sign-in', { body });
  lastMail.write({ email, sentAt: Date.now() });
}

/** Like `requestSignInMail`, but a refusal that leaves a code to enter is no failure. */
export async function beginSignIn(email: string): Promise<void> {
  try {
    await requestSignInMail(email);
  } catch (error) {
    if (!leavesCodeToEnter(error)) throw error;
    lastMail.write({ email, sentAt: Date.now(), heldUp: error.code });
  }
}

export function awaitedCode(): AwaitedCode | null {
  const mail = lastMail.read();
  return mail && Date.now() - mail.sentAt < SIGN_IN_MINUTES * 60_000 ? mail : null;
}

export function stopAwaitingCode(): void {
  lastMail.write(null);
}
