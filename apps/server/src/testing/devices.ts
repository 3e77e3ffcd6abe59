import { randomBytes } from 'node:crypto';
import type { TestServer } from './test-server.ts';

/** Registers an iPhone for someone's session. */
export async function addPhone(
  server: TestServer,
  session: { token: string },
  token = randomBytes(32).toString('hex'),
) {
  const body = { platform: 'ios', token };
  await server.call('PUT /api/device-token', { token: session.token, body }).expect(204);
  return {
    token,
    /** All that has reached it, once the outbox has been worked off. */
    async received() {
      await server.runJob('push-ios');
      return server.pushes.filter(({ to }) => to.token === token);
    },
  };
}
