import { addItem, deleteSubCategory, DAY_MS, renameItem, tickItem, writeNotes } from '@tidy/domain';
import { listFromLines, planImport, takeOut } from '@tidy/domain/import';
import { expect, it } from 'vitest';
import {
  categoryOf,
  clothes,
  household,
  lostTexts,
  twoDevices,
  wardrobe,
} from './testing/household.ts';

const LIST = '# Loft\n- Ski suit\n- [x] Wetsuit\n- ski  SUIT';
const now = new Date('2027-03-01T09:00:00Z');

const plan = (device, text, options = {}) =>
  planImport(device.journey(), listFromLines(text).entries, {
    kind: 'clothing',
    subCategory: 'My list',
    now,
    isErased: device.replica().isErased,
    records: device.replica().records,
    itemTitle: ({ title }) => title,
    subCategoryName: ({ name }) => name,
    ...options,
  });
const bring = (device, text, options?) => device.edit(plan(device, text, options).additions);
const undo = (device, additions, spared = []) =>
  takeOut(
    device.journey(),
    additions.map(({ id }) => id),
    { subCategoryName: ({ name }) => name, spared },
  );
const ownLists = (device) =>
  categoryOf(device.journey(), 'clothing').subCategories.filter(({ isCustom }) => isCustom);
const own = (device) =>
  ownLists(device).map(({ name, items }) => [name, ...items.map(({ title }) => title)]);

it('adds one list once from two offline devices, and keeps a tick made meanwhile', async () => {
  const home = household();
  const [phone, laptop] = [await home.addDevice(), await home.addDevice()];
  await bring(phone, LIST);
  await phone.edit(tickItem(ownLists(phone)[0].items[0], now));
  home.time.now += 60_000;
  await bring(laptop, LIST);
  for (const device of [phone, laptop, phone]) await device.sync();

  expect(own(phone)).toEqual([['Loft', 'Ski suit', 'Wetsuit']]);
  expect(ownLists(laptop)[0].items).toMatchObject([{ done: true }, { done: true }]);
});

it('knows an imported item again months later, though it was renamed', async () => {
  const phone = await household().addDevice();
  await bring(phone, LIST);
  await phone.edit(renameItem(ownLists(phone)[0].items[0], 'Red ski suit'));
  const later = { now: new Date('2027-09-01') };
  expect(plan(phone, LIST, later)).toMatchObject({ additions: [], known: { length: 3 } });
});

it.each([1, 28, 400])('adds a list once from two offline devices %i days apart', async (days) => {
  const { phone, tablet, time, syncBoth } = await twoDevices();
  await bring(phone, LIST);
  time.now += days * DAY_MS;
  await bring(tablet, LIST, { now: new Date(time.now) });
  await syncBoth();
  expect(own(phone)).toEqual([['Loft', 'Ski suit', 'Wetsuit']]);
});

it('adds a list once when only one of the two devices undid it in between', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await phone.edit(await bring(phone, LIST));
  await phone.sync();
  await bring(phone, LIST);
  await bring(tablet, LIST);
  await syncBoth();
  expect(own(phone)).toEqual([['Loft', 'Ski suit', 'Wetsuit']]);
});

async function bringAndErase(device, server) {
  const ids = plan(device, LIST).additions.map(({ id }) => id);
  await device.edit(await bring(device, LIST));
  await device.sync();
  server.erase(...ids);
  await device.sync();
}

it('adds a list once again however often it was erased, also from a new device', async () => {
  const { server, addDevice } = household();
  const phone = await addDevice();
  await bringAndErase(phone, server);
  await bringAndErase(phone, server);
  await phone.restart();
  const laptop = await addDevice();
  for (const device of [phone, laptop]) await bring(device, LIST);
  for (const device of [phone, laptop, phone]) await device.sync();
  expect(own(phone)).toEqual([['Loft', 'Ski suit', 'Wetsuit']]);
  expect([...lostTexts(phone), ...lostTexts(laptop)]).toEqual([]);
});

it('tells a device that had not heard of the erasure, which can then import again', async () => {
  const { phone, tablet, server } = await twoDevices();
  await bringAndErase(phone, server);
  await bring(tablet, LIST);
  await tablet.sync();
  expect(lostTexts(tablet)).toEqual(['Loft', 'Ski suit', 'Wetsuit']);
  await bring(tablet, LIST);
  await tablet.sync();
  expect(own(tablet)).toEqual([['Loft', 'Ski suit', 'Wetsuit']]);
});

it('does not bring back what a deleted sub-category of the same name held', async () => {
  const phone = await household().addDevice();
  await bring(phone, 'Kimono');
  await phone.edit(deleteSubCategory(ownLists(phone)[0]));
  await bring(phone, 'Sari');
  expect(own(phone)).toEqual([['My list', 'Sari']]);
});

