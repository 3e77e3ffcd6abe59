import { ApiError } from '@tidy/api';
import type { Context } from '../../../context.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { endOtherSessions, endSession, listDevices } from './sessions.ts';

export function sessionRoutes({
  db,
}: Context): Handlers<
  | 'GET /api/sessions'
  | 'DELETE /api/sessions/current'
  | 'DELETE /api/sessions/others'
  | 'DELETE /api/sessions/:id'
> {
  return {
    'GET /api/sessions': async ({ caller, now }) => ({ items: await listDevices(db, caller, now) }),

    async 'DELETE /api/sessions/current'({ caller }) {
      await endSession(db, caller);
    },

    'DELETE /api/sessions/others': ({ caller }) => endOtherSessions(db, caller),

    async 'DELETE /api/sessions/:id'({ caller, params }) {
      if (await endSession(db, { ...caller, sessionId: params.id })) return;
      throw new ApiError('not_found', 'You have no signed-in device with that id.');
    },
  };
}
