import type { User } from '@tidy/api';
import { create } from 'zustand';
import { endPushes } from '@/platform/notifications/push';
import { secretStore } from '@/platform/storage/device-store';
import { markWiped, readmit } from '@/platform/storage/wiped-accounts';
import { accountStore, storedAccountIds } from '../storage/account-store';
import { storedJson } from '../storage/stored-json';

export interface Session {
  readonly token: string;
  readonly user: User;
}

interface SessionState {
  readonly session: Session | null;
  /** The users whose session the server ended, and whose work waits here for their return. */
  readonly kept: readonly User[];
  /** An account has just been wiped because it was deleted, which sign-in then says. */
  readonly accountDeleted: boolean;
}

// The user is kept apart from the token, because keychain entries have to stay small.
const credentials = storedJson<{ token: string; userId: string }>(secretStore, 'session');
const cachedUser = (userId: string) => storedJson<User>(accountStore(userId), 'user');

export function rememberedUsers(): User[] {
  return storedAccountIds().flatMap((id) => cachedUser(id).read() ?? []);
}

function stateOf(session: Session | null): SessionState {
  const kept = rememberedUsers().filter(({ id }) => id !== session?.user.id);
  return { session, kept, accountDeleted: false };
}

function readSession(): Session | null {
  const stored = credentials.read();
  const user = stored && cachedUser(stored.userId).read();
  return user && { token: stored.token, user };
}

const useSessionState = create(() => stateOf(readSession()));

export function currentSession(): Session | null {
  return useSessionState.getState().session;
}

export function saveSession(session: Session): void {
  readmit(session.user.id);
  cachedUser(session.user.id).write(session.user);
  credentials.write({ token: session.token, userId: session.user.id });
  useSessionState.setState(stateOf(session));
}

export function forgetSession(): void {
  credentials.write(null);
  useSessionState.setState(stateOf(null));
  // Pushes are ended here, since the server may not hear of the sign-out for a while, and the next
  // user of this device must not get them.
  endPushes().catch(console.warn);
}

export function noteAccountDeleted(): void {
  useSessionState.setState({ accountDeleted: true });
}

export function keptUsers(): readonly User[] {
  return stateOf(currentSession()).kept;
}

export function reloadKeptUsers(): void {
  const kept = keptUsers();
  if (JSON.stringify(kept) !== JSON.stringify(useSessionState.getState().kept))
    useSessionState.setState({ kept });
}

/** Takes up the session that is on the device now, which another tab may have changed. */
export function reloadSession(): void {
  const [session, former] = [readSession(), currentSession()];
  if (JSON.stringify(session) === JSON.stringify(former)) return reloadKeptUsers();
  if (session) readmit(session.user.id);
  // This tab must store nothing more for that account, since the tab that ended the session may be
  // wiping it.
  if (former && former.user.id !== session?.user.id) markWiped(former.user.id);
  useSessionState.setState(stateOf(session));
}

export function useSession(): Session | null {
  return useSessionState((state) => state.session);
}

export function useKeptUsers(): readonly User[] {
  return useSessionState((state) => state.kept);
}

export function useAccountDeleted(): boolean {
  return useSessionState((state) => state.accountDeleted);
}

/** For screens behind the sign-in guard. */
export function useUser(): User {
  const session = useSession();
  if (!session) throw new Error('useUser needs a signed-in user.');
  return session.user;
}
