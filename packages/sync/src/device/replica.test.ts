import * as domain from '@tidy/domain';
import { describe, expect, it } from 'vitest';
import {
  categoryOf,
  clothes,
  HOUR,
  household,
  itemOf,
  MINUTE,
  wardrobe,
  YEAR,
} from '../testing/household.ts';
import { memoryStorage } from '../testing/index.ts';

const noon = new Date('2027-03-01T12:00:00Z');
const titles = (device) => clothes(device.journey()).map(({ title }) => title);
const lostTexts = (device) =>
  device
    .replica()
    .snapshot()
    .setbacks.map(({ text }) => text);
const offline = async () => {
  throw new Error('No connection');
};

async function twoDevices() {
  const home = household();
  const phone = await home.addDevice();
  const tablet = await home.addDevice();
  const syncBoth = async () => {
    for (const device of [phone, tablet, phone]) await device.sync();
  };
  return { ...home, phone, tablet, syncBoth, items: clothes(phone.journey()) };
}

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

describe('two devices', () => {
  it('keep a tick from one and a note from the other', async () => {
    const { phone, tablet, syncBoth, items, time } = await twoDevices();
    await phone.edit(domain.tickItem(items[0], noon));
    time.now += MINUTE;
    await tablet.edit(domain.writeNotes(items[0], 'Top shelf'));
    await syncBoth();
    expect(itemOf(phone.journey(), items[0].id)).toMatchObject({ done: true, notes: 'Top shelf' });
  });

  it('end on the last order when a reorder overtakes one in flight', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    const [a, b, c] = items;
    await phone.edit(domain.moveItem(b, wardrobe(phone.journey()), 0));
    phone.link.send = async (request) => {
      phone.link.send = phone.direct;
      await phone.edit(domain.moveItem(c, wardrobe(phone.journey()), 0));
      return phone.direct(request);
    };
    await syncBoth();
    expect(titles(phone).slice(0, 3)).toEqual([c.title, b.title, a.title]);
    expect(titles(tablet)).toEqual(titles(phone));
  });

  it('keep both items that were added at the end of one list, in one order', async () => {
    const { phone, tablet, syncBoth } = await twoDevices();
    await tablet.edit(domain.addItem(wardrobe(tablet.journey()), tablet.newId(), 'Ties'));
    await phone.edit(domain.addItem(wardrobe(phone.journey()), phone.newId(), 'Aprons'));
    await syncBoth();
    expect(titles(phone).slice(-2)).toEqual(['Aprons', 'Ties']);
    expect(titles(tablet)).toEqual(titles(phone));
  });

  it('complete a category between them', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    await phone.edit(items.slice(0, 5).flatMap((item) => domain.tickItem(item, noon)));
    await tablet.edit(items.slice(5).flatMap((item) => domain.tickItem(item, noon)));
    await syncBoth();
    expect(phone.journey().categories.map(({ status }) => status)).toEqual([
      'completed',
      'active',
      'locked',
      'locked',
      'locked',
    ]);
  });

  it.each(['phone', 'tablet'])(
    'bring back a deleted list for a new item, when the %s syncs first',
    async (first) => {
      const home = await twoDevices();
      const { phone, tablet } = home;
      await phone.edit(domain.deleteSubCategory(wardrobe(phone.journey())));
      home.time.now += MINUTE;
      await tablet.edit(domain.addItem(wardrobe(tablet.journey()), tablet.newId(), 'Ties'));
      await home[first].sync();
      await home.syncBoth();
      expect(titles(phone)).toHaveLength(11);
    },
  );

  it('do not revive a deleted item by editing it', async () => {
    const { phone, tablet, syncBoth, items, time } = await twoDevices();
    await phone.edit(domain.deleteItem(items[0]));
    time.now += MINUTE;
    await tablet.edit(domain.tickItem(items[0], noon));
    await syncBoth();
    expect(titles(tablet)).not.toContain(items[0].title);
  });
});

describe('a note changed on two devices', () => {
  it.each(['phone', 'tablet'])(
    'is offered back on the one that lost, when the %s syncs first',
    async (first) => {
      const home = await twoDevices();
      const { phone, tablet, items } = home;
      await phone.edit(domain.writeNotes(items[0], 'From the phone'));
      home.time.now += MINUTE;
      await tablet.edit(domain.writeNotes(items[0], 'From the tablet'));
      await home[first].sync();
      await tablet.edit(domain.writeNotes(items[0], 'From the tablet, twice'));
      await home.syncBoth();
      await phone.restart();

      expect(itemOf(phone.journey(), items[0].id).notes).toBe('From the tablet, twice');
      expect(lostTexts(phone)).toEqual(['From the phone']);
      expect(lostTexts(tablet)).toEqual([]);
    },
  );

  it('is not offered back when the other device had read it', async () => {
    const { phone, tablet, syncBoth, items } = await twoDevices();
    await phone.edit(domain.writeNotes(items[0], 'Ask Jo'));
    await syncBoth();
    await tablet.edit(domain.writeNotes(items[0], 'Asked'));
    await syncBoth();
    expect(lostTexts(phone)).toEqual([]);
  });
});

describe('a wrong clock', () => {
  it('that is an hour slow still lets a new note win', async () => {
    const { addDevice, tablet, server, items } = await twoDevices();
    await tablet.edit(domain.writeNotes(items[0], 'Old'));
    await tablet.sync();
    const slow = await addDevice(-HOUR);
    await slow.edit(domain.writeNotes(items[0], 'New'));
    await slow.sync();
    expect(itemOf(server.journey(), items[0].id).notes).toBe('New');
  });

  it.each(['phone', 'tablet'])(
    'that is a year fast loses to a later note, when the %s syncs first',
    async (first) => {
      const home = await twoDevices();
      const { phone, tablet, items } = home;
      tablet.link.clockError = YEAR;
      await tablet.edit(domain.writeNotes(items[0], 'From the tablet'));
      home.time.now += MINUTE;
      await phone.edit(domain.writeNotes(items[0], 'From the phone'));
      home.time.now += MINUTE;
      await home[first].sync();
      await home.syncBoth();
      expect(itemOf(tablet.journey(), items[0].id).notes).toBe('From the phone');
    },
  );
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
      setbacks: [{ reason: 'erased', text: 'Keep the blue one' }],
    });
    expect(phone.journey()).toEqual(server.journey());
    expect(itemOf(server.journey(), items[1].id).done).toBe(true);

    await phone.replica().dismissSetback(phone.replica().snapshot().setbacks[0].id);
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

describe('a server restored from a backup', () => {
  it('gets back what was done since, deletions included', async () => {
    const { phone, server, items, time } = await twoDevices();
    const backup = server.ledger();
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
