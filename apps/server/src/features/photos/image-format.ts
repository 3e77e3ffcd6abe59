import { open } from 'node:fs/promises';
import { ApiError } from '@tidy/api';

const HEAD_BYTES = 1024;

/**
 * The first bytes of each format, read as Latin-1. Refused formats are listed so that the error can
 * name them.
 */
const FORMATS = [
  { name: 'JPEG', accepted: true, start: /^\xFF\xD8\xFF/ },
  { name: 'PNG', accepted: true, start: /^\x89PNG\r\n/ },
  { name: 'WebP', accepted: true, start: /^RIFF.{4}WEBP/s },
  { name: 'AVIF', accepted: false, start: /^.{4}ftypavi[fs]/s },
  { name: 'HEIC', accepted: false, start: /^.{4}ftyp(he[iv][cmsx]|m[is]f1)/s },
  { name: 'GIF', accepted: false, start: /^GIF8[79]a/ },
  { name: 'SVG', accepted: false, start: /<svg[\s>]/i },
];

/** The name of a file's format, which must be an accepted one. No decoder sees any other. */
export async function requireAcceptedFormat(path: string): Promise<string> {
  const file = await open(path);
  const { buffer, bytesRead } = await file
    .read(Buffer.alloc(HEAD_BYTES))
    .finally(() => file.close());
  const head = buffer.toString('latin1', 0, bytesRead);
  const format = FORMATS.find(({ start }) => start.test(head));
  if (format?.accepted) return format.name;
  const cause = format ? `${format.name} images are not accepted.` : 'The file is not an image.';
  throw new ApiError('bad_image', `${cause} Send a JPEG, PNG or WebP.`);
}
