import { fitWithin, PHOTO_LONGEST_SIDE, PHOTO_QUALITY, THUMBNAIL_LONGEST_SIDE } from '@tidy/domain';
import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Bytes } from '../storage/file-store';
import type { CheckedImage, RenderedImage } from './chosen-image';

const BOUNDS = { maxWidth: PHOTO_LONGEST_SIDE, maxHeight: PHOTO_LONGEST_SIDE };

/** The decoder turns and shrinks as it reads, so the original's 400 MB are never in memory. */
const load = (uri: string): Promise<ImageRef> =>
  ImageManipulator.manipulate(uri, BOUNDS).renderAsync();

const shrink = (image: ImageRef, longestSide: number): Promise<ImageRef> =>
  ImageManipulator.manipulate(image).resize(fitWithin(image, longestSide)).renderAsync();

async function toJpeg(image: ImageRef): Promise<Bytes> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY / 100 });
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** The app's own native module, in `modules/on-white`. */
interface OnWhite {
  layOnWhite(pngUri: string): Promise<void>;
}

/** Android's JPEG encoder turns transparency black, where that of iOS turns it white. */
async function layOnWhite(image: ImageRef): Promise<ImageRef> {
  if (Platform.OS !== 'android') return image;
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  try {
    await requireNativeModule<OnWhite>('OnWhite').layOnWhite(uri);
    return await load(uri);
  } finally {
    new File(uri).delete();
  }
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
    full: await toJpeg(image),
    thumbnail: await toJpeg(await shrink(image, THUMBNAIL_LONGEST_SIDE)),
  };
}
