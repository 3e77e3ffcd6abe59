import { crc32 } from 'node:zlib';
import sharp from 'sharp';

const PALETTE = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };
export type Colour = keyof typeof PALETTE;

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT: Colour[] = ['red', 'green', 'blue', 'white'];

export function quarters(colours = UPRIGHT, width = 80, height = 60) {
  const pixels = Buffer.from(colours.flatMap((colour) => PALETTE[colour]));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

export const smallJpeg = (width?: number) => quarters(UPRIGHT, width).jpeg().toBuffer();

export const plain = (background: string, width = 40, height = 40) =>
  sharp({ create: { width, height, channels: 4, background } });

/** Hardly compresses, so half of the file is half of the picture. */
export const noise = (width: number, height: number) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

/** The red, green and blue in the middle of each quarter. */
export async function quarterPixels(image: Buffer) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const at = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
      return [...data.subarray(at, at + 3)];
    }),
  );
}

export const isNear = (pixel: number[], expected: number[]) =>
  expected.every((value, channel) => Math.abs(value - (pixel[channel] ?? Number.NaN)) <= 4);

export async function quarterColours(image: Buffer) {
  return (await quarterPixels(image)).map(
    (pixel) => Object.entries(PALETTE).find(([, colour]) => isNear(pixel, colour))?.[0] ?? pixel,
  );
}

/** A few bytes whose header claims any size. */
export async function pngClaiming(width: number, height: number, progressive = false) {
  const png = await plain('red').png({ progressive }).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}
