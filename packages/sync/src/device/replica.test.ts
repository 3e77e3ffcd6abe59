import * as domain from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import {
  categoryOf,
  clothes,
  HOUR,
  household,
  itemOf,
  lostTexts,
  MINUTE,
  noon,
  titles,
  twoDevices,
  wardrobe,
} from '../testing/household.ts';
import { memoryStorage } from '../testing/index.ts';

const offline = () => Promise.reject(new Error('No connection'));

describe('offline', () => {
  it('keeps two ticks and one new item across a restart and a lost reply', async () => {
    const { phone, server, items } = await twoDevices();
    await phone.edit([...domain.tickItem(items[0], noon), ...domain.tickItem(items[1], noon)]);
    await phone.edit(domain.addItem(wardrobe(phone.journey()), phone.newId(), 'Scarves'));
    phone.link.send = (request) => phone.direct(request).then(offline);
    await expect(phone.sync()).rejects.toThrow('No connection');

    await phone.restart();
    expect(phone.replica().snapshot().waiting).toBe(3);
    phone.link.send = phone.direct;
    await phone.sync();

    expect(phone.replica().snapshot().waiting).toBe(0);
    expect(categoryOf(server.journey(), 'clothing')).toMatchObject({ doneCount: 2, itemCount: 11 });
    expect(phone.journey()).toEqual(server.journey());
  });

  it('unlocks the next category at once, and counts the tick as one change', async () => {
    const { phone, server, items, time } = await twoDevices();
    await phone.edit(items.slice(1).flatMap((item) => domain.tickItem(item, noon)));
    await phone.sync();
    const completedAt = new Date(time.now).toISOString();
    await phone.edit(domain.tickItem(items[0], noon));

    expect(categoryOf(phone.journey(), 'books').status).toBe('active');
    expect(phone.replica().snapshot().waiting).toBe(1);
    time.now += 48 * HOUR;
    await phone.sync();
    expect(categoryOf(server.journey(), 'clothing').completedAt).toBe(completedAt);
  });

  it('takes an edit back when the disk refuses it', async () => {
    const disk = memoryStorage();
    const storage = { ...disk };
    const phone = await household().addDevice(0, storage);
    storage.commit = () => Promise.reject(new Error('Disk full'));

    await expect(phone.edit(domain.tickItem(clothes(phone.journey())[0], noon))).rejects.toThrow(
      'Disk full',
    );
    expect(clothes(phone.journey())[0].done).toBe(false);
    expect(phone.replica().snapshot().waiting).toBe(0);
  });

  it('sends a run of typing as one change', async () => {
    const { phone, items } = await twoDevices();
    for (const text of ['T', 'Tw', 'Two']) await phone.edit(domain.writeNotes(items[0], text));
    const sent = [];
    phone.link.send = (request) => (sent.push(...request.changes), phone.direct(request));
    await phone.sync();
    expect(sent.map(({ set }) => set.notes)).toEqual(['Two']);
  });

  it('gives the edits that undo a tick, an addition and a deletion', async () => {
    const { phone, items } = await twoDevices();
    const before = titles(phone);
    await phone.edit(await phone.edit(domain.markNoneOwned(items[0], noon)));
    await phone.edit(
      await phone.edit(domain.addItem(wardrobe(phone.journey()), phone.newId(), 'Hats')),
    );
    await phone.edit(await phone.edit(domain.deleteItem(items[1])));

    expect(titles(phone)).toEqual(before);
    expect(itemOf(phone.journey(), items[0].id)).toMatchObject({ done: false, noneOwned: false });
  });
});

