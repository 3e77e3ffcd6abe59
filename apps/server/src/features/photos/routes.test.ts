import { expect, it } from 'vitest';
import { MINUTE, SECOND } from '../../durations.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { quarterColours, quarters, smallJpeg, UPRIGHT } from './testing/images.ts';
import { newPhotographer } from './testing/photographer.ts';
import { download, outcome, photosOf, put } from './testing/uploading.ts';

const server = await startTestServer();

it('serves a photo and its smaller thumbnail, never to be cached', async () => {
  const robin = await newPhotographer(server);
  const photo = await robin.add(await quarters(UPRIGHT, 1200, 900).png().toBuffer());
  expect(photo).toMatchObject({ width: 1200, height: 900 });

  const [full, small] = [await download(photo.url), await download(photo.thumbnailUrl)];
  expect([await quarterColours(full), await quarterColours(small)]).toEqual([UPRIGHT, UPRIGHT]);
  expect(small.length).toBeLessThan(full.length);
  expect(Object.fromEntries((await fetch(photo.url, { method: 'HEAD' })).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'content-length': String(full.length),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

it('gives the same URL for ten minutes, which then lasts ten more', async () => {
  const robin = await newPhotographer(server);
  const { id, url } = await robin.add();
  const upload = await robin.begin();
  server.advance(10 * MINUTE - SECOND);
  expect((await robin.get(id)).body.url).toBe(url);
  server.advance(10 * MINUTE);
  expect(await outcome(fetch(url))).toBe('200');

  server.advance(2 * SECOND);
  expect(await outcome(fetch(url))).toBe('403 bad_signature');
  expect((await (await put(upload.url, await smallJpeg())).json()).error).toEqual({
    code: 'bad_signature',
    message: 'That URL has expired. Ask for a new one.',
  });
  expect(await outcome(fetch((await robin.get(id)).body.url))).toBe('200');
});

it('refuses a URL whose method, key, expiry or signature was changed', async () => {
  const robin = await newPhotographer(server);
  const [{ id, url, uploadUrl }, other] = [await robin.add(), await robin.add()];
  const replies = await Promise.all([
    fetch(uploadUrl),
    put(url, Buffer.alloc(1)),
    fetch(url.replace(id, other.id)),
    fetch(url.replace(/key=[^&]+/, 'key=../keys/url-signing.key')),
    fetch(url.replace('expires=', 'expires=9')),
    fetch(url.slice(0, -1)),
    fetch(`${url.slice(0, -1)}é`),
    fetch(`${url}&key=other`),
  ]);
  for (const reply of replies) expect(await outcome(reply)).toBe('403 bad_signature');
});

it.each(['photo', 'item', 'subCategory'] as const)(
  'stops serving at once when the %s is deleted, until Undo',
  async (type) => {
    const robin = await newPhotographer(server);
    const { id, url, thumbnailUrl } = await robin.add();
    const target = { photo: id, item: robin.item.id, subCategory: robin.item.subCategoryId }[type];
    const statuses = async () =>
      (await Promise.all([robin.get(id), fetch(url), fetch(thumbnailUrl)])).map((r) => r.status);

    await robin.setDeleted(type, target, true);
    expect(await statuses()).toEqual([404, 404, 404]);
    await robin.setDeleted(type, target, false);
    expect(await statuses()).toEqual([200, 200, 200]);
  },
);

it('builds URLs on the address that the caller used, also where PUBLIC_URL is set', async () => {
  const robin = await newPhotographer(server);
  const { id, url } = await robin.add();
  expect(new URL(url).origin).toBe(server.url);
  const hosted = await server.another({ PUBLIC_URL: 'https://tidy.test' });
  const { body } = await photosOf(hosted, robin).get(id);
  expect(new URL(body.url).origin).toBe(hosted.url);
});

it('lets pages of DEV_ORIGIN send and show photos', async () => {
  const Origin = 'http://localhost:8081';
  const dev = await server.another({ DEV_ORIGIN: Origin });
  const { url, uploadUrl } = await photosOf(dev, await newPhotographer(server)).add();
  const preflight = await fetch(uploadUrl, {
    method: 'OPTIONS',
    headers: { Origin, 'Access-Control-Request-Method': 'PUT' },
  });
  expect(preflight.headers.get('Access-Control-Allow-Methods')).toContain('PUT');
  expect(Object.fromEntries((await fetch(url, { headers: { Origin } })).headers)).toMatchObject({
    'access-control-allow-origin': Origin,
    'cross-origin-resource-policy': 'cross-origin',
  });
});

it('keeps signed URLs out of the log', async () => {
  const { url, uploadUrl } = await (await newPhotographer(server)).add();
  await download(url);
  await download(uploadUrl);
  const log = server.logLines.join('');
  expect(log).toContain('"route":"GET /api/media","status":403');
  for (const signed of [url, uploadUrl]) {
    expect(log).not.toContain(new URL(signed).searchParams.get('signature'));
  }
});
