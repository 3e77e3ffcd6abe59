import type { User } from '@tidy/api';
import { deviceLabel } from '@/platform/device-label';
import { readmit } from '@/platform/wiped-accounts';
import { accountStore, SIGNED_OUT } from '../account-store';
import { keepLostWork } from '../restore/keep-lost-work';
import { checkAccounts } from './check-accounts';
import { publicApi } from './clients';
import { chooseFirstShown } from './first-shown';
import { currentSession, rememberedUsers, saveSession, type Session } from './session-state';
import { abandonSession, endAbandonedSessions } from './sign-out';
import { forgetReports } from './user';
import { finishWipes, wipeAccount } from './wipe-account';

/** Whose link this is. Asking does not spend it. */
export async function linkAddress(linkToken: string): Promise<string> {
  const { email } = await publicApi('POST /api/sign-in/link', { body: { linkToken } });
  return email;
}

/** Whoever was signed in before is signed out only once the new session is certain. */
async function beginSession(session: Session, broughtAlong: readonly User[]): Promise<void> {
  // A tab shuts an account's stores when it sees another tab end its session.
  for (const { id } of [session.user, ...broughtAlong]) readmit(id);
  const own = rememberedUsers().filter(({ id }) => id === session.user.id);
  await keepLostWork(session.user, [...own, ...broughtAlong]);
  // Without an answer the user's own journey shows, and the others are a tap away.
  await chooseFirstShown(session).catch(console.warn);
  const previous = currentSession();
  forgetReports(session.user.id);
  saveSession(session);
  accountStore(SIGNED_OUT).clear();
  if (!previous) return;
  abandonSession(previous.token);
  void endAbandonedSessions();
  // Only a link for another address warns of a wipe. Under the same one, the work is kept.
  const { id, email } = previous.user;
  if (id !== session.user.id && email !== session.user.email) await wipeAccount(id);
}

/** A sign-in that waits to hear whether the work of an account that a restore lost comes along. */
export interface LostWorkQuestion {
  readonly former: User;
  /** Begins the session. Work that does not come along stays on the device, apart. */
  readonly answer: (bringAlong: boolean) => Promise<void>;
}

/**
 * An address proves nothing about earlier work, since it passes to a new account after a deletion
 * or a change of address. So only the work of an account that the server lost is asked about.
 */
export async function signIn(
  email: string,
  proof: { code: string } | { linkToken: string },
): Promise<LostWorkQuestion | null> {
  // These come first, so that their failure spends no code.
  await finishWipes();
  const lost = await checkAccounts(rememberedUsers().filter((user) => user.email === email));

  const label = deviceLabel();
  const named = 'code' in proof ? { email, ...proof } : proof;
  const body = { ...named, ...(label && { deviceLabel: label }) };
  const session = await publicApi('POST /api/sessions', { body });
  const [former] = lost;
  if (former) return { former, answer: (bring) => beginSession(session, bring ? lost : []) };
  await beginSession(session, []);
  return null;
}
