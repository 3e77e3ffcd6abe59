import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { RECORD_TYPES, itemsOf } from '@tidy/domain';
import { guessSource, listFrom } from '@tidy/domain/import';
import { gridsOfFile } from '@tidy/table';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openData, openMedia } from '../cli/open-context.ts';
import type { Database } from '../db/database.ts';
import { loadKeys } from '../keys/keys.ts';
import { onPostgres } from '../testing/storage.ts';
import { tempFolder } from '../testing/temp-folder.ts';
import { startTestServer } from '../testing/test-server.ts';
import { rowsOf } from './catalog.ts';
import { BACKUP_FORMAT } from './format.ts';
import { newSite, siteOf } from './testing/sites.ts';

const SAMPLES = join(import.meta.dirname, '../../../../samples');
const FIRST_RELEASE = '0.1.0';
const releases = readdirSync(SAMPLES);
// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();

const fileOf = (release: string, name: string) => readFileSync(join(SAMPLES, release, name));

async function opened({ launch }: ReturnType<typeof siteOf>) {
  const db = await openData(launch);
  onTestFinished(() => db.close());
  return db;
}

async function serving(db: Database, parts: object) {
  const other = await server.another({}, { db, ...parts });
  const [ada] = await rowsOf(db, `SELECT id FROM users WHERE email = 'ada@example.com'`);
  const read = async (name: string, id = '') =>
    (await other.call(name, { token: `test-${ada?.id}`, params: { id } }).expect(200)).body;
  return { ...other, db, read, ada: await read('GET /api/me') };
}

async function restored(release: string) {
  const site = await newSite();
  await site.restore(join(SAMPLES, release, 'backup.tar.gz'));
  return serving(await opened(site), await openMedia(site.launch));
}

async function unpacked(release: string, parts = {}) {
  const dataDir = tempFolder();
  const input = brotliDecompressSync(fileOf(release, 'database.tar.br'));
  execFileSync('tar', ['-xf', '-', '-C', dataDir], { input });
  const site = siteOf({ DATA_DIR: dataDir });
  const db = await opened(site);
  return serving(db, { ...(await loadKeys(site.launch.settings, db)), ...parts });
}

/** What every release's sample holds, read as its members would. Gives Ada's journey. */
async function expectWhole({ db, read, ada }) {
  const journey = await read('GET /api/journeys/:id', ada.journeyId);
  const [first, second] = itemsOf(journey.categories[0]);
  expect(first.photos).toMatchObject([{ phase: 'before' }]);
  expect(second).toMatchObject({ done: true, notes: 'Two bags 🧦', home: '' });
  expect(await read('GET /api/users/:id', ada.id)).toMatchObject({
    postCount: 1,
    followerCount: 1,
  });
  const [post] = (await read('GET /api/feed')).items;
  expect(post).toMatchObject({ text: 'One drawer', commentCount: 1 });
  expect((await read('GET /api/posts/:id/comments', post.id)).items).toMatchObject([
    { text: 'Well done' },
  ]);
  const { upQueries } = await db.manager.dataSource.driver.createSchemaBuilder().log();
  expect(upQueries).toEqual([]);
  return journey;
}

async function expectPhotosServed({ read }, { categories, farewells }) {
  const photos = [...itemsOf(categories[0])[0].photos, ...farewells.map(({ photo }) => photo)];
  for (const { id } of photos) {
    const photo = await fetch((await read('GET /api/photos/:id', id)).url);
    expect([photo.status, photo.headers.get('Content-Type')]).toEqual([200, 'image/jpeg']);
  }
}

describe('of the first release', () => {
  const LATER_FIELDS = {
    pace: 'weekEach',
    finishDate: null,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    pause: null,
    checkUpsOn: true,
    sittings: [],
    bags: [],
    checkUps: [],
  };

  it('the backup restores whole', async () => {
    const site = await restored(FIRST_RELEASE);
    const journey = await expectWhole(site);
    expect(journey).toMatchObject(LATER_FIELDS);
    await expectPhotosServed(site, journey);
  });

  it.skipIf(onPostgres)('the embedded database opens whole', async () => {
    expect(await expectWhole(await unpacked(FIRST_RELEASE))).toMatchObject(LATER_FIELDS);
  });
});

describe.each(releases.filter((name) => name !== FIRST_RELEASE))('of release %s', (release) => {
  const exported = unzipSync(fileOf(release, 'export.zip'));
  const exportedJourney = (path: string) => JSON.parse(strFromU8(exported[path]));

  /** The export says what that release made of the same records. */
  async function expectJourneys({ read }) {
    const { items } = await read('GET /api/journeys');
    expect(items).toMatchObject([
      { name: 'Harbour Road', endedAt: null, guests: [{ displayName: 'Bo', role: 'helper' }] },
      { role: 'helper', owner: { displayName: 'Bo' } },
      { role: 'owner', endedAt: expect.any(String), guests: [{ role: 'watcher' }] },
    ]);
    const [current, , ended] = items;
    for (const [{ id }, folder] of [
      [current, ''],
      [ended, `earlier/${ended.id}/`],
    ]) {
      const then = exportedJourney(`${folder}journey.json`);
      expect(await read('GET /api/journeys/:id', id)).toMatchObject(then);
    }
  }

  it('the backup restores whole', async () => {
    const site = await restored(release);
    await expectJourneys(site);
    await expectPhotosServed(site, await expectWhole(site));
  });

  it.skipIf(onPostgres)('the embedded database opens whole, and its links work', async () => {
    const { madeAt, invitation, calendar } = JSON.parse(String(fileOf(release, 'links.json')));
    const site = await unpacked(release, { clock: () => Date.parse(madeAt) });
    await expectWhole(site);
    await expectJourneys(site);
    const body = { token: invitation.replace(/.*#token=/, '') };
    const preview = await site.call('POST /api/invitations/preview', { body }).expect(200);
    expect(preview.body).toMatchObject({ journeyName: 'Harbour Road', role: 'watcher' });
    const feed = await site.http.get(new URL(calendar).pathname).expect(200);
    expect(feed.text).toContain('SUMMARY:Donate: Coats');
  });

  it("the export's checklist reads back", async () => {
    const today = '2027-03-01';
    const source = guessSource(await gridsOfFile(exported['checklist.csv']), today);
    const { entries, leftOut } = listFrom(source, { today, timeZone: 'UTC' });
    const items = exportedJourney('journey.json').categories.flatMap(itemsOf);
    expect(leftOut).toEqual([]);
    expect(
      entries.map(({ title, notes, home, done }) => [title, notes, home, done !== 'no']),
    ).toEqual(items.map(({ title, notes, home, done }) => [title, notes, home, done]));
  });
});

const inEachBackup = (path: string) =>
  releases.map((name) => {
    const archive = join(SAMPLES, name, 'backup.tar.gz');
    return String(execFileSync('tar', ['-xzOf', archive, path], { maxBuffer: 2 ** 26 }));
  });

it('has a sample of the present backup format', () => {
  const formats = inEachBackup('manifest.json').map((text) => JSON.parse(text).format);
  expect(formats).toContain(BACKUP_FORMAT);
});

it('has a sample of every type of record', () => {
  const stored = inEachBackup('tables/journey_records').join();
  const isSampled = (type: string) => new RegExp(`"type\\W+${type}\\W`).test(stored);
  expect(RECORD_TYPES.filter((type) => !isSampled(type))).toEqual([]);
});
