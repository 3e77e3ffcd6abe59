import { randomUUID } from 'node:crypto';
import { fetchImage, sendImage } from '@tidy/api';
import { itemsOf, markNoneOwned } from '@tidy/domain';
import sharp from 'sharp';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { expectAccessible, LOOKS } from '../testing/accessibility.ts';
import { card, postsOf, radio } from '../testing/feed.ts';
import { expect, test } from '../testing/fixtures.ts';
import { button, checkbox, field, text } from '../testing/screens.ts';

const SECRET = [255, 0, 255];
const BEFORE = [0, 160, 255];
const AFTER = [255, 200, 0];

/** A plain photo, with a patch of the secret colour from 20 to 30% of each side if asked. */
function drawPhoto(color, secret = false) {
  const patch = secret
    ? `<rect x="240" y="320" width="120" height="160" fill="rgb(${SECRET.join()})"/>`
    : '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <rect width="1200" height="1600" fill="rgb(${color.join()})"/>${patch}</svg>`;
  return sharp(Buffer.from(svg))
    .withExif({ IFD0: { Make: 'Camera' } })
    .jpeg()
    .toBuffer();
}

async function pixelsOf(image, color) {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (color.every((value, channel) => Math.abs(pixels[at + channel] - value) < 60)) count++;
  }
  return count;
}

async function addPair(member) {
  const [item] = itemsOf(await member.category('clothing'));
  const ids = { before: randomUUID(), after: randomUUID() };
  for (const [phase, id] of Object.entries(ids)) {
    const body = { id, purpose: 'item', itemId: item.id, phase };
    const { url } = await member.api('POST /api/uploads', { body });
    await sendImage(url, await (phase === 'before' ? drawPhoto(BEFORE, true) : drawPhoto(AFTER)));
  }
  return { item, path: `/share/${item.id}`, beforeId: ids.before };
}

async function chooseBoth(page) {
  await checkbox(page, 'Before photo 1').click();
  await checkbox(page, 'After photo 1').click();
  await expect(button(page, /^(Save|Share) image$/)).toBeEnabled();
}

async function save(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Save image').click();
  return (await download).path();
}

const openCovers = (page) => button(page, /^Cover private details/).click();

async function drag(page, target, across, down) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 3 });
  await page.mouse.up();
}

test('offline, a covered detail is gone from the saved image and stays in the photo', async ({
  member,
  openDevice,
}) => {
  const { path, beforeId } = await addPair(member);
  const page = await openDevice(member);
  await page.addInitScript(() => delete Navigator.prototype.canShare);
  await untilInstalled(page);
  await page.goto(path);
  await chooseBoth(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(button(page, 'Save image')).toBeDisabled();
  await chooseBoth(page);
  const uncovered = await pixelsOf(await save(page), SECRET);
  expect(uncovered).toBeGreaterThan(2000);
  await expect(text(page, 'Saved to your downloads')).toBeVisible();

  await openCovers(page);
  await button(page, 'Add a box').click();
  const photo = await page.getByRole('img', { name: 'Before photo 1' }).boundingBox();
  await drag(page, button(page, 'Box 1'), -0.2 * photo.width, -0.17 * photo.height);
  await drag(page, page.getByTestId('cover-corner'), -0.12 * photo.width, 0);
  await button(page, 'Box 1').press('ArrowUp');
  await button(page, 'Box 1').press('Shift+ArrowUp');
  await button(page, 'Move right').click();
  await expect(text(page, '19% from the left, 19% down, 18% wide, 16% tall')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('Saved to your downloads')).toHaveCount(0);

  for (const [shape, height] of [
    ['Square', 1080],
    ['Story', 1920],
  ]) {
    await page.getByRole('radio', { name: shape }).click();
    const image = await save(page);
    const { format, exif, xmp, iptc, icc, ...size } = await sharp(image).metadata();
    expect([format, size.width, size.height]).toEqual(['jpeg', 1080, height]);
    expect(exif ?? xmp ?? iptc ?? icc).toBeUndefined();
    expect(await pixelsOf(image, SECRET)).toBe(0);
    expect(await pixelsOf(image, BEFORE)).toBeGreaterThan(200_000);
    expect(await pixelsOf(image, AFTER)).toBeGreaterThan(200_000);
  }

  await page.getByRole('radio', { name: 'Square' }).click();
  await openCovers(page);
  await button(page, 'Box 1').press('Delete');
  await button(page, 'Done').click();
  expect(await pixelsOf(await save(page), SECRET)).toBe(uncovered);
  const { url } = await member.api('GET /api/photos/:id', { params: { id: beforeId } });
  expect(await pixelsOf(await fetchImage(url), SECRET)).toBeGreaterThan(18_000);
});

test('a finger moves a box, and a share sheet gets the image and the words', async ({
  member,
  openDevice,
}) => {
  const { path } = await addPair(member);
  const page = await openDevice(member, { hasTouch: true });
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    // Safari opens the sheet only right after a tap.
    let moment = 'too late';
    const onTap = () => {
      moment = 'click';
      setTimeout(() => (moment = 'too late'));
    };
    addEventListener('click', onTap, true);
    navigator.share = async ({ files, text: words }) => {
      document.body.dataset.shared = `${moment}: ${files[0].type} ${words}`;
      throw new DOMException('Cancelled', 'AbortError');
    };
  });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.goto(path);
  await chooseBoth(page);

  await openCovers(page);
  await button(page, 'Add a box').tap();
  const { x, y } = await button(page, 'Box 1').boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 10, y: y + 10 });
  await touch('touchMove', { x: 1, y: 1 });
  await touch('touchEnd');
  await expect(text(page, '0% from the left, 0% down, 30% wide, 20% tall')).toBeVisible();
  await button(page, 'Done').click();

  await field(page, 'A few words').fill('Three bags out');
  await button(page, 'Share image').click();
  await expect(page.locator('body')).toHaveAttribute(
    'data-shared',
    'click: image/jpeg Three bags out',
  );
  await expect(button(page, 'Share image')).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByText('The image could not be shared')).toHaveCount(0);
  expect(downloads).toEqual([]);
});

