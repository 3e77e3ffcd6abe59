import type { RouteRequest } from '@tidy/api';
import { SIGN_IN_MINUTES } from '@tidy/domain';
import { wantedLanguage } from '@/i18n';
import { deviceLabel } from '@/platform/device-label';
import { readmit } from '@/platform/wiped-accounts';
import { accountStore, GUEST } from '../account-store';
import { keepLostWork } from '../restore/keep-lost-work';
import { storedJson } from '../stored-json';
import { publicApi } from './clients';
import { chooseFirstShown } from './first-shown';
import { currentSession, rememberedUsers, saveSession } from './session-state';
import { abandonSession, endAbandonedSessions } from './sign-out';
import { forgetReports } from './user';
import { wipeAccount } from './wipe-account';

// Stored, because a phone may close the app while its user reads the mail.
const lastMail = storedJson<{ email: string; sentAt: number }>(accountStore(GUEST), 'mail');

export async function requestSignInMail(email: string): Promise<void> {
  await publicApi('POST /api/sign-in', { body: { email, language: wantedLanguage() } });
  lastMail.write({ email, sentAt: Date.now() });
}

/** The address that was sent a code which may still work. */
export function codeAddress(): string | null {
  const mail = lastMail.read();
  return mail && Date.now() - mail.sentAt < SIGN_IN_MINUTES * 60_000 ? mail.email : null;
}

export function stopAwaitingCode(): void {
  lastMail.write(null);
}

/** Whose link this is. Asking does not spend it. */
export async function linkAddress(linkToken: string): Promise<string> {
  const { email } = await publicApi('POST /api/sign-in/link', { body: { linkToken } });
  return email;
}

/** Whoever was signed in before is signed out only once the new session is certain. */
export async function signIn(proof: RouteRequest<'POST /api/sessions'>['body']): Promise<void> {
  const label = deviceLabel();
  const body = { ...proof, ...(label && { deviceLabel: label }) };
  const session = await publicApi('POST /api/sessions', { body });
  readmit(session.user.id);
  await keepLostWork(session.user, rememberedUsers());
  // Without an answer the user's own journey shows, and the others are a tap away.
  await chooseFirstShown(session).catch(console.warn);
  const previous = currentSession();
  forgetReports(session.user.id);
  saveSession(session);
  accountStore(GUEST).clear();
  if (!previous) return;
  abandonSession(previous.token);
  void endAbandonedSessions();
  if (previous.user.id !== session.user.id) await wipeAccount(previous.user.id);
}
