import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { deviceOf, registerDevice } from './device-tokens.ts';
import { DeviceTokens } from './entities.ts';

export function pushRoutes({
  db,
}: Context): Handlers<'PUT /api/device-token' | 'DELETE /api/device-token'> {
  return {
    async 'PUT /api/device-token'({ caller, body, now }) {
      const device = deviceOf(body);
      await db.transaction((tx) => registerDevice(tx, caller, device, now));
    },

    async 'DELETE /api/device-token'({ caller: { sessionId } }) {
      await db.manager.delete(DeviceTokens, { sessionId });
    },
  };
}
