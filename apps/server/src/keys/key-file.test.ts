import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { tempFolder } from '../testing/temp-folder.ts';
import { loadKey } from './key-file.ts';

it('gives one key to all who ask for it at once', async () => {
  const folder = tempFolder();
  const keys = await Promise.all(Array.from({ length: 5 }, () => loadKey(folder, 'a')));
  expect(new Set(keys.map((key) => key.toString('hex'))).size).toBe(1);
  expect(readdirSync(join(folder, 'keys'))).toEqual(['a.key']);
  expect(await loadKey(folder, 'b')).not.toEqual(keys[0]);
});

it('refuses a damaged key', async () => {
  const folder = tempFolder();
  await loadKey(folder, 'a');
  writeFileSync(join(folder, 'keys/a.key'), '');
  await expect(loadKey(folder, 'a')).rejects.toThrow('a.key is damaged');
});
