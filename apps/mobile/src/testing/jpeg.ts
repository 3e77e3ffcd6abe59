const twoBytes = (value: number) => [value >> 8, value & 0xff];
export const segment = (marker: number, body: number[]): number[] => [
  0xff,
  marker,
  ...twoBytes(body.length + 2),
  ...body,
];

/** The frame of a JPEG of that size, with an XMP note of where it was taken and next to no pixels. */
export function jpegOf(width: number, height: number): Uint8Array {
  return Uint8Array.from([
    0xff,
    0xd8,
    ...segment(0xe1, [...Buffer.from('http://ns.adobe.com/xap/1.0/\0Helsinki')]),
    ...segment(0xc0, [8, ...twoBytes(height), ...twoBytes(width), 1, 1, 0x11, 0]),
    ...segment(0xda, [1, 1, 0, 0, 63, 0]),
    ...Array(64).fill(7),
    0xff,
    0xd9,
  ]);
}
