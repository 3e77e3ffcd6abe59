import UPNG from '@pdf-lib/upng';
import { imageMeta } from 'image-meta';
import { whiteBitmap } from './white-bitmap';

test('transparency becomes white, and half of it half white', () => {
  const [red, clear, halfBlue] = [
    [255, 0, 0, 255],
    [0, 0, 0, 0],
    [0, 0, 255, 128],
  ];
  const rows = Uint8Array.from(
    [red, clear, halfBlue].flatMap((pixel) => Array(16).fill(pixel).flat()),
  );
  const bitmap = whiteBitmap(new Uint8Array(UPNG.encode([rows.buffer], 16, 3, 0)));

  expect(imageMeta(bitmap)).toMatchObject({ type: 'bmp', width: 16, height: 3 });
  const firstOfRow = (row) => [...bitmap.subarray(54 + row * 48, 57 + row * 48)];
  expect([0, 1, 2].map(firstOfRow)).toEqual([
    [255, 127, 127],
    [255, 255, 255],
    [0, 0, 255],
  ]);
});
