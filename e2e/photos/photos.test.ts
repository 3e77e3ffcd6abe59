import { itemsOf } from '@tidy/domain';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import { linesOf } from '../testing/layout.ts';
import { aPhoto, choosePhotos, firstItem, shownWidth, uploadPhoto } from '../testing/photos.ts';
import { button, heading, text } from '../testing/screens.ts';

async function openItem(page, member, phases = []) {
  const item = await firstItem(member);
  for (const phase of phases) await uploadPhoto(member, item.id, phase);
  await page.goto(`/items/${item.id}`);
  await expect(page.getByRole('button', { name: /^(Before|After) photo/ })).toHaveCount(
    phases.length,
  );
  await button(page, 'Add photo, after').waitFor();
  return item;
}

const storedPhotos = (member) => async () => (await firstItem(member)).photos;

async function denyCamera(page, server) {
  // Granting a list refuses all that is not on it.
  await page.context().grantPermissions([], { origin: server.url });
}

test('check 6, photo limit: at four, adding is disabled and a notice shows', async ({
  phone,
  member,
}) => {
  await openItem(phone, member);
  await choosePhotos(phone, 'before', Array(5).fill(await aPhoto()));

  await expect(text(phone, 'There was no place left for it')).toBeVisible();
  await expect(button(phone, 'Add photo, before')).toBeDisabled();
  await expect(text(phone, 'An item holds 4 before photos')).toBeVisible();
  await expect(button(phone, 'Add photo, after')).toBeEnabled();
  await expect.poll(storedPhotos(member)).toHaveLength(4);
});

test('check 7, offline photo: it is pending, outlives a restart, and uploads by itself', async ({
  phone,
  member,
}) => {
  await openItem(phone, member);
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await choosePhotos(phone, 'after', await aPhoto());
  await expect(button(phone, 'After photo 1, Pending')).toBeVisible();

  await phone.reload();
  await expect.poll(() => shownWidth(button(phone, 'After photo 1, Pending'))).toBe(480);
  expect(await linesOf(text(phone, "You're offline · 1 to send"))).toBe(1);

  await phone.context().setOffline(false);
  await expect(button(phone, 'After photo 1')).toBeVisible();
  expect(await storedPhotos(member)()).toMatchObject([{ phase: 'after', width: 800, height: 600 }]);
});

test('check 10, denied camera: the library and the settings are offered', async ({
  phone,
  member,
  server,
}) => {
  await openItem(phone, member);
  await denyCamera(phone, server);
  await button(phone, 'Add photo, before').click();
  await button(phone, 'Take photo').click();

  await expect(text(phone, 'Camera access is off')).toBeVisible();
  await button(phone, 'Find the settings').click();
  await expect(text(phone, 'set Camera to Allow')).toBeVisible();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose from library').click();
  await (await chooser).setFiles(await aPhoto());
  await expect(button(phone, 'Before photo 1')).toBeVisible();
});

test('an upload that is cut off stays pending, and finishes later', async ({ phone, member }) => {
  await openItem(phone, member);
  await phone.context().route(/\/api\/media/, (route) => route.abort('connectionreset'));
  const cut = phone.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
  await choosePhotos(phone, 'before', await aPhoto());
  await cut;
  await expect(button(phone, 'Before photo 1, Pending')).toBeVisible();

  await phone.context().unrouteAll();
  await phone.reload();
  await expect.poll(storedPhotos(member)).toHaveLength(1);
});

test('a photo from another device loads as a thumbnail, and once seen is there offline', async ({
  phone,
  member,
}) => {
  const fetched = [];
  phone.on('request', (request) => fetched.push(new URL(request.url()).searchParams.get('key')));
  await openItem(phone, member, ['before']);
  await expect.poll(() => shownWidth(button(phone, 'Before photo 1'))).toBe(480);
  // Home, where the test begins, may still fetch an article's picture.
  expect(fetched.filter((key) => key?.includes('/items/'))).toEqual([
    expect.stringMatching(/\.thumb\.jpg$/),
  ]);
  await button(phone, 'Before photo 1').click();
  await expect.poll(() => shownWidth(phone.getByRole('dialog'))).toBe(800);

  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await phone.reload();
  await button(phone, 'Before photo 1').click();
  await expect.poll(() => shownWidth(phone.getByRole('dialog'))).toBe(800);
});

