import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
  type TestFixture,
} from '@playwright/test';
import { signIn } from '../../scripts/harness/browser.ts';
import { createMember, type Member } from '../../scripts/harness/member.ts';
import { startServer, type RunningServer } from '../../scripts/harness/running-server.ts';
import { dataFolder } from './data-folder.ts';
import { removeNewerFeatures } from './oldest-browser.ts';

interface Fixtures {
  /** Shared with other tests, whose members and posts are on it too. */
  server: RunningServer;
  /** Ada, who started her journey today. */
  member: Member;
  /** Her phone, on the Dashboard. */
  phone: Page;
  /** Another browser with storage of its own, signed in as the given member. */
  openDevice: (member: Member, options?: BrowserContextOptions) => Promise<Page>;
  /** Any uncaught error or breach of the content security policy fails the test. */
  pageFaults: string[];
}

function watchForFaults(page: Page, faults: string[]) {
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}

/** A `server` fixture that gives each test a new server. */
export const serverWith =
  (settings: Record<string, string>): TestFixture<RunningServer, { browserName: string }> =>
  async ({ browserName: _ }, provide) => {
    await using data = await dataFolder();
    const server = await startServer({ DATA_DIR: data.path, ...settings });
    await provide(server);
    await server.stop();
  };

export const test = base.extend<Fixtures, { sharedServer: RunningServer }>({
  sharedServer: [serverWith({}), { scope: 'worker' }],
  server: ({ sharedServer }, provide) => provide(sharedServer),
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context }, provide) => {
    await context.addInitScript(removeNewerFeatures);
    await provide(context);
  },
  pageFaults: [
    async ({ page }, provide) => {
      const faults: string[] = [];
      watchForFaults(page, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  member: async ({ server }, provide) => provide(await createMember(server)),
  phone: async ({ page, server, member }, provide) => {
    await signIn(page, server, member.email);
    await provide(page);
  },
  openDevice: async ({ browser, server, pageFaults }, provide) => {
    const pages: Page[] = [];
    await provide(async ({ email }, options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      watchForFaults(page, pageFaults);
      await signIn(page, server, email);
      return page;
    });
    for (const page of pages) await page.context().close();
  },
});

export { expect };
