import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { Database } from '../db/database.ts';
import { openData, openMedia } from '../open-context.ts';
import { onPostgres } from '../testing/storage.ts';
import { tempFolder } from '../testing/temp-folder.ts';
import { callerOf, startTestServer } from '../testing/test-server.ts';
import { rowsOf } from './catalog.ts';
import { BACKUP_FORMAT } from './format.ts';
import { newSite, siteOf } from './testing/sites.ts';

const SAMPLES = join(import.meta.dirname, '../../../../samples');
// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();

/** Reads it as its members would. Gives the URL of Ada's photo. */
async function expectWhole(db: Database, parts = {}) {
  const { url } = await server.another({}, { db, ...parts });
  const [ada] = await rowsOf(db, `SELECT id FROM users WHERE email = 'ada@example.com'`);
  const read = async (name: string, id = '') =>
    (await callerOf(url)(name, { token: `test-${ada?.id}`, params: { id } }).expect(200)).body;

  const journey = await read('GET /api/journeys/:id', (await read('GET /api/me')).journeyId);
  const [first, second] = journey.categories[0].subCategories[0].items;
  expect(second).toMatchObject({ done: true, notes: 'Two bags 🧦', home: '' });
  expect(journey).toMatchObject({
    pace: 'weekEach',
    finishDate: null,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    pause: null,
    checkUpsOn: true,
    sittings: [],
    bags: [],
    checkUps: [],
  });
  expect(await read('GET /api/users/:id', ada?.id)).toMatchObject({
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
  return String((await read('GET /api/photos/:id', first.photos[0].id)).url);
}

async function opened({ launch }: ReturnType<typeof siteOf>) {
  const db = await openData(launch);
  onTestFinished(() => db.close());
  return db;
}

describe.each(readdirSync(SAMPLES))('of release %s', (name) => {
  it('the backup restores whole', async () => {
    const site = await newSite();
    await site.restore(join(SAMPLES, name, 'backup.tar.gz'));
    const photo = await fetch(await expectWhole(await opened(site), await openMedia(site.launch)));
    expect([photo.status, photo.headers.get('Content-Type')]).toEqual([200, 'image/jpeg']);
  });

  it.skipIf(onPostgres)('the embedded database opens whole', async () => {
    const dataDir = tempFolder();
    const input = brotliDecompressSync(readFileSync(join(SAMPLES, name, 'database.tar.br')));
    execFileSync('tar', ['-xf', '-', '-C', dataDir], { input });
    await expectWhole(await opened(siteOf({ DATA_DIR: dataDir })));
  });
});

it('has a sample of the present backup format', () => {
  const formats = readdirSync(SAMPLES).map((name) => {
    const archive = join(SAMPLES, name, 'backup.tar.gz');
    return JSON.parse(String(execFileSync('tar', ['-xzOf', archive, 'manifest.json']))).format;
  });
  expect(formats).toContain(BACKUP_FORMAT);
});
