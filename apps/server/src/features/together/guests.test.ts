import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { DAY } from '../../durations.ts';
import { newMember, postBody } from '../../testing/community.ts';
import { write } from '../../testing/finishing.ts';
import { itemChange } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { accept, invite, joined, journeysOf } from '../../testing/together.ts';
import { addFarewell } from '../photos/testing/farewells.ts';
import { smallJpeg } from '../photos/testing/images.ts';
import { download, filesOf, outcome, photosOf, put } from '../photos/testing/uploading.ts';

const server = await startTestServer();

async function household() {
  const ada = await newMember(server, 'Ada');
  const sam = await joined(server, ada);
  return { ada, sam, samsPhotos: photosOf(server, { ...sam, item: ada.item }) };
}

const refusalOf = async (request: PromiseLike<{ body: { error?: { code: string } } }>) =>
  (await request).body.error?.code;

it('names a helper on their tick, and takes none once they only watch', async () => {
  const { ada, sam } = await household();
  await sam.syncShared([itemChange(server, ada.item.id, { done: true })]).expect(200);
  await sam.beMade('watcher');
  server.advance(1);
  const { body } = await sam.syncShared([itemChange(server, ada.item.id, { done: false })]);
  expect(body.refused).toMatchObject([{ index: 0, code: 'forbidden' }]);
  expect((await ada.clothes())[0]).toMatchObject({ done: true, doneBy: sam.userId });
});

it("gives a helper's photo to the owner, who alone can post it and keeps it for good", async () => {
  const { ada, sam, samsPhotos } = await household();
  const { id } = await samsPhotos.add();
  expect(await sam.refusal('POST /api/posts', '', postBody({ photoIds: [id] }))).toBe(
    '404 not_found',
  );
  expect(await server.rows('SELECT owner_id FROM photos WHERE id = $1', id)).toEqual([
    { owner_id: ada.userId },
  ]);

  await sam.ok('DELETE /api/me');
  expect((await journeysOf(ada))[0]?.guests).toEqual([]);
  await server.runJob('purge-accounts');
  expect(await filesOf(server.settings.dataDir, ada)).toEqual(photosOf(server, ada).keys(id));
  await photosOf(server, ada).announce({ id }).expect(200);
  expect((await ada.post({ photoIds: [id] })).photos).toHaveLength(1);
});

it('lets a helper delete their own photo, which only the owner can bring back, for 30 days', async () => {
  const { ada, sam, samsPhotos } = await household();
  const kim = await joined(server, ada);
  const [sams, adas] = [await samsPhotos.add(), await photosOf(server, ada).add()];
  async function refusals(guest: typeof sam, id: string, deleted: boolean) {
    server.advance(1);
    const change = { type: 'photo', id, at: server.clock(), set: { deleted } };
    return (await guest.syncShared([change])).body.refused.map(({ code }) => code);
  }
  expect(await refusals(sam, adas.id, true)).toEqual(['forbidden']);
  expect(await refusals(kim, sams.id, true)).toEqual(['forbidden']);
  expect(await refusals(sam, sams.id, true)).toEqual([]);
  expect((await fetch(sams.url)).status).toBe(404);
  expect(await refusals(sam, sams.id, false)).toEqual(['forbidden']);

  server.advance(29 * DAY);
  for (const job of ['erase-deleted', 'clean-up-photos']) await server.runJob(job);
  await write(server, ada, 'photo', sams.id, { deleted: false });
  expect((await fetch((await kim.ok('GET /api/photos/:id', sams.id)).url)).status).toBe(200);
});

it('brings no deleted item back with a photo, which is refused until the item is back', async () => {
  const { ada, samsPhotos } = await household();
  const { url } = await samsPhotos.begin();
  await write(server, ada, 'item', ada.item.id, { deleted: true });
  expect(await outcome(put(url, await smallJpeg()))).toBe('410 erased');
  expect(await ada.clothes()).toHaveLength(9);
  await write(server, ada, 'item', ada.item.id, { deleted: false });
  await samsPhotos.add();
  expect((await ada.clothes())[0]?.photos).toHaveLength(1);
});

