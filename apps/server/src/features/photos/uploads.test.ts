import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { MAX_IMAGE_BYTES } from '@tidy/domain';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../testing/test-server.ts';
import { MAX_UPLOADS_AT_ONCE_PER_OWNER } from './capacity.ts';
import { noise, smallJpeg } from './testing/images.ts';
import { newPhotographer } from './testing/photographer.ts';
import { download, openPut, outcome, photosOf, put } from './testing/uploading.ts';

const server = await startTestServer();
const jpeg = await smallJpeg();
const times = <Result>(count: number, make: (nth: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, nth) => make(nth)));

it("stores a photo under its item's key and adds its entry to the journey", async () => {
  const robin = await newPhotographer(server);
  const takenAt = '2027-02-27T10:00:00+01:00';
  const { id } = await robin.add(jpeg, { phase: 'after', takenAt, journeyId: robin.journeyId });

  expect(await robin.files()).toEqual(robin.keys(id));
  expect(await robin.entries()).toMatchObject([
    { id, phase: 'after', width: 80, height: 60, takenAt: '2027-02-27T09:00:00.000Z' },
  ]);
});

it('shows nothing of a photo before its bytes have arrived', async () => {
  const robin = await newPhotographer(server);
  await robin.get((await robin.begin()).id).expect(404);
  expect(await robin.entries()).toEqual([]);
});

it('takes a repeated upload as done, even into a full slot, and keeps the first picture', async () => {
  const robin = await newPhotographer(server);
  const { id, url } = await robin.add();
  await times(3, () => robin.add());
  const first = await download(url);

  const again = await robin.announce({ id }).expect(200);
  expect(await outcome(put(again.body.url, await smallJpeg(20)))).toBe('204');
  expect(await download(url)).toEqual(first);
  expect(await robin.entries()).toHaveLength(4);
  expect((await robin.announce().expect(409)).body.error).toEqual({
    code: 'no_room',
    message: 'This item already has 4 before photos.',
  });
  await robin.add(jpeg, { phase: 'after' });
});

it('keeps entry and file in agreement when one photo is sent several times at once', async () => {
  const robin = await newPhotographer(server);
  const { id, url } = await robin.begin();
  const replies = await times(6, async (nth) => outcome(put(url, await smallJpeg(20 + nth))));

  expect(new Set(replies)).toEqual(new Set(['204']));
  const { width } = await sharp(await download((await robin.get(id)).body.url)).metadata();
  expect(await robin.entries()).toMatchObject([{ id, width }]);
});

it('keeps exactly four of ten parallel uploads to two servers, and no stray file', async () => {
  const robin = await newPhotographer(server);
  const elsewhere = photosOf(await server.another(), robin);
  const begun = await times(10, (nth) => (nth % 2 ? robin : elsewhere).begin());
  const replies = await Promise.all(begun.map(({ url }) => outcome(put(url, jpeg))));

  expect(replies.toSorted()).toEqual([...Array(4).fill('204'), ...Array(6).fill('409 no_room')]);
  const kept = begun.filter((_, nth) => replies[nth] === '204').map(({ id }) => id);
  expect((await robin.entries()).map(({ id }) => id).toSorted()).toEqual(kept.toSorted());
  expect(await robin.files()).toEqual(robin.keys(...kept));
});

it('brings back the deleted item of a photo that arrives', async () => {
  const robin = await newPhotographer(server);
  await robin.setDeleted('item', robin.item.id, true);
  const { id } = await robin.add();
  expect(await robin.entries()).toMatchObject([{ id }]);
});

it("answers alike for another user's item and for none", async () => {
  const [robin, sam] = [await newPhotographer(server), await newPhotographer(server)];
  const { body } = await sam.announce({ itemId: randomUUID() }).expect(404);
  await sam.announce({ itemId: robin.item.id }).expect(404, body);
  await sam.announce({ itemId: robin.item.id, journeyId: robin.journeyId }).expect(404, body);
  await sam.announce({ journeyId: robin.journeyId }).expect(404, body);
  await sam.announce({ itemId: sam.journeyId }).expect(404);
});

it("gives no URL for the id of another user's photo, stored or awaited", async () => {
  const [robin, sam] = [await newPhotographer(server), await newPhotographer(server)];
  const [stored, awaited] = [await robin.add(), await robin.begin()];
  for (const { id } of [stored, awaited]) await sam.announce({ id }).expect(404);
  expect(await outcome(put(awaited.url, jpeg))).toBe('204');
  expect(await robin.files()).toEqual(robin.keys(stored.id, awaited.id));
});

it("refuses a photo that has one of the journey's other ids", async () => {
  const robin = await newPhotographer(server);
  const { body } = await robin.announce({ id: robin.item.id }).expect(400);
  expect(body.error.field).toBe('id');
});

