import { ApiError } from '@tidy/api';
import { runChecks, runningSite } from '../../check/checks.ts';
import { VERSION } from '../../config/version.ts';
import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import type { Handlers } from '../../http/handlers.ts';

const ping = statement<[]>('SELECT 1');

export function statusRoutes(
  context: Context,
  stopping?: AbortSignal,
): Handlers<'GET /health' | 'GET /ready' | 'GET /config' | 'GET /api/editor/status'> {
  const { db, settings, vapidPublicKey } = context;
  return {
    // Asks the database nothing, because restarting this server would not mend it.
    'GET /health': async () => ({ status: 'ok' }),

    async 'GET /api/editor/status'() {
      return { version: VERSION, checks: await runChecks(await runningSite(context)) };
    },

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
