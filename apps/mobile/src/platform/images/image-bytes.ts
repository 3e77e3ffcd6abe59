import type { Bytes } from '../storage/file-store';
import type { ImageFormat } from './chosen-image';

const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
/** From EXIF, through every maker's own kind of segment, to comments. */
const FIRST_METADATA = 0xe1;
const LAST_METADATA = 0xfe;
const PROFILE = 0xe2;
const PNG_END = [0x49, 0x45, 0x4e, 0x44];

const viewOf = (bytes: Bytes): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** The segments that come before a JPEG's pixels, and where the pixels start. */
function jpegHeader(jpeg: Bytes): { segments: Bytes[]; end: number } {
  const segments: Bytes[] = [];
  let at = 2;
  while (at + 4 <= jpeg.length && jpeg[at] === MARKER && jpeg[at + 1] !== START_OF_SCAN) {
    const length = jpeg[at + 1] === MARKER ? 1 : 2 + viewOf(jpeg).getUint16(at + 2);
    segments.push(jpeg.subarray(at, at + length));
    at += length;
  }
  return { segments, end: at };
}

/** Looks from the end, where a closing mark is unless something was appended after it. */
function holds(bytes: Bytes, mark: readonly number[], from: number): boolean {
  for (let at = bytes.length - mark.length; at >= from; at -= 1) {
    if (bytes[at] === mark[0] && mark.every((byte, n) => bytes[at + n] === byte)) return true;
  }
  return false;
}

/** Whether a HEIF file's box of pixels ends inside the file. */
function holdsPixelBox(bytes: Bytes): boolean {
  const view = viewOf(bytes);
  for (let at = 0; at + 16 <= bytes.length;) {
    const stated = view.getUint32(at);
    const size = stated === 1 ? view.getUint32(at + 12) : stated || bytes.length - at;
    if (size < 8 || at + size > bytes.length) return false;
    if (String.fromCharCode(...bytes.subarray(at + 4, at + 8)) === 'mdat') return true;
    at += size;
  }
  return false;
}

/** Decoders fill the missing part of a cut-off file with grey, and report nothing. */
export function isWhole(bytes: Bytes, format: ImageFormat): boolean {
  switch (format) {
    case 'jpg':
      return holds(bytes, [MARKER, END_OF_IMAGE], jpegHeader(bytes).end);
    case 'png':
      return holds(bytes, PNG_END, 0);
    case 'webp':
      return viewOf(bytes).getUint32(4, true) + 8 <= bytes.length;
    default:
      return holdsPixelBox(bytes);
  }
}

/** An iPhone encodes in wide colour, which would fade unless the server converts it to sRGB. */
function isWideColourProfile(segment: Bytes): boolean {
  const text = String.fromCharCode(...segment.subarray(0, 1024).filter((byte) => byte !== 0));
  return segment[1] === PROFILE && text.includes('Display P3');
}

function isMetadata(segment: Bytes): boolean {
  const kind = segment[1] ?? 0;
  return kind >= FIRST_METADATA && kind <= LAST_METADATA && !isWideColourProfile(segment);
}

/** Encoders add metadata of their own, even to a blank canvas. */
export function withoutMetadata(jpeg: Bytes): Bytes {
  const { segments, end } = jpegHeader(jpeg);
  const kept = segments.filter((segment) => !isMetadata(segment));
  const parts = [jpeg.subarray(0, 2), ...kept, jpeg.subarray(end)];
  const bare = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const part of parts) {
    bare.set(part, at);
    at += part.length;
  }
  return bare;
}