test('completing a category offers to share its pair, with nothing chosen', async ({
  member,
  openDevice,
}) => {
  const { item } = await addPair(member);
  const others = itemsOf(await member.category('clothing')).filter(({ id }) => id !== item.id);
  await member.edit(others.flatMap((other) => markNoneOwned(other, new Date())));
  const page = await openDevice(member);
  await page.goto(`/items/${item.id}`);
  await expect(button(page, 'Share')).toBeVisible();
  await button(page, 'Mark done').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Share' }).click();
  await expect(checkbox(page, 'Before photo 1')).not.toBeChecked();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const { name, ...look } of LOOKS) {
  test(`Share is accessible on ${name}`, async ({ member, openDevice }) => {
    const { path } = await addPair(member);
    const page = await openDevice(member, look);
    await page.goto(path);
    await chooseBoth(page);
    await expectAccessible(page, 'Share');
    await openCovers(page);
    await button(page, 'Add a box').click();
    await expectAccessible(page, 'covering details');
  });
}

test('the community gets a covered photo only as its covered copy, with its label', async ({
  member,
  phone,
  openDevice,
}) => {
  const { path, item } = await addPair(member);
  await phone.goto(path);
  await chooseBoth(phone);
  await radio(phone, 'To the community').click();
  await openCovers(phone);
  await button(phone, 'Add a box').click();
  const photo = await phone.getByRole('img', { name: 'Before photo 1' }).boundingBox();
  await drag(phone, button(phone, 'Box 1'), -0.2 * photo.width, -0.25 * photo.height);
  await button(phone, 'Done').click();
  await field(phone, 'A few words').fill('One shelf done');
  await expect(text(phone, 'Every member of the community can see this.')).toBeVisible();
  await expectAccessible(phone, 'Share to the community');
  await button(phone, 'Post to the community').click();
  await button(phone, 'Agree and post').click();
  await expect(card(phone, 'One shelf done')).toBeVisible();

  const [{ photos }] = await postsOf(member);
  expect(photos.map(({ phase }) => phase)).toEqual(['before', 'after']);
  const posted = await fetchImage(photos[0].url);
  expect(await pixelsOf(posted, SECRET)).toBe(0);
  expect(await pixelsOf(posted, BEFORE)).toBeGreaterThan(1_500_000);

  const tablet = await openDevice(member);
  await tablet.goto(`/items/${item.id}`);
  await button(tablet, 'Before photo 1').click();
  await button(tablet, 'Delete photo').click();
  await expect(text(tablet, 'A photo you deleted is still in a post')).toBeVisible();
});
