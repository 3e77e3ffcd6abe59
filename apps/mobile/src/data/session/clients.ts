import { createClient, hasErrorCode, type Api } from '@tidy/api';
import { serverUrl } from '@/platform/runtime/server-url';
import { notingReach } from '../reach';
import { currentSession, forgetSession, reloadSession } from './session-state';
import { wipeDeletedAccount } from './wipe-account';

function clientWith(token: string | null): Api {
  const api = createClient({ baseUrl: serverUrl, token: () => token });
  return (name, ...request) => notingReach(api(name, ...request));
}

export const publicApi: Api = clientWith(null);

/**
 * The API as one session sees it. A request stays with the token it began with, so work that is
 * still under way can never be sent as whoever signs in next.
 */
export function sessionApi(token: string): Api {
  const api = clientWith(token);
  return async (name, ...request) => {
    try {
      return await api(name, ...request);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated', 'account_deleted')) {
        await loseSession(token, error.code === 'account_deleted');
      }
      throw error;
    }
  };
}

/** Unsynced work stays on the device for the next sign-in, unless the account itself is gone. */
export async function loseSession(token: string, accountDeleted: boolean): Promise<void> {
  reloadSession();
  const session = currentSession();
  if (session?.token !== token) return;
  if (accountDeleted) await wipeDeletedAccount(session.user.id);
  else forgetSession();
}
