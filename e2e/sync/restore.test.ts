import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { itemsOf } from '@tidy/domain';
import { signIn } from '../../scripts/harness/browser.ts';
import { createMember } from '../../scripts/harness/member.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { ownServer } from '../testing/own-server.ts';
import { aPhoto, choosePhotos, firstItem } from '../testing/photos.ts';
import { stubPushService } from '../testing/pushes.ts';
import {
  button,
  categoryCard,
  checkbox,
  field,
  openTab,
  signInWithCode,
  text,
} from '../testing/screens.ts';

test.use({ baseURL: undefined });
test.slow();

const WORK = {
  done: true,
  notes: 'Two bags by the door',
  photos: [{ phase: 'after', width: 800 }],
};

async function tidy(page, server, member) {
  const item = await firstItem(member);
  await signIn(page, server, member.email);
  await openTab(page, 'Checklists');
  await categoryCard(page, 'Clothing').click();
  await checkbox(page, item.title).click();
  await expect.poll(() => firstItem(member)).toMatchObject({ done: true });
  await page.goto(`${server.url}/items/${item.id}`);
  await field(page, 'Notes').fill(WORK.notes);
  await choosePhotos(page, 'after', await aPhoto());
  await expect.poll(() => firstItem(member)).toMatchObject(WORK);
}

test('a tick, a note and a photo come back after a restore, also to an account that it lost', async ({
  page: adasPhone,
  browser,
}) => {
  await using site = await ownServer();
  await using bosBrowser = await browser.newContext();
  const bosPhone = await bosBrowser.newPage();
  await stubPushService(bosPhone);
  const archive = join(site.folder, 'tidy.tar.gz');
  let server = await site.start();
  const ada = await createMember(server);
  await site.command('backup', archive);
  const bo = await createMember(server, { displayName: 'Bo' });
  await tidy(adasPhone, server, ada);
  await tidy(bosPhone, server, bo);

  await server.stop();
  await site.command('restore', archive, '--replace');
  server = await site.start();

  const adaElsewhere = await createMember(server, { email: ada.email });
  expect(await firstItem(adaElsewhere)).toMatchObject({ done: false, notes: '', photos: [] });
  await adasPhone.reload();
  await signInWithCode(adasPhone, server, ada.email);
  await expect.poll(() => firstItem(adaElsewhere)).toMatchObject(WORK);

  await bosPhone.reload();
  await signInWithCode(bosPhone, server, bo.email);
  await button(bosPhone, 'Bring it back').click();
  await expect(text(bosPhone, 'Your work is still on this device')).toBeVisible();
  await expectAccessible(bosPhone, 'onboarding after a restore');
  await button(bosPhone, 'Start my journey').click();
  await button(bosPhone, 'Not now').click();
  await bosPhone.getByRole('progressbar', { name: 'Overall progress' }).waitFor();
  const newBo = await createMember(server, { email: bo.email });
  expect(newBo.id).not.toBe(bo.id);
  await expect.poll(() => firstItem(newBo)).toMatchObject(WORK);
  expect(itemsOf(await newBo.category('clothing')).filter(({ done }) => done)).toHaveLength(1);
});

test('a journey begun and ended since the backup comes back once, from two devices', async ({
  page: phone,
  browser,
}) => {
  await using site = await ownServer();
  await using otherBrowser = await browser.newContext();
  const laptop = await otherBrowser.newPage();
  const archive = join(site.folder, 'tidy.tar.gz');
  let server = await site.start();
  const { email, api } = await createMember(server);
  await site.command('backup', archive);
  const begin = (name: string) => api('POST /api/journeys', { body: { id: randomUUID(), name } });
  const { id: lostId, createdAt } = await begin('Harbour Road');
  await tidy(phone, server, await createMember(server, { email }));
  // The laptop never hears of the next one.
  await signIn(laptop, server, email);
  await laptop.goto('about:blank');
  await begin('Mill Lane');
  await phone.goto(server.url);
  await text(phone, 'Mill Lane').waitFor();
  await phone.getByRole('progressbar', { name: 'Overall progress' }).waitFor();

  await server.stop();
  await site.command('restore', archive, '--replace');
  server = await site.start();
  for (const device of [phone, laptop]) {
    await device.goto(server.url);
    await signInWithCode(device, server, email);
    await expect(text(device, 'Mill Lane')).toBeVisible();
    await expect
      .poll(() => device.evaluate(() => Object.values(localStorage).join()))
      .not.toContain(lostId);
  }

  const ada = await createMember(server, { email });
  const { items } = await ada.api('GET /api/journeys');
  expect(items.map(({ name }) => name)).toEqual(['Mill Lane', null, 'Harbour Road']);
  expect(items[2]).toMatchObject({ createdAt });
  const harbour = () => ada.api('GET /api/journeys/:id', { params: { id: items[2].id } });
  await expect.poll(async () => itemsOf((await harbour()).categories[0])[0]).toMatchObject(WORK);
  expect(await firstItem(ada)).toMatchObject({ done: false, notes: '', photos: [] });
});
