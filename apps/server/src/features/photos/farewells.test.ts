import { randomUUID } from 'node:crypto';
import { isPrivateType } from '@tidy/domain';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { DAY } from '../../durations.ts';
import { newMember } from '../../testing/community.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { addFarewell } from './testing/farewells.ts';
import { newPhotographer } from './testing/photographer.ts';
import { download, outcome } from './testing/uploading.ts';

const server = await startTestServer();

it("gives a farewell one photo, which is its owner's alone", async () => {
  const [robin, sam] = [await newPhotographer(server), await newPhotographer(server)];
  const { id, upload, photo } = await addFarewell(server, robin);
  expect((await robin.view()).farewells).toMatchObject([
    { id, line: 'Thank you, old friend', photo: { id: photo.id, farewellId: id } },
  ]);
  await robin.announce({ ...upload, id: photo.id }).expect(200);
  expect((await robin.announce(upload).expect(409)).body.error.code).toBe('no_room');
  await sam.announce(upload).expect(404);
  await sam.get(photo.id).expect(404);
  await robin.announce({ ...upload, farewellId: robin.item.id }).expect(404);
  await robin.announce({ itemId: id }).expect(404);
});

it('syncs only as private types, which the first release skips', async () => {
  const robin = await newPhotographer(server);
  const { cursor } = (await robin.sync([])).body;
  await addFarewell(server, robin);
  const records: { type: string }[] = (await robin.sync([], cursor)).body.records;
  const types = records.map(({ type }) => type);
  expect(types).toEqual(['farewell', 'farewellPhoto']);
  expect([...types, 'photo'].map(isPrivateType)).toEqual([true, true, false]);
});

it('is refused in a post and as an avatar', async () => {
  const robin = await newMember(server);
  const { token } = robin;
  const { photo } = await addFarewell(server, robin);
  const post = { id: randomUUID(), type: 'progress', text: 'Look', photoIds: [photo.id] };
  const posted = await server.call('POST /api/posts', { token, body: post });
  const worn = await server.call('PATCH /api/me', { token, body: { avatarPhotoId: photo.id } });
  expect([posted.body.error, worn.body.error]).toMatchObject([
    { code: 'not_found', field: 'photoIds' },
    { code: 'not_found', field: 'avatarPhotoId' },
  ]);
});

it('hides the photo of a deleted farewell at once, and erases both after 30 days', async () => {
  const robin = await newPhotographer(server);
  const { id, photo } = await addFarewell(server, robin);
  await robin.setDeleted('farewell', id, true);
  expect(await outcome(fetch(photo.url))).toBe('404 not_found');
  await robin.setDeleted('farewell', id, false);
  expect(await outcome(fetch(photo.url))).toBe('200');

  await robin.setDeleted('farewell', id, true);
  server.advance(30 * DAY);
  await server.runJob('erase-deleted');
  await server.runJob('clean-up-photos');
  expect(await robin.files()).toEqual([]);
  expect(new Set((await robin.sync([])).body.erased)).toEqual(new Set([id, photo.id]));
});

it('is in the export', async () => {
  const robin = await newPhotographer(server);
  const { photo } = await addFarewell(server, robin, '=Goodbye');
  const { url } = (await server.call('POST /api/me/export', { token: robin.token })).body;
  const files = unzipSync(await download(url));
  const path = `photos/farewell/${photo.id}.jpg`;
  expect(Buffer.from(files[path] ?? [])).toEqual(await download(photo.url));
  expect(Buffer.from(files['farewells.csv'] ?? []).toString()).toContain(`"'=Goodbye","${path}"`);
});

it('goes with a purged account', async () => {
  const robin = await newPhotographer(server);
  const { id, photo } = await addFarewell(server, robin);
  const held = async () => [
    ...(await robin.files()),
    ...(await server.rows('SELECT id FROM journey_records WHERE id IN ($1, $2)', id, photo.id)),
    ...(await server.rows('SELECT id FROM photos WHERE id = $1', photo.id)),
  ];
  expect(await held()).toHaveLength(5);
  await server.call('DELETE /api/me', { token: robin.token }).expect(204);
  await server.runJob('purge-accounts');
  expect(await held()).toEqual([]);
});
