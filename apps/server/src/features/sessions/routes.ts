import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { endSession } from './sessions.ts';

export function sessionRoutes({ db }: Context): Handlers<'DELETE /api/sessions/current'> {
  return {
    'DELETE /api/sessions/current': ({ caller }) => endSession(db, caller.sessionId),
  };
}
