import { jpegOf, segment } from '@/testing/jpeg';
import { withoutMetadata } from './image-bytes';

const bare = withoutMetadata(jpegOf(4, 3));
const tagged = (marker, text) =>
  Uint8Array.from([0xff, 0xd8, ...segment(marker, [...text]), ...bare.subarray(2)]);
const profile = (name) => tagged(0xe2, Buffer.from(name, 'utf16le').swap16());

test.each([0xe1, 0xe2, 0xeb, 0xed, 0xef, 0xfe])('a segment of kind %i is dropped', (marker) => {
  expect(withoutMetadata(tagged(marker, Buffer.from('Helsinki')))).toEqual(bare);
});

test('a colour profile stays only where the colours would fade without it', () => {
  expect(withoutMetadata(profile('sRGB'))).toEqual(bare);
  expect(withoutMetadata(profile('Display P3'))).toEqual(profile('Display P3'));
});
