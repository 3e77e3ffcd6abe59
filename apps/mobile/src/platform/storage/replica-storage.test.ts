import '@/testing/browser-storage';
import { setDiskFull } from '@/testing/native/sqlite';
import * as sqlite from './replica-storage';

// A real channel would keep the test process alive.
globalThis.BroadcastChannel = class {
  postMessage() {}
};
const indexedDb = require('./replica-storage.web');

const note = (key, text) => ({
  table: 'ownNotes',
  key,
  value: text === null ? null : { editId: 'edit', text },
});

describe.each([
  ['SQLite', sqlite],
  ['IndexedDB', indexedDb],
])('on %s', (_name, { openReplicaStorage, eraseReplicaStorage }) => {
  const load = async (account) => (await openReplicaStorage(account)).load();

  afterEach(() => Promise.all(['ada', 'bo'].map(eraseReplicaStorage)));

  test('any text comes back as it went in', async () => {
    const row = note(`it's "odd"`, `'; DROP TABLE replicas; -- 🧦 \\ \0 \ud83d\n`);
    await (await openReplicaStorage('ada')).commit(0, [row]);
    expect(await load('ada')).toEqual({ revision: 1, rows: [row] });
  });

  test('the last write to a row counts, and null deletes it', async () => {
    const storage = await openReplicaStorage('ada');
    await storage.commit(0, [note('a', 'old'), note('b', 'old')]);
    await storage.commit(1, [note('a', null), note('a', 'new'), note('b', 'new'), note('b', null)]);
    expect(await load('ada')).toEqual({ revision: 2, rows: [note('a', 'new')] });
  });

  test('of two writers from one revision, exactly one gets through', async () => {
    const writers = [await openReplicaStorage('ada'), await openReplicaStorage('ada')];
    const results = await Promise.all(
      writers.map((each, n) => each.commit(0, [note(`${n}`, 'x')])),
    );
    expect(results).toEqual([true, false]);
    expect(await load('ada')).toEqual({ revision: 1, rows: [note('0', 'x')] });
  });

  test('erasing an account spares the others, and a late write brings nothing back', async () => {
    const [ada, bo] = [await openReplicaStorage('ada'), await openReplicaStorage('bo')];
    await ada.commit(0, [note('a', 'Ada’s')]);
    await bo.commit(0, [note('a', 'Bo’s')]);
    await eraseReplicaStorage('ada');

    await expect(ada.commit(0, [note('a', 'late')])).rejects.toBeDefined();
    expect(await load('ada')).toEqual({ revision: 0, rows: [] });
    expect((await load('bo')).rows).toEqual([note('a', 'Bo’s')]);
  });
});

test('a commit that fails on a full disk leaves SQLite as it was, and usable', async () => {
  const storage = await sqlite.openReplicaStorage('cy');
  setDiskFull(true);
  await expect(storage.commit(0, [note('a', 'lost')])).rejects.toThrow('full');
  setDiskFull(false);
  expect(await storage.commit(0, [note('b', 'kept')])).toBe(true);
  expect((await storage.load()).rows).toEqual([note('b', 'kept')]);
});
