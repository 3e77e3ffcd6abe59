import { randomUUID } from 'node:crypto';
import { fitWithin } from '@tidy/domain';
import { imageMeta } from 'image-meta';
import { jpegOf } from '../jpeg';
import { disk } from './files';

// Follows only an image's size, and writes EXIF into each JPEG as iOS does.

const MOST_PIXELS = 50_000_000;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function imageOf({ width, height }) {
  async function saveAsync() {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    disk.files.set(uri, jpegOf(width, height));
    return { uri, width, height };
  }
  return { width, height, saveAsync };
}

const contextOf = (size) => ({ resize: contextOf, renderAsync: async () => imageOf(size) });

function decode(uri, { maxWidth = Infinity } = {}) {
  const size = fitWithin(imageMeta(disk.files.get(uri)), maxWidth);
  if (size.width * size.height > MOST_PIXELS) throw new Error('Out of memory.');
  return size;
}

export const ImageManipulator = {
  manipulate: (source, bounds) => contextOf(source.width ? source : decode(source, bounds)),
};
