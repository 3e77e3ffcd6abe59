import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { listen } from '../http/listen.ts';
import { MediaOutage } from './media-store.ts';
import { createS3Media } from './s3-media-store.ts';
import { readS3Settings, type S3Settings } from './s3-settings.ts';
import { itIsAMediaStore } from './testing/media-store-contract.ts';

const settings = readS3Settings(JSON.parse(String(process.env.TEST_S3_SETTINGS))) as S3Settings;

itIsAMediaStore(async () => createS3Media(settings));

it('removes a folder that takes more than one page to list', { timeout: 120_000 }, async () => {
  const store = createS3Media(settings);
  const folder = `u/${randomUUID()}`;
  const keys = Array.from({ length: 1010 }, (_, nth) => `${folder}/items/${1000 + nth}.jpg`);
  for (let from = 0; from < keys.length; from += 50) {
    await Promise.all(keys.slice(from, from + 50).map((key) => store.put(key, Buffer.from(key))));
  }
  await store.removeFolder(folder);
  expect(await store.open(`${folder}/items/1000.jpg`)).toBeNull();
  expect(await store.open(`${folder}/items/2009.jpg`)).toBeNull();
});

it('reports a wrong key as a failure, and never as a missing file', async () => {
  const store = createS3Media({ ...settings, secretAccessKey: 'wrong' });
  await expect(store.put('u/a/1.jpg', Buffer.alloc(1))).rejects.toThrow(MediaOutage);
  await expect(store.open('u/a/1.jpg')).rejects.toThrow(/S3_URL failed: .*403/);
});

it('gives up on a store that does not answer', async () => {
  const silent = await listen('127.0.0.1', 0);
  onTestFinished(() => silent.close());
  const store = createS3Media({ ...settings, endpoint: `${silent.url}/photos` }, 200);
  await expect(store.open('u/a/1.jpg')).rejects.toThrow(MediaOutage);
});
