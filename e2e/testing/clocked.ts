import { startClockedServer, type ClockedServer } from '../../scripts/harness/running-server.ts';
import { test as base } from './fixtures.ts';

/** Gives each test a server of its own, whose clock it can move. */
export const test = base.extend<{ clocked: ClockedServer }>({
  clocked: async ({ browserName: _ }, provide) => {
    const server = await startClockedServer();
    await provide(server);
    await server.stop();
  },
  baseURL: ({ clocked }, provide) => provide(clocked.url),
});
