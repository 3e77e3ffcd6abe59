import { randomUUID } from 'node:crypto';
import { ApiError, UnreachableError } from '@tidy/api';
import { addItem, deleteItem, deletePhoto, findItem, itemsOf } from '@tidy/domain';
import { openReplica } from '@tidy/sync/device';
import { memoryServer, memoryStorage } from '@tidy/sync/testing';
import { itemPhotos } from './item-photos';
import { openPhotoQueue } from './queue';
import { GRACE_MS, sweepFiles } from './sweep';
import { markOrphans, OFFLINE_PAUSE_MS, runUploads } from './uploader';

const MINUTE = 60_000;

/** A device with the real replica and queue, against the real protocol in memory. */
async function setUp() {
  const world = {
    time: Date.parse('2027-03-01T09:00:00Z'),
    online: true,
    refusal: null,
    attempts: 0,
  };
  const now = () => world.time;
  const server = memoryServer({ now });
  const reach = () => {
    if (!world.online) throw new UnreachableError('Offline.');
  };
  const texts = new Map();
  const store = {
    get: (key) => texts.get(key) ?? null,
    set: (key, text) => texts.set(key, text),
    remove: (key) => texts.delete(key),
    keys: () => [...texts.keys()],
  };
  const send = async (request) => {
    reach();
    return server.sync(request);
  };
  const replica = await openReplica({ storage: memoryStorage(), send, now, newId: randomUUID });
  await replica.sync();
  const journey = () => replica.snapshot().journey;
  const [{ id: itemId }] = itemsOf(journey().categories[0]);
  const queue = openPhotoQueue(store);

  async function upload(photo) {
    reach();
    world.attempts += 1;
    if (world.refusal) throw new ApiError(world.refusal, 'Refused.');
    await world.meanwhile?.();
    const objection = server.addPhoto(photo.id, photo.itemId, photo.phase);
    if (objection) throw new ApiError(objection.code, objection.message);
  }

  function add(to = itemId, tab = queue) {
    const id = randomUUID();
    const takenAt = new Date((world.time += 1)).toISOString();
    tab.put({ id, itemId: to, phase: 'before', width: 4, height: 3, takenAt, failures: 0 });
    return id;
  }

  const addElsewhere = (count) =>
    Array.from({ length: count }, () => {
      const id = randomUUID();
      server.addPhoto(id, itemId);
      return id;
    });

  async function addCustomItem() {
    const id = randomUUID();
    await replica.edit(addItem(journey().categories[0].subCategories[0], id, 'Scarves'));
    return id;
  }

  return {
    world,
    server,
    replica,
    store,
    queue,
    journey,
    add,
    addElsewhere,
    addCustomItem,
    run: (tab = queue) =>
      runUploads({
        queue: tab,
        journey,
        sync: replica.sync,
        edit: replica.edit,
        send: upload,
        now,
      }),
    states: (tab = queue) =>
      itemPhotos(findItem(journey(), itemId).item, tab.state.getState()).map(({ state }) => state),
    stored: (id = itemId) => findItem(server.journey(), id)?.item.photos.map((photo) => photo.id),
  };
}

test('being offline is no attempt, and the photo goes on reconnecting', async () => {
  const { world, add, run, states, stored, queue } = await setUp();
  const id = add();
  world.online = false;
  expect(await run()).toBe(world.time + OFFLINE_PAUSE_MS);
  expect(states()).toEqual(['pending']);

  world.online = true;
  expect(await run()).toBeNull();
  expect(stored()).toEqual([id]);
  expect(queue.state.getState()).toEqual([]);
});

test('a photo is shown exactly once at every step from queue to entry', async () => {
  const { add, run, states, queue, replica } = await setUp();
  add();
  const counts = new Set();
  queue.state.subscribe(() => counts.add(states().length));
  replica.subscribe(() => counts.add(states().length));
  await run();
  expect([...counts]).toEqual([1]);
  expect(states()).toEqual(['uploaded']);
});

test('a refusal is retried after 1, 4 and 16 minutes, across restarts, and then waits', async () => {
  const { world, add, run, states, store } = await setUp();
  add();
  world.refusal = 'storage_full';
  for (const minutes of [1, 4, 16]) {
    const due = world.time + minutes * MINUTE;
    expect(await run(openPhotoQueue(store))).toBe(due);
    world.time = due - 1;
    expect(await run(openPhotoQueue(store))).toBe(due);
    world.time = due;
  }
  expect(await run(openPhotoQueue(store))).toBeNull();
  expect(world.attempts).toBe(4);
  expect(states(openPhotoQueue(store))).toEqual(['failed']);
});

