import { randomUUID } from 'node:crypto';
import { S3mini } from 's3mini';
import { expect, it, onTestFinished } from 'vitest';
import { listen } from '../../http/listen.ts';
import { MediaOutage } from './media-store.ts';
import { createS3Media } from './s3-media-store.ts';
import { keepsErasedPhotos } from './s3-old-versions.ts';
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

it('finds that a versioned bucket keeps erased photos, until a rule expires them', async () => {
  const own = { ...settings, endpoint: `${settings.endpoint}-versioned` };
  const bucket = new S3mini(own);
  await bucket.createBucket();
  expect(await keepsErasedPhotos(own)).toBe(false);
  await bucket.setBucketVersioning('Enabled');
  expect(await keepsErasedPhotos(own)).toBe(true);

  const body = `<LifecycleConfiguration><Rule><ID>old</ID><Status>Enabled</Status><Filter></Filter>
    <NoncurrentVersionExpiration><NoncurrentDays>7</NoncurrentDays></NoncurrentVersionExpiration>
    </Rule></LifecycleConfiguration>`;
  const url = await bucket.getPresignedUrl('PUT', '/', 60, { lifecycle: '' });
  expect((await fetch(url, { method: 'PUT', body })).status).toBe(200);
  expect(await keepsErasedPhotos(own)).toBe(false);
});
