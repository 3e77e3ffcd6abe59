import type { Context } from '../../context.ts';
import { statement } from '../../db/database.ts';
import type { Handlers } from '../../http/handlers.ts';

const ping = statement<[]>('SELECT 1');

export function statusRoutes({
  db,
  settings,
  vapidPublicKey,
}: Context): Handlers<'GET /health' | 'GET /config'> {
  return {
    async 'GET /health'() {
      await ping(db);
      return { status: 'ok' };
    },

    async 'GET /config'() {
      return { flags: settings.flags, vapidPublicKey };
    },
  };
}
