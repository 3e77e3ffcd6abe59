import type { User } from '@tidy/api';
import { deviceLabel } from '@/device/device-label';
import { readmit } from '@/platform/storage/wiped-accounts';
import { keepLostWork } from '../restore/keep-lost-work';
import { accountStore, SIGNED_OUT } from '../storage/account-store';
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
  // This tab may have closed these stores, on seeing another tab end their session.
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
  // The user was warned of a wipe only if the link was for another address, so otherwise the work
  // is kept.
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
  // These come first, so that the code is still unused if they fail.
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