it('keeps nothing of a bad image, and takes a good one at the same URL', async () => {
  const robin = await newPhotographer(server);
  const { url } = await robin.begin();
  expect(await outcome(put(url, jpeg.subarray(0, -50)))).toBe('400 bad_image');
  expect(await robin.files()).toEqual([]);
  const headers = { 'Content-Type': 'application/json' };
  expect(await outcome(fetch(url, { method: 'PUT', headers, body: jpeg }))).toBe('204');
});

it('refuses more than 25 MB before the body comes, or as soon as it passes that', async () => {
  const robin = await newPhotographer(server);
  const { url } = await robin.begin();
  const refusal = { error: { code: 'too_large', message: 'The image is larger than 25 MB.' } };
  expect(await openPut(url, MAX_IMAGE_BYTES + 1).reply).toEqual(refusal);

  const endless = openPut(url);
  endless.sending.write(Buffer.alloc(MAX_IMAGE_BYTES + 1));
  expect(await endless.reply).toEqual(refusal);
  expect(await robin.files()).toEqual([]);
  expect(await outcome(put(url, Buffer.concat([jpeg], MAX_IMAGE_BYTES)))).toBe('204');
});

it('holds the quota under parallel uploads, and then refuses early', async () => {
  const robin = await newPhotographer(server);
  const tight = photosOf(await server.another({ PHOTO_QUOTA_MB: '1' }), robin);
  const over500kB = await noise(1100, 1100).jpeg().toBuffer();
  const begun = await times(3, () => tight.begin());
  const replies = await Promise.all(begun.map(({ url }) => outcome(put(url, over500kB))));
  expect(replies.toSorted()).toEqual(['204', '409 quota_exceeded', '409 quota_exceeded']);
  expect(await robin.entries()).toHaveLength(1);
  expect(await robin.files()).toHaveLength(2);

  const { id } = await robin.add(over500kB);
  expect((await tight.announce().expect(409)).body.error.code).toBe('quota_exceeded');
  await tight.announce({ id }).expect(200);
});

it('refuses photos once the disk is down to its reserve', async () => {
  const robin = await newPhotographer(server);
  const cramped = photosOf(await server.another({ DISK_RESERVE_MB: '1000000000' }), robin);
  expect(await outcome(put((await cramped.begin()).url, jpeg))).toBe('507 storage_full');
});

it.runIf(existsSync('/dev/full'))('answers a sender whose upload fills the disk', async () => {
  const { url } = await (await newPhotographer(server)).begin();
  const lending = vi
    .spyOn(server.scratch, 'withFile')
    .mockImplementation((work) => work('/dev/full'));
  onTestFinished(() => lending.mockRestore());
  expect(await outcome(put(url, Buffer.concat([jpeg], 5_000_000)))).toBe('507 storage_full');
});

it('keeps nothing when the disk fills between photo and thumbnail, and finishes later', async () => {
  const robin = await newPhotographer(server);
  const { id, url } = await robin.begin();
  const noSpace = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  const writing = vi.spyOn(server.media, 'put').mockRejectedValueOnce(noSpace);
  onTestFinished(() => writing.mockRestore());

  expect(await outcome(put(url, jpeg))).toBe('507 storage_full');
  expect([await robin.files(), await robin.entries()]).toEqual([[], []]);
  expect(await outcome(put(url, jpeg))).toBe('204');
  expect(await robin.files()).toEqual(robin.keys(id));
});

it('leaves no half file of an upload that is cut off, and finishes later', async () => {
  const robin = await newPhotographer(server);
  const { id, url } = await robin.begin();
  const { sending } = openPut(url, jpeg.length);
  sending.write(jpeg.subarray(0, 300));
  await expect.poll(robin.files).toHaveLength(1);
  sending.destroy();
  await expect.poll(robin.files).toEqual([]);

  expect(await outcome(put(url, jpeg))).toBe('204');
  expect(await robin.files()).toEqual(robin.keys(id));
});

it("turns away one user's flood of uploads, and no one else's", async () => {
  const [robin, sam] = [await newPhotographer(server), await newPhotographer(server)];
  const { url } = await robin.begin();
  const patiently = { timeout: 20_000 };
  const stalled = Array.from({ length: MAX_UPLOADS_AT_ONCE_PER_OWNER }, () => openPut(url, 1000));
  await expect.poll(robin.files, patiently).toHaveLength(stalled.length);

  expect(await outcome(put(url, jpeg))).toBe('503 unavailable');
  await sam.add();
  for (const { sending } of stalled) sending.destroy();
  await expect.poll(robin.files, patiently).toEqual([]);
  expect(await outcome(put(url, jpeg))).toBe('204');
});
