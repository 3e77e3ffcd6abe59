import '@/testing/browser-storage';
import { erasePhotoFiles, MAX_BLOB_BYTES, openPhotoFiles } from './photo-files.web';

test('a browser keeps blob URLs only for the photos that it showed last', async () => {
  const live = new Set();
  let made = 0;
  URL.createObjectURL = () => [...live.add(`blob:${(made += 1)}`)].at(-1);
  URL.revokeObjectURL = (uri) => live.delete(uri);
  const files = openPhotoFiles('ada');
  // It only claims that size, since the stand-in for IndexedDB copies byte by byte.
  const half = { length: MAX_BLOB_BYTES / 2 };

  for (const name of ['a', 'b']) await files.write(name, half);
  files.knownUri('a');
  await files.write('c', half);
  expect([...live]).toEqual([files.knownUri('a'), files.knownUri('c')]);
  expect(files.knownUri('b')).toBeUndefined();
  expect(live).toContain(await files.uri('b'));
  expect(live.size).toBe(2);

  await erasePhotoFiles('ada');
  expect(live.size).toBe(0);
});
