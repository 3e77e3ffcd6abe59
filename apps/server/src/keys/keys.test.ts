import { expect, it } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';
import { loadKeys } from './keys.ts';

const { settings, db } = await startTestServer();

it('gives all who start at once the same keys, and another for each purpose', async () => {
  const [first, ...others] = await Promise.all([1, 2, 3, 4].map(() => loadKeys(settings, db)));
  expect(others).toEqual([first, first, first]);
  expect(new Set(Object.values({ ...first }).map((key) => key.toString('hex'))).size).toBe(4);
});

it('derives them from SECRET_KEY alone when that is set', async () => {
  const secretKey = 'a'.repeat(32);
  const keys = await loadKeys({ ...settings, secretKey }, db);
  expect(keys).not.toEqual(await loadKeys(settings, db));
  expect(keys.urlSigningKey.toString('hex')).toBe(
    '4559875891a097a4c86e0e4ca3d442fee6d0f8f7cfe5987f181aa9dc6dbb8af3',
  );
});
