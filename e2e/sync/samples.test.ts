import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createMember } from '../../scripts/harness/member.ts';
import { projectRoot } from '../../scripts/project-paths.ts';
import { expect, test } from '../testing/fixtures.ts';
import { ownServer } from '../testing/own-server.ts';
import { firstItem } from '../testing/photos.ts';
import { field, signInWithCode, text } from '../testing/screens.ts';

const SAMPLES = join(projectRoot, 'samples');

test.use({ baseURL: undefined });
test.slow();

/** Its records lack the fields that came later. */
async function expectFirstRelease(page, server) {
  await page.goto(`${server.url}/plan`);
  await expect(page.getByRole('radio', { name: 'A week each' })).toBeChecked();
}

async function expectLaterRelease(page, server) {
  await page.goto(`${server.url}/plan`);
  await expect(page.getByRole('radio', { name: 'About three months' })).toBeChecked();
  await page.goto(`${server.url}/bags`);
  await expect(text(page, 'Coats')).toBeVisible();
  await page.goto(`${server.url}/farewells`);
  await expect(text(page, 'Thank you, old kettle')).toBeVisible();
}

for (const name of readdirSync(SAMPLES)) {
  const isFirst = name === '0.1.0';
  test(`the browser's store of ${name} opens whole, and sends what waited in it`, async ({
    browser,
  }) => {
    await using site = await ownServer();
    await site.command('restore', join(SAMPLES, name, 'backup.tar.gz'), '--yes');
    const server = await site.start();
    const stored = JSON.parse(
      String(gunzipSync(await readFile(join(SAMPLES, name, 'web-store.json.gz')))),
    );
    stored.origins[0].origin = server.url;
    const ada = await createMember(server, { email: 'ada@example.com' });
    // No sample has the draft of a form, so one is added as 0.2.0 stored them.
    const draft = { name: `account.${ada.id}.draft.pasted-list`, value: 'Oilskins' };
    stored.origins[0].localStorage.push(draft);
    await using context = await browser.newContext({ storageState: stored });
    const page = await context.newPage();

    // At first the browser has nothing but its own records to show.
    await context.route('**/sync', (route) => route.abort());
    // Both tabs begin to migrate the store, and each must get to the app.
    const secondTab = await context.newPage();
    await Promise.all([page.goto(server.url), secondTab.goto(server.url)]);
    await secondTab.getByRole('textbox').waitFor();
    await secondTab.close();
    await expect
      .poll(() => page.evaluate(async () => (await indexedDB.databases()).map((each) => each.name)))
      .not.toContainEqual(expect.stringMatching(`${ada.id}$`));
    await signInWithCode(page, server, ada.email);
    await page.getByRole('progressbar', { name: 'Overall progress' }).waitFor();
    await (isFirst ? expectFirstRelease : expectLaterRelease)(page, server);
    await page.goto(`${server.url}/search`);
    await field(page, 'Items, notes and homes').fill('two bags');
    await expect(text(page, '1 item')).toBeVisible();
    await page.goto(`${server.url}/import`);
    await expect(field(page, 'Paste from your notes')).toHaveValue(draft.value);

    await context.unroute('**/sync');
    await page.reload();
    await expect
      .poll(() => firstItem(ada))
      .toMatchObject({
        notes: 'Written offline',
        photos: [{ phase: 'before' }, { phase: 'after' }],
      });
    const bo = await createMember(server, { email: 'bo@example.com' });
    const notes = isFirst ? '' : 'Written as a helper';
    await expect.poll(() => firstItem(bo)).toMatchObject({ notes });
  });
}
