import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { untilInstalled } from '../../scripts/harness/browser.ts';
import { expectAccessible } from '../testing/accessibility.ts';
import { expect, test } from '../testing/fixtures.ts';
import {
  asFile,
  choosePhotos,
  CORNERS,
  cornersOf,
  firstItem,
  quarters,
} from '../testing/photos.ts';
import { button, text } from '../testing/screens.ts';

/** `quarters(4032, 3024)` with orientation 6. It is kept as a file, since sharp writes no HEIC. */
const turnedHeic = () => readFile(new URL('../testing/quarters-turned.heic', import.meta.url));
const TURNED_CORNERS = ['blue', 'red', 'yellow', 'lime'];

test.beforeEach(async ({ phone, member }) => {
  await phone.goto(`/items/${(await firstItem(member)).id}`);
});

/** What leaves the device for each file, before the server has had a hand in it. */
async function sentFor(page, phase, images) {
  const sent = [];
  const note = (request) => request.method() === 'PUT' && sent.push(request.postDataBuffer());
  page.on('request', note);
  await choosePhotos(
    page,
    phase,
    images.map((image) => asFile(image)),
  );
  await expect.poll(() => sent.length, { timeout: 60_000 }).toBe(images.length);
  page.off('request', note);
  return Promise.all(
    sent.map(async (jpeg) => {
      const { format, width, height, exif, xmp, icc } = await sharp(jpeg).metadata();
      expect({ format, exif, xmp, icc }).toEqual({ format: 'jpeg' });
      return { width, height, corners: await cornersOf(jpeg) };
    }),
  );
}

test('all eight orientations end upright and unmirrored', async ({ phone }) => {
  for (const [phase, orientations] of Object.entries({
    before: [1, 2, 3, 4],
    after: [5, 6, 7, 8],
  })) {
    const images = await Promise.all(
      orientations.map((orientation) => quarters().withMetadata({ orientation }).jpeg().toBuffer()),
    );
    const upright = images.map(async (image) => {
      const { data, info } = await sharp(image).autoOrient().toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, corners: await cornersOf(data) };
    });
    expect(await sentFor(phone, phase, images)).toEqual(await Promise.all(upright));
  }
});

test('a large photo shrinks and loses its location, and transparency turns white', async ({
  phone,
}) => {
  const large = quarters(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 8/1 0/1' } });
  const clear = () => quarters(400, 300).ensureAlpha(0);
  const images = [large.jpeg(), clear().png(), clear().webp(), quarters(400, 300).webp()];

  const white = { width: 400, height: 300, corners: Array(4).fill('white') };
  expect(
    await sentFor(phone, 'before', await Promise.all(images.map((each) => each.toBuffer()))),
  ).toEqual([
    { width: 1536, height: 2048, corners: TURNED_CORNERS },
    white,
    white,
    { width: 400, height: 300, corners: CORNERS },
  ]);
});

test('a large photo shows upright while it is still being prepared', async ({ phone }) => {
  await phone.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {});
  });
  const large = quarters(4030, 3021).withMetadata({ orientation: 6 }).jpeg();
  await choosePhotos(phone, 'before', asFile(await large.toBuffer()));

  const slot = phone.getByRole('img', { name: 'Before photo 1, Preparing' });
  const preview = await fetch(await slot.locator('img').getAttribute('src'));
  expect(await cornersOf(Buffer.from(await preview.arrayBuffer()))).toEqual(TURNED_CORNERS);
  await expectAccessible(phone, 'a photo being prepared');
});

test('the HEIC decoder is fetched at the first need, and then works offline', async ({ phone }) => {
  await untilInstalled(phone);
  await phone.context().setOffline(true);
  await choosePhotos(phone, 'after', asFile(await turnedHeic()));
  await expect(text(phone, 'needs a connection for its first HEIC photo')).toBeVisible();

  await phone.context().setOffline(false);
  expect(await sentFor(phone, 'before', [await turnedHeic()])).toEqual([
    { width: 1536, height: 2048, corners: TURNED_CORNERS },
  ]);

  await phone.context().setOffline(true);
  await phone.reload();
  await choosePhotos(phone, 'after', asFile(await turnedHeic()));
  await expect(button(phone, 'After photo 1, Pending')).toBeVisible({ timeout: 60_000 });
});

test('what is no whole photo of a sane size is refused, each with its reason', async ({
  phone,
}) => {
  const cut = (image) => image.subarray(0, image.length - 200);
  const [jpeg, png, webp] = await Promise.all(
    ['jpeg', 'png', 'webp'].map((format) => quarters().toFormat(format).toBuffer()),
  );
  const vast = Buffer.from(png);
  vast.writeUInt32BE(10_001, 16);
  vast.writeUInt32BE(10_000, 20);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cases = [
    ...[jpeg, png, webp, await turnedHeic()].map((image) => [cut(image), 'cut short']),
    ...['', 'Shopping list', svg].map((content) => [Buffer.from(content), 'not a photo']),
    [Buffer.concat([jpeg], 25_000_001), 'larger than 25 MB'],
    [vast, 'more than 100 megapixels'],
  ];

  await choosePhotos(
    phone,
    'before',
    cases.map(([bytes], n) => asFile(bytes, `${n}.jpg`)),
  );
  await expect(phone.getByRole('alert')).toHaveText(
    cases.map(([, reason], n) => new RegExp(`${n}.jpg was not added.*${reason}`)),
  );
  await expect(phone.getByRole('button', { name: /^Before photo/ })).toHaveCount(0);
});

test('a huge photo is never held at its full size, and ends upright', async ({ phone }) => {
  await phone.evaluate(() => {
    const decode = createImageBitmap.bind(window);
    window.createImageBitmap = async (...args) => {
      const bitmap = await decode(...args);
      window.decodedPixels = bitmap.width * bitmap.height;
      return bitmap;
    };
  });
  const huge = await quarters(6400, 4800).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await sentFor(phone, 'before', [huge])).toEqual([
    { width: 1536, height: 2048, corners: TURNED_CORNERS },
  ]);
  expect(await phone.evaluate(() => window.decodedPixels)).toBeLessThan(6_000_000);
});
