import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import type { MediaStore } from '../media-store.ts';

const newKey = () => `u/${randomUUID()}/items/${randomUUID()}/${randomUUID()}.jpg`;

async function read(store: MediaStore, key: string) {
  const file = await store.open(key);
  if (!file) return null;
  const content = await buffer(file.stream);
  expect(file.bytes).toBe(content.length);
  return content;
}

/** What every adapter must do. */
export function itIsAMediaStore(openStore: () => Promise<MediaStore>) {
  it('gives back the bytes that were last put under a key', async () => {
    const [store, key] = [await openStore(), newKey()];
    const everyByte = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
    await store.put(key, Buffer.alloc(1000));
    await store.put(key, everyByte);
    expect(await read(store, key)).toEqual(everyByte);
    expect(await read(store, newKey())).toBeNull();
  });

  it('removes only the file that is named, and takes a second removal as done', async () => {
    const [store, key] = [await openStore(), newKey()];
    const neighbour = key.replace('.jpg', '.thumb.jpg');
    for (const each of [key, neighbour]) await store.put(each, Buffer.from(each));
    await store.remove(key);
    await store.remove(key);
    expect(await read(store, key)).toBeNull();
    expect(String(await read(store, neighbour))).toBe(neighbour);
  });

  it("removes one owner's folder, and takes nothing wider for a folder", async () => {
    const store = await openStore();
    for (const key of ['u/a/items/1.jpg', 'u/ab/items/1.jpg'])
      await store.put(key, Buffer.from(key));
    await store.removeFolder('u/a');
    await store.removeFolder('u/a');
    for (const folder of ['', 'u', 'u/', 'u/..']) {
      await expect(store.removeFolder(folder)).rejects.toThrow('not a folder');
    }
    expect(await read(store, 'u/a/items/1.jpg')).toBeNull();
    expect(await read(store, 'u/ab/items/1.jpg')).not.toBeNull();
  });

  it('never shows a reader part of a file, or a mix of two', async () => {
    const [store, key] = [await openStore(), newKey()];
    const versions = [1, 2, 3, 4].map((nth) => Buffer.alloc(2_000_000, nth));
    let writing = true;
    const writes = Promise.all(versions.map((version) => store.put(key, version)));
    const done = writes.finally(() => (writing = false));
    const seen = [];
    do seen.push(await read(store, key));
    while (writing);
    await done;
    seen.push(await read(store, key));

    expect(seen.at(-1)).not.toBeNull();
    const torn = seen.filter((file) => file && !versions.some((version) => version.equals(file)));
    expect(torn).toHaveLength(0);
  });

  it.each(['../keys/a.key', 'u/../../a.jpg', '/u/a.jpg', 'u\\..\\a.jpg', '.scratch/a.jpg', ''])(
    'refuses the key %j',
    async (key) => {
      const store = await openStore();
      await expect(store.put(key, Buffer.alloc(1))).rejects.toThrow('not a key');
      await expect(store.open(key)).rejects.toThrow('not a key');
      await expect(store.remove(key)).rejects.toThrow('not a key');
    },
  );
}
