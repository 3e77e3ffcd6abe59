import { fitWithin, PHOTO_LONGEST_SIDE, PHOTO_QUALITY, THUMBNAIL_LONGEST_SIDE } from '@tidy/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { CheckedImage, RenderedImage } from './chosen-image';
import type { Bytes } from './file-store';
import { newId } from './ids';
import { whiteBitmap } from './white-bitmap';

const BOUNDS = { maxWidth: PHOTO_LONGEST_SIDE, maxHeight: PHOTO_LONGEST_SIDE };

/** The decoder turns and shrinks as it reads, so the original's 400 MB are never in memory. */
const load = (uri: string): Promise<ImageRef> =>
  ImageManipulator.manipulate(uri, BOUNDS).renderAsync();

const shrink = (image: ImageRef, longestSide: number): Promise<ImageRef> =>
  ImageManipulator.manipulate(image).resize(fitWithin(image, longestSide)).renderAsync();

async function encode(image: ImageRef, format: SaveFormat): Promise<Bytes> {
  const file = new File((await image.saveAsync({ format, compress: PHOTO_QUALITY / 100 })).uri);
  return file.bytes().finally(() => file.delete());
}

/** Android's JPEG encoder turns transparency black, and the manipulator cannot paint beneath it. */
async function layOnWhite(image: ImageRef): Promise<ImageRef> {
  const file = new File(Paths.cache, `${newId()}.bmp`);
  await file.write(whiteBitmap(await encode(image, SaveFormat.PNG)));
  return load(file.uri).finally(() => file.delete());
}

/** A phone shows the picker's file as it is. */
export async function previewImage({ chosen }: CheckedImage): Promise<string | undefined> {
  return chosen.uri;
}

export async function renderImage({ chosen, format }: CheckedImage): Promise<RenderedImage> {
  if (chosen.uri === undefined) throw new Error('A phone decodes only files.');
  // Drawn once more, since iOS would otherwise keep the file's own colour space.
  const shrunk = await shrink(await load(chosen.uri), PHOTO_LONGEST_SIDE);
  const image = format === 'jpg' || format === 'heic' ? shrunk : await layOnWhite(shrunk);
  return {
    width: image.width,
    height: image.height,
    full: await encode(image, SaveFormat.JPEG),
    thumbnail: await encode(await shrink(image, THUMBNAIL_LONGEST_SIDE), SaveFormat.JPEG),
  };
}