it('ends sync, photo URLs, uploads and the calendar address with a removal', async () => {
  const { ada, sam, samsPhotos } = await household();
  const photo = await samsPhotos.add();
  const upload = await samsPhotos.begin();
  const calendar = await sam.ok('PUT /api/journeys/:id/calendar', ada.journeyId);
  const urls = [photo.url, photo.thumbnailUrl, calendar.url];
  const statuses = () => Promise.all(urls.map(async (url) => (await fetch(url)).status));
  expect(await statuses()).toEqual([200, 200, 200]);

  await sam.beRemoved();
  expect(await statuses()).toEqual([404, 404, 404]);
  expect(await outcome(put(upload.url, await smallJpeg()))).toBe('410 journey_left');
  expect(await refusalOf(sam.syncShared())).toBe('journey_left');
  expect(await journeysOf(sam)).toHaveLength(1);

  await accept(sam, await invite(ada)).expect(200);
  await sam.syncShared().expect(200);
  expect((await fetch(calendar.url)).status).toBe(404);
});

it('lets a guest leave, but not come back by the same link, and lets no owner leave', async () => {
  const [ada, sam] = [await newMember(server), await newMember(server)];
  const invitation = await invite(ada);
  await accept(sam, invitation).expect(200);
  const leave = ({ token, userId }: typeof ada) =>
    server.call('DELETE /api/journeys/:id/guests/:userId', {
      token,
      params: { id: ada.journeyId, userId },
    });
  await leave(ada).expect(404);
  await leave(sam).expect(204);
  await accept(sam, invitation).expect(400);
});

it("tells guests that a deleted account's journey is gone, and ends its invitations", async () => {
  const { ada, sam } = await household();
  const invitation = await invite(ada);
  await ada.ok('DELETE /api/me');
  expect(await refusalOf(sam.syncShared())).toBe('journey_left');
  expect(await refusalOf(accept(sam, invitation))).toBe('link_expired');
  await server.runJob('purge-accounts');
  expect(await refusalOf(sam.syncShared())).toBe('journey_left');
});

it('keeps the farewell album from a guest, also once it is erased', async () => {
  const { ada, sam, samsPhotos } = await household();
  const { id, photo, upload } = await addFarewell(server, ada, 'Goodbye, blue coat');
  const secrets = new RegExp(`${id}|${photo.id}|blue coat`);
  const pulled = async () => {
    const naming = [id, photo.id].map((each) => itemChange(server, each, {}));
    const body = { cursor: null, changes: naming };
    const other = await server.another();
    const params = { id: ada.journeyId };
    const reply = await other.call('POST /api/journeys/:id/sync', {
      token: sam.token,
      params,
      body,
    });
    expect(reply.body.refused).toMatchObject([{ code: 'not_found' }, { code: 'not_found' }]);
    return JSON.stringify([reply.body.records, reply.body.erased]);
  };

  expect(await pulled()).not.toMatch(secrets);
  expect(JSON.stringify(await sam.ok('GET /api/journeys/:id', ada.journeyId))).not.toMatch(secrets);
  await samsPhotos.get(photo.id).expect(404);
  await samsPhotos.announce(upload).expect(404);
  const files = unzipSync(await download((await sam.ok('POST /api/me/export')).url));
  const exported = Object.entries(files).map(
    ([path, bytes]) => path + Buffer.from(bytes).toString(),
  );
  expect(exported.join()).not.toMatch(secrets);
  expect(exported.join()).not.toContain(ada.item.id);

  await write(server, ada, 'farewell', id, { deleted: true });
  server.advance(30 * DAY);
  await server.runJob('erase-deleted');
  expect((await ada.sync([])).body.erased).toEqual(expect.arrayContaining([id, photo.id]));
  expect(await pulled()).not.toMatch(secrets);
});