test('two tabs keep each other’s photos, and failing together counts once', async () => {
  const { world, add, run, store, queue } = await setUp();
  const other = openPhotoQueue(store);
  add();
  add(undefined, other);
  queue.reload();
  world.refusal = 'internal';
  await Promise.all([run(), run(other)]);
  expect(openPhotoQueue(store).state.getState()).toMatchObject([{ failures: 1 }, { failures: 1 }]);
});

test('an upload waits for its new item to sync', async () => {
  const { world, add, run, stored, addCustomItem } = await setUp();
  const itemId = await addCustomItem();
  const id = add(itemId);
  await run();
  expect(stored(itemId)).toEqual([id]);
  expect(world.attempts).toBe(1);
});

test('photos past four become extras, and the chosen one takes a place that is freed', async () => {
  const { world, add, addElsewhere, run, states, stored, queue, replica } = await setUp();
  const [first, second, third] = [add(), add(), add()];
  const [replaced] = addElsewhere(3);
  expect(await run()).toBeNull();
  expect(stored()).toContain(first);
  expect(states().filter((state) => state === 'extra')).toHaveLength(2);

  queue.update(third, () => ({ chosenAt: world.time }));
  await replica.edit(deletePhoto({ id: replaced }));
  await run();
  expect(stored()).toContain(third);
  expect(queue.state.getState()).toMatchObject([{ id: second, failures: 0 }]);
});

test('losing the last place in mid-upload makes an extra, not a failure', async () => {
  const { world, add, addElsewhere, run, queue, states } = await setUp();
  add();
  world.meanwhile = () => addElsewhere(4);
  expect(await run()).toBeNull();
  expect(states()).toContain('extra');
  expect(queue.state.getState()).toMatchObject([{ failures: 0 }]);
});

test('a photo deleted while it uploads is deleted on the server too', async () => {
  const { world, add, run, queue, states, stored, replica } = await setUp();
  const id = add();
  world.meanwhile = () => queue.update(id, () => ({ deletedAt: world.time }));
  await run();
  await replica.sync();
  expect(states()).toEqual([]);
  await run();
  await replica.sync();
  expect(stored()).toEqual([]);
});

test('a fourth photo that is swapped while it uploads leaves its place to the next', async () => {
  const { world, add, addElsewhere, run, queue, stored } = await setUp();
  const others = addElsewhere(3);
  const blurred = add();
  let sharp;
  world.meanwhile = () => {
    world.meanwhile = null;
    queue.update(blurred, () => ({ deletedAt: world.time }));
    sharp = add();
  };
  expect(await run()).toBeNull();
  expect(new Set(stored())).toEqual(new Set([...others, sharp]));
});

test('a photo brings back an item that was deleted elsewhere', async () => {
  const { world, server, replica, add, run, stored, addCustomItem } = await setUp();
  const itemId = await addCustomItem();
  await replica.sync();
  const id = add(itemId);
  server.edit(deleteItem({ id: itemId }));
  world.time += MINUTE;
  await run();
  expect(stored(itemId)).toEqual([id]);
});

test('a photo whose item was deleted here is kept and revives nothing, until Undo', async () => {
  const { replica, queue, journey, add, run, stored, addCustomItem } = await setUp();
  const itemId = await addCustomItem();
  const id = add(itemId);
  async function edit(edits) {
    const before = journey();
    const undo = await replica.edit(edits);
    markOrphans(queue, before, journey(), true, 0);
    await run();
    await replica.sync();
    return undo;
  }
  const undo = await edit(deleteItem({ id: itemId }));
  expect(stored(itemId)).toBeUndefined();
  expect(queue.state.getState()).toMatchObject([{ id, orphaned: true }]);

  await edit(undo);
  expect(stored(itemId)).toEqual([id]);
});

test('a deleted photo’s file stays until a day after it was erased', async () => {
  const { world, server, replica, queue, store, add, addElsewhere } = await setUp();
  const [queued, uploaded, deleted] = [add(), ...addElsewhere(2)];
  await replica.sync();
  await replica.edit(deletePhoto({ id: deleted }));
  const names = new Set([queued, uploaded, deleted].map((id) => `${id}.full.jpg`));
  const files = { names: async () => [...names], remove: async (name) => names.delete(name) };
  const sweepAfter = (ms) =>
    sweepFiles({ files, queue, store }, replica.records(), world.time + ms);

  await sweepAfter(-2 * GRACE_MS);
  await sweepAfter(0);
  expect(names.size).toBe(3);

  await replica.sync();
  server.erase(deleted);
  await replica.sync();
  await sweepAfter(0);
  await sweepAfter(GRACE_MS - 1);
  expect(names.size).toBe(3);
  await sweepAfter(GRACE_MS);
  expect([...names]).toEqual([`${queued}.full.jpg`, `${uploaded}.full.jpg`]);
});