describe('a refused change', () => {
  it('keeps its text and blocks no other', async () => {
    const { phone, tablet, server, items } = await twoDevices();
    await tablet.edit(domain.deleteItem(items[0]));
    await tablet.sync();
    server.erase(items[0].id);
    await phone.edit([
      ...domain.writeNotes(items[0], 'Keep the blue one'),
      ...domain.tickItem(items[1], noon),
    ]);
    await phone.sync();

    expect(phone.replica().snapshot()).toMatchObject({
      waiting: 0,
      failedChanges: [{ reason: 'erased', text: 'Keep the blue one' }],
    });
    expect(phone.journey()).toEqual(server.journey());
    expect(itemOf(server.journey(), items[1].id).done).toBe(true);

    await phone.replica().dismissFailedChange(phone.replica().snapshot().failedChanges[0].id);
    expect(lostTexts(phone)).toEqual([]);
  });
});

describe('two tabs on one store', () => {
  it("lose neither's edits", async () => {
    const { phone, addDevice, server, items } = await twoDevices();
    const otherTab = await addDevice(0, phone.storage);
    await Promise.all([
      phone.edit(domain.tickItem(items[0], noon)),
      otherTab.edit(domain.tickItem(items[1], noon)),
    ]);
    await phone.replica().refresh();
    await phone.sync();
    expect(categoryOf(server.journey(), 'clothing').doneCount).toBe(2);
  });
});

it('stores the journey anew when the browser has cleared its store under the open app', async () => {
  const { addDevice, server } = household();
  const storage = memoryStorage();
  const phone = await addDevice(0, storage);
  const items = clothes(phone.journey());
  await phone.edit(domain.tickItem(items[0], noon));
  Object.assign(storage, memoryStorage());
  await phone.edit(domain.tickItem(items[1], noon));
  await phone.restart();

  expect(categoryOf(phone.journey(), 'clothing').doneCount).toBe(2);
  await phone.sync();
  expect(phone.journey()).toEqual(server.journey());
});

describe('a server restored from a backup', () => {
  it('gets back what was done since, deletions included', async () => {
    const { phone, server, items, time } = await twoDevices();
    const backup = server.stored();
    const [boxId, hatsId] = [phone.newId(), phone.newId()];
    await phone.edit(domain.addSubCategory(categoryOf(phone.journey(), 'clothing'), boxId, 'Loft'));
    const box = categoryOf(phone.journey(), 'clothing').subCategories[1];
    await phone.edit(domain.addItem(box, hatsId, 'Hats'));
    await phone.edit(domain.moveItem(items[2], box, 0));
    time.now += MINUTE;
    await phone.edit([...domain.tickItem(items[0], noon), ...domain.deleteSubCategory(box)]);
    await phone.edit(domain.addItem(wardrobe(phone.journey()), phone.newId(), 'Scarves'));
    await phone.sync();
    const beforeRestore = server.journey();

    server.restore(backup);
    await phone.sync();
    expect(server.journey()).toEqual(beforeRestore);
    expect(phone.journey()).toEqual(beforeRestore);
    expect(lostTexts(phone)).toEqual([]);
  });
});

describe('a large journey', () => {
  it('travels in pages both ways', async () => {
    const { phone, addDevice, server } = await twoDevices();
    const list = wardrobe(phone.journey());
    await phone.edit(
      Array.from({ length: 1200 }, (_, n) =>
        domain.addItem(list, phone.newId(), `Item ${n}`),
      ).flat(),
    );
    const sizes = [];
    phone.link.send = (request) => (sizes.push(request.changes.length), phone.direct(request));
    await phone.sync();

    expect(sizes.slice(0, 3)).toEqual([500, 500, 200]);
    expect((await addDevice()).journey()).toEqual(server.journey());
    expect(clothes(server.journey())).toHaveLength(1210);
  });

  it('is pulled from the start by a build that knows more types', async () => {
    const { phone } = await twoDevices();
    const { revision, rows } = await phone.storage.load();
    const progress = rows.find(({ table }) => table === 'progress');
    const items = rows.filter(({ value }) => value.type === 'item');
    await phone.storage.commit(revision, [
      { ...progress, value: { ...progress.value, types: 'plan,category,subCategory' } },
      ...items.map((row) => ({ ...row, value: null })),
    ]);
    await phone.restart();
    await phone.sync();
    expect(clothes(phone.journey())).toHaveLength(10);
  });
});
