import { ApiError } from '@tidy/api';
import {
  fitWithin,
  MAX_IMAGE_PIXELS,
  PHOTO_LONGEST_SIDE,
  PHOTO_QUALITY,
  THUMBNAIL_LONGEST_SIDE,
  type Size,
} from '@tidy/domain';
import pLimit from 'p-limit';
import type { Metadata, Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { ImageFacts } from './entities.ts';
import { requireAcceptedFormat } from './image-format.ts';

export interface CleanImage {
  photo: Buffer;
  thumbnail: Buffer;
  facts: ImageFacts;
}

const PLACEHOLDER_LONGEST_SIDE = 48;
const LARGE_PIXELS = 16_000_000;

// Decoding holds a few hundred rows in memory, and the whole of a progressive image. Within the
// limit on pixels alone, a small file of either shape could take a gigabyte.
const MAX_SIDE = 30_000;
const MAX_PROGRESSIVE_PIXELS = 32_000_000;

// Node has four threads for such work, and reading and writing files needs some of them.
const decoders = pLimit(2);
const largeDecoders = pLimit(1);

/** Makes an upright sRGB JPEG without metadata out of an uploaded file, or says why it cannot. */
export async function cleanImage(path: string): Promise<CleanImage> {
  const format = await requireAcceptedFormat(path);
  // Loaded on first use, since a server that takes no photos should not pay its memory.
  const { sharp } = await import('./image-engine.ts');
  const refuse = (): never => {
    throw new ApiError('bad_image', `The ${format} image is truncated or damaged.`);
  };

  const source = sharp(path, { autoOrient: true, limitInputPixels: false });
  const header = await source.metadata().catch(refuse);
  const excess = excessOf(header);
  if (excess) throw new ApiError('too_large', `The image ${excess}.`);

  async function convert(): Promise<CleanImage> {
    const size = fitWithin(header.autoOrient, PHOTO_LONGEST_SIDE);
    const flat = source.flatten({ background: 'white' });
    const photo = await toJpeg(flat, size).catch(refuse);
    const thumbnail = await toJpeg(sharp(photo), fitWithin(size, THUMBNAIL_LONGEST_SIDE));
    const placeholder = await toThumbHash(sharp(thumbnail), size);
    const bytes = photo.length + thumbnail.length;
    return { photo, thumbnail, facts: { ...size, bytes, placeholder } };
  }
  const isLarge = header.width * header.height > LARGE_PIXELS;
  return isLarge ? largeDecoders(() => decoders(convert)) : decoders(convert);
}

function excessOf({ width, height, isProgressive }: Metadata): string | null {
  if (width * height > MAX_IMAGE_PIXELS) return `has over ${MAX_IMAGE_PIXELS / 1e6} megapixels`;
  if (Math.max(width, height) > MAX_SIDE) return `has a side of over ${MAX_SIDE} pixels`;
  if (isProgressive && width * height > MAX_PROGRESSIVE_PIXELS) {
    return `is progressive or interlaced, and has over ${MAX_PROGRESSIVE_PIXELS / 1e6} megapixels`;
  }
  return null;
}

function toJpeg(image: Sharp, size: Size): Promise<Buffer> {
  return image
    .resize({ ...size, fit: 'fill' })
    .jpeg({ quality: PHOTO_QUALITY })
    .toBuffer();
}

async function toThumbHash(image: Sharp, size: Size): Promise<string> {
  const { width, height } = fitWithin(size, PLACEHOLDER_LONGEST_SIDE);
  const rgba = await image.resize({ width, height, fit: 'fill' }).ensureAlpha().raw().toBuffer();
  return Buffer.from(rgbaToThumbHash(width, height, rgba)).toString('base64');
}
