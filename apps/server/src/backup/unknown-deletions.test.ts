import { copyFile, writeFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { migrateWithin } from '../db/data-source.ts';
import { DAY } from '../durations.ts';
import { deletionsPath, readDeletions, saveDeletions } from '../features/tombstones/index.ts';
import { newMember } from '../testing/community.ts';
import { startTestServer } from '../testing/test-server.ts';
import { accept, invite, joined } from '../testing/together.ts';
import { restoreCommand } from './restore-command.ts';
import { allRows, backupOf, newSite } from './testing/sites.ts';

// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();
const { dataDir } = server.settings;
const ada = await newMember(server);

it('repeats deletions in an empty database, even if a server has run on that meanwhile', async () => {
  const leaver = await newMember(server);
  const [kept, deleted] = [await ada.post(), await ada.post(), await leaver.post()];
  const guest = await joined(server, ada);
  const { path } = await backupOf(server);
  await guest.beRemoved();
  await server.runJob('save-deletions');
  await accept(guest, await invite(ada)).expect(200);
  await ada.ok('DELETE /api/posts/:id', deleted.id);
  await leaver.ok('DELETE /api/me');

  const site = await newSite();
  const { settings } = site.launch;
  await copyFile(deletionsPath(dataDir), deletionsPath(settings.dataDir));
  await site.open(async (db) => {
    await db.transaction((tx) => migrateWithin(tx.manager));
    await saveDeletions({ db, settings, clock: server.clock });
  });
  await site.restore(path, { yes: false });

  await site.open(async (db) => {
    const restored = await server.another({}, { db });
    const read = (name: string, { userId }: { userId: string }) =>
      restored.call(name, { token: `test-${userId}`, params: { id: ada.journeyId } });
    expect((await read('GET /api/feed', ada)).body.items).toMatchObject([{ id: kept.id }]);
    expect((await restored.call('GET /api/me', leaver)).body.error.code).toBe('account_deleted');
    await read('GET /api/journeys/:id', guest).expect(200);
  });
});

it('asks first where the deletions cannot be known, and changes nothing on a no', async () => {
  const { path } = await backupOf(server);
  const site = await newSite();
  await writeFile(deletionsPath(site.launch.settings.dataDir), '{"cut": {');
  const answering = (answer: boolean) =>
    restoreCommand(path, {}, { ...site.launch, confirm: async () => answer });

  await expect(answering(false)).rejects.toThrow('add --yes');
  expect(site.printed.join()).toMatch(/deleted since then will be back.*deletions\.json/);
  expect(await site.open(allRows)).toEqual({});
  await answering(true);
  expect((await site.open(allRows)).users).toContainEqual(
    expect.objectContaining({ id: ada.userId }),
  );
});

it('keeps deletions in the file for a year', async () => {
  await (await newMember(server)).ok('DELETE /api/me');
  expect((await readDeletions(dataDir)).tombstones).not.toEqual([]);
  server.advance(365 * DAY);
  await server.runJob('purge-expired');
  await server.runJob('save-deletions');
  expect((await readDeletions(dataDir)).tombstones).toEqual([]);
});
