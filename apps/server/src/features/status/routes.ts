import { ApiError } from '@tidy/api';
import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import type { Handlers } from '../../http/handlers.ts';

const ping = statement<[]>('SELECT 1');

export function statusRoutes(
  { db, settings, vapidPublicKey }: Context,
  stopping?: AbortSignal,
): Handlers<'GET /health' | 'GET /ready' | 'GET /config'> {
  return {
    // Asks the database nothing, because restarting this server would not mend it.
    'GET /health': async () => ({ status: 'ok' }),

    async 'GET /ready'() {
      if (stopping?.aborted) throw new ApiError('unavailable', 'This server is stopping.');
      await ping(db);
      return { status: 'ok' };
    },

    async 'GET /config'() {
      return {
        flags: settings.flags,
        vapidPublicKey,
        ...(settings.signUp !== 'open' && { signUpClosed: true }),
      };
    },
  };
}
