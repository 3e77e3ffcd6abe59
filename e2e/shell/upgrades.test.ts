import { readdirSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OLDEST_PROTOCOL, PROTOCOL_HEADER } from '@tidy/api';
import { signIn, untilInstalled } from '../../scripts/harness/browser.ts';
import { createMember } from '../../scripts/harness/member.ts';
import { projectRoot } from '../../scripts/project-paths.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { ownServer } from '../testing/own-server.ts';
import { firstItem } from '../testing/photos.ts';
import { field, heading, openTab, text } from '../testing/screens.ts';

const BUILT = process.env.WEB_DIR ?? join(projectRoot, 'apps/mobile/dist');

const copyUncompressed = (webDir: string) =>
  cp(BUILT, webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });

/** Turns a build into the next one: its page says so, and every script has another name. */
async function release(webDir: string) {
  await rm(webDir, { recursive: true });
  await copyUncompressed(webDir);
  const scripts = readdirSync(join(webDir, '_expo/static/js/web'));
  const renamed = (content: string) =>
    scripts.reduce((all, name) => all.replaceAll(name, `next-${name}`), content);
  for (const path of [
    'index.html',
    'sw.js',
    ...scripts.map((name) => `_expo/static/js/web/${name}`),
  ]) {
    const content = renamed(await readFile(join(webDir, path), 'utf8'))
      .replace(/^<html /m, '<html data-release="next" ')
      .replace('"index.html",revision:"', '$&next');
    await rm(join(webDir, path));
    await writeFile(join(webDir, renamed(path)), content);
  }
}

const releaseOf = (page) => page.locator('html').getAttribute('data-release');

const untilDownloaded = (page) =>
  expect
    .poll(() =>
      page.evaluate(async () =>
        Boolean((await (await navigator.serviceWorker.ready).update()).waiting),
      ),
    )
    .toBe(true);

const failToDownload = (page) =>
  page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    if (installing?.state !== 'installing') return;
    await new Promise((resolve) => installing.addEventListener('statechange', resolve));
  });

test.describe('with a server of its own', () => {
  test.use({ baseURL: undefined });
  test.slow();

  test('the web app updates itself, but not under another tab, and loses nothing', async ({
    page,
    context,
  }) => {
    await using site = await ownServer();
    const webDir = join(site.folder, 'web');
    await cp(BUILT, webDir, { recursive: true });
    const server = await site.start({ WEB_DIR: webDir });
    const member = await createMember(server);
    const itemUrl = `${server.url}/items/${(await firstItem(member)).id}`;
    await signIn(page, server, member.email);
    await untilInstalled(page);
    await context.route('**/sync', (route) => route.abort());
    await page.goto(itemUrl);
    await field(page, 'Notes').pressSequentially('Half a');

    await release(webDir);
    await untilDownloaded(page);
    const other = await context.newPage();
    await other.goto(server.url);
    await openTab(other, 'Profile');
    await expect(heading(other, /^Ada$/)).toBeVisible();
    await field(page, 'Notes').pressSequentially(' thought');
    await expect(field(page, 'Notes')).toHaveValue('Half a thought');
    expect([await releaseOf(page), await releaseOf(other)]).toEqual([null, null]);

    await other.close();
    await page.goto(server.url);
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    await expect(text(page, '1 change saved here')).toBeVisible();
    await context.unroute('**/sync');
    await page.goto(itemUrl);
    await expect(field(page, 'Notes')).toHaveValue('Half a thought');
    await expect.poll(() => firstItem(member)).toMatchObject({ notes: 'Half a thought' });
  });

  test('a page that stays open still updates after downloads have failed', async ({ page }) => {
    await using site = await ownServer();
    const webDir = join(site.folder, 'web');
    await copyUncompressed(webDir);
    const server = await site.start({ WEB_DIR: webDir });
    await signIn(page, server, (await createMember(server)).email);
    await untilInstalled(page);
    const loadsWorkbox = page.waitForResponse(/workbox-window/);
    await page.goto(server.url);
    await (await loadsWorkbox).finished();

    const failing = "addEventListener('install', (event) => event.waitUntil(Promise.reject()));";
    await writeFile(join(webDir, 'sw.js'), failing);
    // Workbox stops listening at the second version that it meets, or at any after a minute.
    for (let tries = 0; tries < 4; tries += 1) await failToDownload(page);

    await release(webDir);
    await untilDownloaded(page);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  });
});

test('an app too old for the server is told so, and keeps its queue', async ({ phone, member }) => {
  const item = await firstItem(member);
  await phone.context().route('**/api/**', (route) => {
    const version = { [PROTOCOL_HEADER.toLowerCase()]: String(OLDEST_PROTOCOL - 1) };
    const headers = route.request().headers();
    return route.continue({
      headers: PROTOCOL_HEADER.toLowerCase() in headers ? { ...headers, ...version } : headers,
    });
  });
  await phone.goto(`/items/${item.id}`);
  await field(phone, 'Notes').fill('Kept for later');
  await expect(text(phone, 'This app needs an update')).toBeVisible();
  await expectAccessible(phone, 'an app that is too old');
  expect(await firstItem(member)).toMatchObject({ notes: '' });

  await phone.context().unroute('**/api/**');
  await phone.reload();
  await expect.poll(() => firstItem(member)).toMatchObject({ notes: 'Kept for later' });
});
