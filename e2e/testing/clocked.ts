import { startClockedServer, type ClockedServer } from '../../scripts/harness/running-server.ts';
import { dataFolder } from './data-folder.ts';
import { test as base } from './fixtures.ts';

/** Gives each test a server of its own, whose clock it can move. */
export const test = base.extend<{ clocked: ClockedServer }>({
  clocked: async ({ browserName: _ }, provide) => {
    await using data = await dataFolder();
    const server = await startClockedServer({ DATA_DIR: data.path });
    await provide(server);
    await server.stop();
  },
  baseURL: ({ clocked }, provide) => provide(clocked.url),
});
