import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../durations.ts';
import { itemChange } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { newPhotographer } from './testing/photographer.ts';

const server = await startTestServer();

async function runJobsAfter(time: number) {
  server.advance(time);
  await server.runJob('erase-deleted');
  await server.runJob('clean-up-photos');
}

it('keeps the files of a deleted photo for 30 days, and no longer', async () => {
  const robin = await newPhotographer(server);
  const [kept, deleted] = [await robin.add(), await robin.add()];
  await robin.setDeleted('photo', deleted.id, true);

  await runJobsAfter(29 * DAY);
  expect(await robin.files()).toEqual(robin.keys(kept.id, deleted.id));
  await runJobsAfter(DAY);
  expect(await robin.files()).toEqual(robin.keys(kept.id));
  expect((await robin.announce({ id: deleted.id }).expect(410)).body.error.code).toBe('erased');
});

it('removes the photos of an erased item, and takes no more for it', async () => {
  const robin = await newPhotographer(server);
  await robin.add();
  await robin.setDeleted('item', robin.item.id, true);
  await runJobsAfter(30 * DAY);

  expect(await robin.files()).toEqual([]);
  expect(await server.rows('SELECT FROM photos WHERE owner_id = $1', robin.userId)).toEqual([]);
  expect((await robin.announce().expect(410)).body.error.code).toBe('erased');
});

it("keeps a photo when another user's record with the same id is erased", async () => {
  const [robin, sam] = [await newPhotographer(server), await newPhotographer(server)];
  const { id } = await robin.add();
  await sam.sync([
    itemChange(server, id, { subCategoryId: sam.item.subCategoryId, title: 'Twin' }),
  ]);
  await sam.setDeleted('item', id, true);
  await runJobsAfter(30 * DAY);

  expect((await sam.sync([])).body.erased).toEqual([id]);
  expect(await robin.files()).toEqual(robin.keys(id));
});

it('clears an upload a day after it was last asked for, with any files it got', async () => {
  const robin = await newPhotographer(server);
  const [abandoned, retried] = [await robin.begin(), await robin.begin()];
  for (const key of robin.keys(abandoned.id)) await server.media.put(key, Buffer.alloc(1));
  server.advance(HOUR);
  await robin.announce({ id: retried.id }).expect(200);
  await runJobsAfter(DAY - HOUR);

  expect(await robin.files()).toEqual([]);
  const left = await server.rows('SELECT id FROM photos WHERE owner_id = $1', robin.userId);
  expect(left).toEqual([{ id: retried.id }]);
});

it('clears unfinished files that nothing has written to for an hour', async () => {
  const robin = await newPhotographer(server);
  for (const [name, age] of Object.entries({ left: 61 * MINUTE, growing: 59 * MINUTE })) {
    const path = join(server.settings.dataDir, 'media/.scratch', name);
    const written = new Date(server.clock() - age);
    await writeFile(path, 'half');
    await utimes(path, written, written);
  }
  await runJobsAfter(0);
  expect(await robin.files()).toEqual(['.scratch/growing']);
});
