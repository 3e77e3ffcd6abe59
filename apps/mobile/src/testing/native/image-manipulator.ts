import { randomUUID } from 'node:crypto';
import { fitWithin } from '@tidy/domain';
import { imageMeta } from 'image-meta';
import { Platform } from 'react-native';
import { jpegOf } from '../jpeg';
import { disk } from './files';

// Follows only an image's size and its ground, and writes EXIF into each JPEG as iOS does.

const MOST_PIXELS = 50_000_000;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** What a file's bytes show where the picture left off: `clear`, `white` or `black`. */
export const grounds = new WeakMap<Uint8Array, string>();

function imageOf({ width, height, ground }) {
  async function saveAsync({ format }) {
    const [uri, bytes] = [`file:///cache/${randomUUID()}.${format}`, jpegOf(width, height)];
    const filled = Platform.OS === 'android' ? 'black' : 'white';
    grounds.set(bytes, ground === 'clear' && format === SaveFormat.JPEG ? filled : ground);
    disk.files.set(uri, bytes);
    return { uri, width, height };
  }
  return { width, height, ground, saveAsync };
}

const contextOf = (image) => ({
  resize: (size) => contextOf({ ...image, ...size }),
  renderAsync: async () => imageOf(image),
});

function decode(uri, { maxWidth = Infinity } = {}) {
  const bytes = disk.files.get(uri);
  const size = fitWithin(imageMeta(bytes), maxWidth);
  if (size.width * size.height > MOST_PIXELS) throw new Error('Out of memory.');
  return { ...size, ground: grounds.get(bytes) };
}

export const ImageManipulator = {
  manipulate: (source, bounds) => contextOf(source.width ? source : decode(source, bounds)),
};

// The app's own module, which only Android has.
if (Platform.OS === 'android') {
  globalThis.expo.modules.OnWhite = {
    layOnWhite: async (uri) => void grounds.set(disk.files.get(uri), 'white'),
  };
}