it('finds a default item by its translation, and fills in only what it lacks', async () => {
  const phone = await household().addDevice();
  const [first] = clothes(phone.journey());
  await phone.edit(writeNotes(first, 'Mine'));
  const [entry] = listFromLines('[x] Oberteile').entries;
  const { additions, fillings } = planImport(
    phone.journey(),
    [{ ...entry, notes: 'Theirs', home: 'Attic' }],
    {
      kind: 'clothing',
      subCategory: 'Meine Liste',
      now,
      isErased: () => false,
      records: () => [],
      itemTitle: ({ id, title }) => (id === first.id ? 'Oberteile' : title),
      subCategoryName: ({ name }) => name,
    },
  );
  await phone.edit([...additions, ...fillings]);
  expect(own(phone)).toEqual([]);
  expect(wardrobe(phone.journey()).items[0]).toMatchObject({
    done: true,
    notes: 'Mine',
    home: 'Attic',
  });
});

it('takes an import out later, and leaves what has joined it', async () => {
  const phone = await household().addDevice();
  const { additions } = plan(phone, `${LIST}\n# Hall\n- Capes`);
  await phone.edit(additions);
  await phone.edit(addItem(ownLists(phone)[0], phone.newId(), 'Waders'));
  await phone.edit(undo(phone, additions).edits);
  expect(own(phone)).toEqual([['Loft', 'Waders']]);
});

it.each([
  ['a note', (item) => writeNotes(item, 'Mine')],
  ['a tick', (item) => tickItem(item, now)],
  ['a new title', (item) => renameItem(item, 'Red ski suit')],
  ['a date', ({ id }) => [{ type: 'item', id, set: { dueDate: '2027-05-01' } }]],
  ['a home', ({ id }) => [{ type: 'item', id, set: { home: 'Attic' } }]],
])('leaves an item that gained %s, and importing again does not change it', async (_, work) => {
  const phone = await household().addDevice();
  const list = '# Loft\n- [Ski suit](https://example.com)\n- [x] Wetsuit 📅 2027-03-15';
  const { additions } = plan(phone, list);
  await phone.edit(additions);
  await phone.edit(work(ownLists(phone)[0].items[0]));
  const [workedOn] = ownLists(phone)[0].items;

  const { edits, keptCount } = undo(phone, additions);
  await phone.edit(edits);
  expect([keptCount, ...ownLists(phone)[0].items]).toEqual([1, workedOn]);
  await bring(phone, list);
  expect(ownLists(phone)[0].items).toMatchObject([workedOn, { title: 'Wetsuit' }]);
});

it("brings a deleted item back with the user's note, and not the list's", async () => {
  const phone = await household().addDevice();
  const list = '[Ski suit](https://example.com)';
  const undoInToast = await bring(phone, list);
  await phone.edit(writeNotes(ownLists(phone)[0].items[0], 'Mine'));
  await phone.edit(undoInToast);
  await bring(phone, list);
  expect(ownLists(phone)[0].items).toMatchObject([{ notes: 'Mine' }]);
});

it('leaves an item whose photo has not been sent yet', async () => {
  const phone = await household().addDevice();
  const { additions } = plan(phone, LIST);
  await phone.edit(additions);
  await phone.edit(undo(phone, additions, [ownLists(phone)[0].items[1].id]).edits);
  expect(own(phone)).toEqual([['Loft', 'Wetsuit']]);
});

it.each(['Ski suit\nWetsuit', '# Loft\n- Ski suit\n- Wetsuit'])(
  'knows %j again in another category, renamed or changed',
  async (list) => {
    const phone = await household().addDevice();
    await bring(phone, list, { kind: 'komono' });
    const [suit] = categoryOf(phone.journey(), 'komono').subCategories.at(-1).items;
    await phone.edit(renameItem(suit, 'Red ski suit'));
    expect(plan(phone, `${list} 📅 2027-03-15`)).toMatchObject({
      additions: [],
      known: [{ match: { kind: 'komono', item: { id: suit.id } } }, { match: { kind: 'komono' } }],
    });
  },
);

it('fills a journey to its limits and no further', async () => {
  const phone = await household().addDevice();
  const room = phone.journey().categories.reduce((left, each) => left - each.itemCount, 5000);
  const lines = (count, line) => Array.from({ length: count }, (_, n) => line(n)).join('\n');
  expect(
    plan(
      phone,
      lines(room, (n) => `Box ${n}`),
    ).overflow,
  ).toBeNull();
  expect(
    plan(
      phone,
      lines(room + 1, (n) => `Box ${n}`),
    ),
  ).toMatchObject({
    overflow: { of: 'items', room },
    additions: [],
  });
  expect(
    plan(
      phone,
      lines(500, (n) => `# ${n}\n- Box`),
    ).overflow.of,
  ).toBe('subCategories');
});
