import { hasErrorCode } from '@tidy/api';
import { secretStore } from '@/platform/storage/device-store';
import { storedJson } from '../storage/stored-json';
import { sessionApi } from './clients';
import { currentSession, forgetSession } from './session-state';
import { wipeAccount } from './wipe-account';

/** Tokens that this device has given up, and that the server has yet to hear about. */
const abandoned = storedJson<string[]>(secretStore, 'abandoned-sessions');

export function abandonSession(token: string): void {
  abandoned.write([...(abandoned.read() ?? []), token]);
}

/** Whatever cannot be ended now stays on the list for the next connection. */
export async function endAbandonedSessions(): Promise<void> {
  for (const token of abandoned.read() ?? []) {
    try {
      await sessionApi(token)('DELETE /api/sessions/current');
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated', 'account_deleted')) return;
    }
    abandoned.write((abandoned.read() ?? []).filter((other) => other !== token));
  }
}

/** Signs out and wipes the account from the device, unsynced work included. Works offline. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  abandonSession(session.token);
  forgetSession();
  void endAbandonedSessions();
  await wipeAccount(session.user.id);
}
