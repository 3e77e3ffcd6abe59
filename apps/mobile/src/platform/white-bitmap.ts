import UPNG from '@pdf-lib/upng';
import type { Bytes } from './file-store';

const HEADER_BYTES = 54;
const WHITE = 255;

/** Lays a PNG on white, and gives it as a 24-bit BMP: the simplest file that phones decode. */
export function whiteBitmap(png: Bytes): Bytes {
  const image = UPNG.decode(png.slice().buffer);
  const { width, height } = image;
  const rgba = new Uint8Array(UPNG.toRGBA8(image)[0] ?? []);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bitmap = new Uint8Array(HEADER_BYTES + rowBytes * height);

  const header = new DataView(bitmap.buffer);
  bitmap.set([0x42, 0x4d]);
  header.setUint32(2, bitmap.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true);
  header.setUint32(18, width, true);
  header.setUint32(22, height, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);

  // A BMP runs from the bottom row up, with blue first.
  for (let y = 0; y < height; y += 1) {
    let to = HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let from = y * width * 4, end = from + width * 4; from < end; from += 4) {
      const alpha = (rgba[from + 3] ?? 0) / WHITE;
      for (let channel = 2; channel >= 0; channel -= 1) {
        bitmap[to++] = Math.round((rgba[from + channel] ?? 0) * alpha + WHITE * (1 - alpha));
      }
    }
  }
  return bitmap;
}
