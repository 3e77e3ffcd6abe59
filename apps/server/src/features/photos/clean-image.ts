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
import type { Sharp } from 'sharp';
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
  const { autoOrient: upright } = await source.metadata().catch(refuse);
  const pixels = upright.width * upright.height;
  if (pixels > MAX_IMAGE_PIXELS) {
    throw new ApiError('too_large', `The image has over ${MAX_IMAGE_PIXELS / 1e6} megapixels.`);
  }

  async function convert(): Promise<CleanImage> {
    const size = fitWithin(upright, PHOTO_LONGEST_SIDE);
    const flat = source.flatten({ background: 'white' });
    const photo = await toJpeg(flat, size).catch(refuse);
    const thumbnail = await toJpeg(sharp(photo), fitWithin(size, THUMBNAIL_LONGEST_SIDE));
    const placeholder = await toThumbHash(sharp(thumbnail), size);
    const bytes = photo.length + thumbnail.length;
    return { photo, thumbnail, facts: { ...size, bytes, placeholder } };
  }
  return pixels > LARGE_PIXELS ? largeDecoders(() => decoders(convert)) : decoders(convert);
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
