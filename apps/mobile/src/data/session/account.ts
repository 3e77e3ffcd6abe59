import { loseSession, sessionApi } from './clients';
import { currentSession } from './session-state';
import { saveUserFrom } from './user';

// Not in this folder's index, which is part of the web's first load.

export async function confirmNewAddress(code: string): Promise<void> {
  await saveUserFrom((api) => api('POST /api/me/address/confirmation', { body: { code } }));
}

/** The device is wiped only once the server has agreed. */
export async function deleteAccount(): Promise<void> {
  const token = currentSession()?.token;
  if (!token) return;
  await sessionApi(token)('DELETE /api/me');
  await loseSession(token, true);
}
