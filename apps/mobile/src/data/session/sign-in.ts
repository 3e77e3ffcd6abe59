import type { RouteRequest } from '@tidy/api';
import { accountStore, GUEST } from '../account-store';
import { publicApi } from './clients';
import { currentSession, saveSession } from './session-state';
import { abandonSession, endAbandonedSessions } from './sign-out';
import { forgetReportedTimeZone } from './user';
import { wipeAccount } from './wipe-account';

/** Where the last code went. It is stored, as the app may be closed while its user reads mail. */
export function codeAddress(): string | null {
  return accountStore(GUEST).get('code-address');
}

export async function requestSignInMail(email: string): Promise<void> {
  await publicApi('POST /api/sign-in', { body: { email } });
  accountStore(GUEST).set('code-address', email);
}

/** Whose link this is. Asking does not spend it. */
export async function linkAddress(linkToken: string): Promise<string> {
  const { email } = await publicApi('POST /api/sign-in/link', { body: { linkToken } });
  return email;
}

/** Whoever was signed in before is signed out only once the new session is certain. */
export async function signIn(proof: RouteRequest<'POST /api/sessions'>['body']): Promise<void> {
  const session = await publicApi('POST /api/sessions', { body: proof });
  const previous = currentSession();
  forgetReportedTimeZone(session.user.id);
  saveSession(session);
  accountStore(GUEST).clear();
  if (!previous) return;
  abandonSession(previous.token);
  void endAbandonedSessions();
  if (previous.user.id !== session.user.id) await wipeAccount(previous.user.id);
}
