import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, it } from 'vitest';
import { tempFolder } from '../../testing/temp-folder.ts';
import { cleanImage } from './clean-image.ts';
import {
  isNear,
  noise,
  plain,
  pngClaiming,
  quarterColours,
  quarterPixels,
  quarters,
  UPRIGHT,
  type Colour,
} from './testing/images.ts';

async function clean(content: Sharp | Buffer | string) {
  const path = join(tempFolder(), 'upload');
  const isFile = typeof content === 'string' || Buffer.isBuffer(content);
  await writeFile(path, isFile ? content : await content.toBuffer());
  return cleanImage(path);
}

const sizeOf = async (image: Buffer) => {
  const { format, width, height } = await sharp(image).metadata();
  return `${format} ${width}x${height}`;
};

/** How a camera stores the upright picture under each EXIF orientation. */
const stored: [number, Colour[]][] = [
  [1, ['red', 'green', 'blue', 'white']],
  [2, ['green', 'red', 'white', 'blue']],
  [3, ['white', 'blue', 'green', 'red']],
  [4, ['blue', 'white', 'red', 'green']],
  [5, ['red', 'blue', 'green', 'white']],
  [6, ['green', 'white', 'red', 'blue']],
  [7, ['white', 'green', 'blue', 'red']],
  [8, ['blue', 'red', 'white', 'green']],
];

it.each(stored)('turns orientation %i upright and unmirrored', async (orientation, colours) => {
  const source = orientation < 5 ? quarters(colours, 2400, 600) : quarters(colours, 600, 2400);
  const { photo, thumbnail, facts } = await clean(source.withMetadata({ orientation }).jpeg());
  expect(facts).toMatchObject({ width: 2048, height: 512 });
  expect(await sizeOf(photo)).toBe('jpeg 2048x512');
  expect(await quarterColours(photo)).toEqual(UPRIGHT);
  expect(await quarterColours(thumbnail)).toEqual(UPRIGHT);
});

it("shrinks a phone's portrait photo to 1536 by 2048", async () => {
  const source = quarters(UPRIGHT, 4032, 3024).withMetadata({ orientation: 6 }).jpeg();
  const { photo, thumbnail } = await clean(source);
  expect([await sizeOf(photo), await sizeOf(thumbnail)]).toEqual([
    'jpeg 1536x2048',
    'jpeg 360x480',
  ]);
});

it.each([
  [1, 1, 'jpeg 1x1'],
  [300, 200, 'jpeg 300x200'],
  [9000, 1, 'jpeg 2048x1'],
])('never enlarges or loses a side: %i by %i', async (width, height, expected) => {
  expect(await sizeOf((await clean(plain('red', width, height).png())).photo)).toBe(expected);
});

it.each(['jpeg', 'png', 'webp'] as const)('strips all metadata from a %s', async (format) => {
  const source = await quarters()
    .withExif({ IFD0: { Artist: 'Robin Private' }, IFD3: { GPSLatitude: '48/1 51/1 30/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Robin Private</x:xmpmeta>')
    .withIccProfile('p3')
    .toFormat(format)
    .toBuffer();
  const kinds = async (image: Buffer) =>
    Object.keys(await sharp(image).metadata()).filter((key) => /^(exif|xmp|icc|iptc)$/.test(key));
  expect((await kinds(source)).toSorted()).toEqual(['exif', 'icc', 'xmp']);

  const { photo, thumbnail } = await clean(Buffer.concat([source, Buffer.from('Robin Private')]));
  for (const image of [photo, thumbnail]) {
    expect(await kinds(image)).toEqual([]);
    expect(image.includes('Robin Private')).toBe(false);
  }
});

const brick = () => plain('rgb(200, 80, 60)');
const brickInP3 = await brick().withIccProfile('p3').png().toBuffer();

it.each<[string, Sharp, number[]]>([
  ['transparency', plain('rgba(0, 0, 0, 0)').png(), [255, 255, 255]],
  ['half transparency', plain('rgba(0, 0, 0, 0.5)').webp({ lossless: true }), [127, 127, 127]],
  ['16-bit transparency', plain('rgba(0, 0, 0, 0)').toColourspace('rgb16').png(), [255, 255, 255]],
  ['grey transparency', plain('rgba(0, 0, 0, 0)').toColourspace('b-w').png(), [255, 255, 255]],
  ['Display P3', sharp(brickInP3).keepIccProfile(), [200, 80, 60]],
  ['16 bits', brick().toColourspace('rgb16').png(), [200, 80, 60]],
  [
    '16-bit Display P3',
    sharp(brickInP3).keepIccProfile().toColourspace('rgb16').png(),
    [200, 80, 60],
  ],
  ['CMYK paper', plain('white').removeAlpha().toColourspace('cmyk').jpeg(), [255, 255, 255]],
])('gives %s its sRGB colour on white', async (_, source, expected) => {
  const [pixel = []] = await quarterPixels((await clean(source)).photo);
  expect(isNear(pixel, expected), `${pixel.join()} is not ${expected.join()}`).toBe(true);
});

it("makes a placeholder in the picture's colour", async () => {
  const { facts } = await clean(brick().png());
  const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(facts.placeholder, 'base64'));
  expect([r, g, b]).toEqual([200, 80, 60].map((value) => expect.closeTo(value / 255, 1)));
});

it.each([
  ['JPEG', 'jpeg'],
  ['PNG', 'png'],
  ['WebP', 'webp'],
] as const)('refuses a %s that is cut short anywhere', async (name, format) => {
  const whole = await noise(4400, 64).toFormat(format).toBuffer();
  for (const length of [20, whole.length / 2, whole.length - 200]) {
    await expect(clean(whole.subarray(0, length))).rejects.toMatchObject({
      code: 'bad_image',
      message: `The ${name} image is truncated or damaged.`,
    });
  }
});

it.each<[string, Sharp | string]>([
  ['The file is not an image', ''],
  ['The file is not an image', '%PDF-1.7 A shopping list'],
  ['SVG images are not', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['HEIC images are not', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['GIF images are not', brick().gif()],
])('says: %s (%#)', async (cause, content) => {
  await expect(clean(content)).rejects.toMatchObject({
    code: 'bad_image',
    message: expect.stringContaining(cause),
  });
});

it.each([
  ['has over 100 megapixels', 10_000, 10_000, false],
  ['has a side of over 30000 pixels', 30_000, 10, false],
  ['is progressive or interlaced, and has over 32 megapixels', 8000, 4000, true],
])('sees from the header that an image %s', async (cause, width, height, progressive) => {
  await expect(clean(await pngClaiming(width + 1, height, progressive))).rejects.toMatchObject({
    code: 'too_large',
    message: `The image ${cause}.`,
  });
  // At the limit it is decoded, which finds that the pixels are missing.
  await expect(clean(await pngClaiming(width, height, progressive))).rejects.toMatchObject({
    code: 'bad_image',
  });
});
