import { randomUUID } from 'node:crypto';
import { imageMeta } from 'image-meta';
import { jpegOf } from '../jpeg';
import { disk } from './files';

// Follows only an image's size, and writes EXIF into each JPEG as iOS does.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function imageOf({ width, height }) {
  async function saveAsync() {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    disk.files.set(uri, jpegOf(width, height));
    return { uri, width, height };
  }
  return { width, height, saveAsync, release() {} };
}

const contextOf = (size) => ({ resize: contextOf, renderAsync: async () => imageOf(size) });

export const ImageManipulator = {
  manipulate: (source) => contextOf(source.width ? source : imageMeta(disk.files.get(source))),
};
