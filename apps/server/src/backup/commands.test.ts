import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { migrateWithin } from '../db/data-source.ts';
import { migrations } from '../db/migrations/index.ts';
import { newPhotographer } from '../features/photos/testing/photographer.ts';
import { download, filesOf } from '../features/photos/testing/uploading.ts';
import { newMember } from '../testing/community.ts';
import { itemChange } from '../testing/people.ts';
import { spawnServer } from '../testing/server-process.ts';
import { onPostgres } from '../testing/storage.ts';
import { startTestServer } from '../testing/test-server.ts';
import { packEntries, unpackEntries, type Entry } from './archive.ts';
import { allRows, backupOf, newArchivePath, newSite } from './testing/sites.ts';

// A restore rebuilds every table, which takes a while on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer();
// The commands go by the real clock, and move any reminder that lies behind it.
server.advance(Math.max(0, Date.now() - server.clock()));
const ada = await newPhotographer(server);
const photo = await ada.add();
await ada.sync([itemChange(server, ada.item.id, { done: true, notes: `'); 🧦 "\\n" \n` })]);
const bo = await newMember(server);
await bo.comment((await bo.post()).id);
await server.rows(`
  INSERT INTO quotes (id, text, source_book, active, fingerprint)
  SELECT gen_random_uuid(), repeat('Keep it. ', 100), 'A book', true, n FROM generate_series(1, 900) n`);

async function rewritten(bytes: Buffer, change: (entries: Entry[]) => Entry[]) {
  const entries = await Array.fromAsync(unpackEntries(Readable.from([bytes])));
  return buffer(packEntries(Readable.from(change(entries))));
}

const withManifest = (fields: object) => (bytes: Buffer) =>
  rewritten(bytes, (entries) =>
    entries.map(({ name, content }) => ({
      name,
      content:
        name === 'manifest.json'
          ? Buffer.from(JSON.stringify({ ...JSON.parse(String(content)), ...fields }))
          : content,
    })),
  );

describe('a backup of a running server', () => {
  it('is one private file, made with its progress shown, and never replaces another', async () => {
    const { path, printed, backup } = await backupOf(server);
    expect(await readdir(dirname(path))).toEqual(['tidy.tar.gz']);
    expect((await stat(path)).mode & 0o777).toBe(0o600);
    expect(printed).toContain('Backing up: 100%');
    expect(printed.at(-1)).toContain('the database and 2 image files');
    await expect(backup(path)).rejects.toThrow('exists already');
    await expect(backup(join(dirname(path), 'old/tidy.tar.gz'))).rejects.toThrow(
      'There is no folder',
    );
  });

  const directions = onPostgres
    ? [{ kinds: ['postgres'] }, { kinds: ['embedded', 'postgres'] }]
    : [{ kinds: ['embedded'] }];

  it.for(directions)(
    'arrives whole by way of $kinds',
    async ({ kinds }) => {
      let { path } = await backupOf(server);
      const original = await allRows(server.db);
      for (const kind of kinds) {
        const site = await newSite(kind);
        await site.restore(path);
        const restored = await site.open(allRows);

        const emptied = { sessions: [], sign_ins: [], rate_limits: [] };
        expect(restored).toEqual({ ...original, ...emptied, sync_epoch: restored.sync_epoch });
        expect(restored.sync_epoch).not.toEqual(original.sync_epoch);
        expect(await filesOf(site.env.DATA_DIR ?? '', ada)).toEqual(ada.keys(photo.id));
        const file = join(site.env.DATA_DIR ?? '', 'media', ada.keys(photo.id)[0] ?? '');
        expect(await readFile(file)).toEqual(await download(photo.url));
        const next = await site.open((db) =>
          db.query({ text: `SELECT nextval('quotes_position_seq')::int` }),
        );
        expect(next.rows).toEqual([{ nextval: 901 }]);
        path = await site.backup();
      }
    },
    90_000,
  );
});

it('refuses by name an archive that it cannot restore, and changes nothing', async () => {
  const good = await readFile((await backupOf(server)).path);
  const site = await newSite();
  const flipped = Buffer.from(good);
  flipped[good.length - 6] = ~(good.at(-6) ?? 0);
  const cases = [
    [Buffer.alloc(0), 'is not a backup'],
    [Buffer.from('A shopping list'), 'is not a backup'],
    [gzipSync('x'.repeat(5000)), 'is not a backup'],
    [await withManifest({ product: 'another' })(good), 'is not a backup'],
    [await withManifest({ format: 99 })(good), 'was made by a newer release'],
    [await withManifest({ migrations: ['Future'] })(good), 'was made by a newer release'],
    [good.subarray(0, good.length / 2), 'is cut short or damaged'],
    [good.subarray(0, -1), 'is cut short or damaged'],
    [flipped, 'is cut short or damaged'],
    [await rewritten(good, (entries) => entries.slice(0, -1)), 'is cut short or damaged'],
    [
      await rewritten(good, (all) => all.with(-1, { name: 'media/../x.jpg', content: good })),
      'is cut short or damaged',
    ],
  ] as const;

  for (const [bytes, refusal] of cases) {
    const path = newArchivePath();
    await writeFile(path, bytes);
    await expect(site.restore(path, { replace: true })).rejects.toThrow(`${path} ${refusal}`);
  }
  await expect(site.restore(newArchivePath())).rejects.toThrow('Cannot read the backup');
  expect(await site.open(allRows)).toEqual({});
  await expect(site.backup()).rejects.toThrow('holds no data to back up');
});

it('replaces data only when asked, and never under a running server', async () => {
  const { path, restore } = await backupOf(server);
  await expect(restore(path, { replace: true })).rejects.toThrow(/Stop (it|every server)/);

  const site = await newSite();
  await site.restore(path);
  await expect(site.restore(path)).rejects.toThrow('Add --replace');
  await site.restore(path, { replace: true });
  expect(site.printed.some((line) => line.includes('before-restore-'))).toBe(!onPostgres);
});

it('restores the backup of an older schema at its migration, and then migrates', async () => {
  const old = await newSite();
  await old.open(async (db) => {
    const first = migrations.slice(0, 1).map(({ name }) => name);
    await db.transaction((tx) => migrateWithin(tx.manager, first));
    await db.query({
      text: `
        INSERT INTO users VALUES (gen_random_uuid(), 'old@example.com', 'Old', NULL, NULL, false, 'UTC', 9, '{}', false, now());
        INSERT INTO journeys SELECT gen_random_uuid(), id, 0, now() FROM users`,
    });
  });
  const site = await newSite();
  await site.restore(await old.backup());
  expect((await site.open(allRows)).users).toMatchObject([
    { email: 'old@example.com', onboarded: true, notify_prefs: { weeklyMail: false } },
  ]);
});

it('works from the command line, beside the shipped server', async () => {
  const { env } = await newSite();
  const path = newArchivePath();
  const running = spawnServer(env);
  await running.ready();
  expect(await spawnServer(env, ['backup', path]).ended).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('and 10 image files'),
  });
  await running.stop('SIGKILL');
  expect(await spawnServer(env, ['restore', path]).ended).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('Restored the backup of'),
  });
});