test('a photo that another device left no room for can be saved, or replace one until Undo', async ({
  phone,
  member,
}) => {
  const item = await openItem(phone, member, Array(3).fill('before'));
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await choosePhotos(phone, 'before', await aPhoto());
  await button(phone, 'Before photo 4, Pending').waitFor();
  await uploadPhoto(member, item.id, 'before');
  const [oldest] = await storedPhotos(member)();
  await phone.context().setOffline(false);

  const download = phone.waitForEvent('download');
  await button(phone, 'Save').click();
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);
  await expectAccessible(phone, 'an extra');
  await button(phone, 'Share').click();
  await expect(phone.getByRole('checkbox', { name: 'Before photo 4' })).toBeVisible();
  await expect(phone.getByRole('checkbox', { name: 'Before photo 5' })).toHaveCount(0);
  await phone.goBack();
  await button(phone, 'Replace').click();
  await button(phone, 'Replace Before photo 1').click();
  await expect
    .poll(async () => (await storedPhotos(member)()).map(({ id }) => id === oldest.id))
    .toEqual([false, false, false, false]);
  await expect(button(phone, 'Discard')).toBeHidden();

  await button(phone, 'Undo').click();
  await expect.poll(async () => (await storedPhotos(member)())[0].id).toBe(oldest.id);
  await expect(button(phone, 'Discard')).toBeVisible();
  await expect.poll(() => shownWidth(phone.getByRole('img', { name: 'The photo' }))).toBe(480);
});

test('a deleted photo comes back with Undo, and its row counts it', async ({ phone, member }) => {
  await openItem(phone, member, ['before', 'after']);
  await button(phone, 'Before photo 1').click();
  await phone.keyboard.press('ArrowRight');
  await expect(heading(phone, 'After photo 1')).toBeVisible();
  await button(phone, 'Delete photo').click();
  await expect.poll(storedPhotos(member)).toMatchObject([{ phase: 'before' }]);

  await button(phone, 'Undo').click();
  await expect.poll(storedPhotos(member)).toHaveLength(2);
  await phone.goto('/checklists/clothing');
  await expect(text(phone, '· 2 photos')).toBeVisible();
});

test('signing out takes the photos off the device', async ({ phone, member }) => {
  await openItem(phone, member, ['before']);
  await expect.poll(() => shownWidth(button(phone, 'Before photo 1'))).toBe(480);
  await phone.goto('/settings');
  await button(phone, 'Sign out').click();
  await expect
    .poll(() => phone.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name)))
    .not.toContainEqual(expect.stringContaining(`photos.${member.id}`));
});

test('photos can be dropped on a phase, and pasted', async ({ phone, member }) => {
  await openItem(phone, member);
  const dataTransfer = await phone.evaluateHandle(
    (bytes) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], 'photo.jpg'));
      return data;
    },
    [...(await aPhoto()).buffer],
  );

  await button(phone, 'Add photo, before').dispatchEvent('drop', { dataTransfer });
  await expect(button(phone, 'Before photo 1')).toBeVisible();
  await phone.evaluate(
    (clipboardData) => window.dispatchEvent(new ClipboardEvent('paste', { clipboardData })),
    dataTransfer,
  );
  await button(phone, 'After').click();
  await expect(button(phone, 'After photo 1')).toBeVisible();
});

for (const { name, ...look } of LOOKS) {
  test(`the photo screens work by keyboard and pass axe on ${name}`, async ({
    member,
    server,
    openDevice,
  }) => {
    const [, ...others] = itemsOf(await member.category('clothing'));
    await member.edit(others.map(({ id }) => ({ type: 'item', id, set: { done: true } })));
    const page = await openDevice(member, look);
    const item = await openItem(page, member, [...Array(4).fill('before'), 'after']);
    await expectAccessible(page, 'the slots');

    await button(page, 'Before photo 2').press('Enter');
    await heading(page, 'Before photo 2').waitFor();
    await expectAccessible(page, 'the viewer');
    await page.keyboard.press('Escape');

    await button(page, 'Compare before and after').press('Enter');
    await page.getByRole('slider').press('ArrowRight');
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '60');
    await expectAccessible(page, 'the comparison');
    await page.keyboard.press('Escape');

    await button(page, 'Add photo, after').press('Enter');
    await expect(page.getByRole('img', { name: 'Your before photo' })).toBeVisible();
    await denyCamera(page, server);
    await button(page, 'Take photo').press('Enter');
    await text(page, 'Camera access is off').waitFor();
    await expectAccessible(page, 'a denied camera');
    await page.keyboard.press('Escape');

    await button(page, 'Mark done').press('Enter');
    await expect(page.getByRole('img', { name: `${item.title}, before and after` })).toBeVisible();
    await expectAccessible(page, 'the completion moment');
  });
}
