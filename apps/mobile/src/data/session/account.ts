import { loseSession, sessionApi } from './clients';
import { currentSession, saveSession } from './session-state';

export async function confirmNewAddress(code: string): Promise<void> {
  const token = currentSession()?.token;
  if (!token) return;
  const user = await sessionApi(token)('POST /api/me/address/confirmation', { body: { code } });
  if (currentSession()?.token === token) saveSession({ token, user });
}

/** The device is wiped only once the server has agreed. */
export async function deleteAccount(): Promise<void> {
  const token = currentSession()?.token;
  if (!token) return;
  await sessionApi(token)('DELETE /api/me');
  await loseSession(token, true);
}
