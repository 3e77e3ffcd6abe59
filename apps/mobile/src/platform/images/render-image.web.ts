import { fitWithin, PHOTO_LONGEST_SIDE, PHOTO_QUALITY, THUMBNAIL_LONGEST_SIDE } from '@tidy/domain';
import type { Bytes } from '../storage/file-store';
import { DecoderMissingError, type CheckedImage, type RenderedImage } from './chosen-image';

/** Both decoders turn the image upright. */
async function decode({ bytes, format, size }: CheckedImage): Promise<ImageBitmap> {
  // A hundred megapixels take 400 MB, so the decoder is asked for fewer. Either side may become
  // the width once the image is upright, and this width is enough for both.
  const isHuge = Math.min(size.width, size.height) > 2 * PHOTO_LONGEST_SIDE;
  const smaller = { resizeWidth: PHOTO_LONGEST_SIDE, resizeQuality: 'high' } as const;
  try {
    return await createImageBitmap(new Blob([bytes]), isHuge ? smaller : {});
  } catch (error) {
    // Safari reads HEIC itself, and so never fetches the decoder.
    if (format !== 'heic') throw error;
    const { decodeHeic } = await import('./heic-decoder.web').catch((cause: unknown) => {
      throw new DecoderMissingError('The HEIC decoder did not arrive.', { cause });
    });
    return createImageBitmap(await decodeHeic(bytes));
  }
}

function drawOnWhite(image: ImageBitmap | OffscreenCanvas, longestSide: number): OffscreenCanvas {
  const { width, height } = fitWithin(image, longestSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  // The quickest filter reads every pixel down to half size, which covers a 12-megapixel photo.
  context.imageSmoothingQuality = image.width <= 2 * width ? 'low' : 'medium';
  context.drawImage(image, 0, 0, width, height);
  return canvas;
}

async function encode(canvas: OffscreenCanvas): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** A JPEG decodes at an eighth of its size in a third of the time. Rejects in Safari. */
export async function previewImage(checked: CheckedImage): Promise<string | undefined> {
  const { bytes, format, size } = checked;
  if (format !== 'jpg' || Math.max(size.width, size.height) <= PHOTO_LONGEST_SIDE) return undefined;
  const decoder = new ImageDecoder({
    data: bytes,
    type: 'image/jpeg',
    desiredWidth: Math.ceil(size.width / 8),
    desiredHeight: Math.ceil(size.height / 8),
  });
  const { image } = await decoder.decode().finally(() => decoder.close());
  const shown = { width: image.displayWidth, height: image.displayHeight };
  const { width, height } = fitWithin(shown, THUMBNAIL_LONGEST_SIDE);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY / 100);
}

export async function renderImage(image: CheckedImage): Promise<RenderedImage> {
  const original = await decode(image);
  const canvas = drawOnWhite(original, PHOTO_LONGEST_SIDE);
  original.close();
  const [full, thumbnail] = await Promise.all([
    encode(canvas),
    encode(drawOnWhite(canvas, THUMBNAIL_LONGEST_SIDE)),
  ]);
  return { width: canvas.width, height: canvas.height, full, thumbnail };
}
