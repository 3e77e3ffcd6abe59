import {
  addItem,
  addSubCategory,
  deleteItem,
  deleteSubCategory,
  markAllDone,
  renameItem,
  setHome,
  tickItem,
  writeNotes,
  type Journey,
} from '@tidy/domain';
import { carryOver } from '@tidy/domain/carry-over';
import { adoptPlan, planFrom, takePause } from '@tidy/domain/planner';
import { addBag } from '@tidy/domain/bags';
import { expect, it } from 'vitest';
import {
  categoryOf,
  clothes,
  household,
  lostTexts,
  noon,
  twoDevices,
  wardrobe,
} from './testing/household.ts';

const content = ({ categories }: Journey) =>
  categories.map(({ status, subCategories }) => ({
    status,
    lists: subCategories.map(({ name, items }) => ({
      name,
      items: items.map(({ title, done, doneAt, notes }) => ({ title, done, doneAt, notes })),
    })),
  }));

/** The test servers count their ids alike, whereas real journeys share none. */
const withOtherIds = (journey: Journey): Journey =>
  JSON.parse(
    JSON.stringify(journey).replaceAll(/(?<=[" ])[\da-f]{4}([\da-f-]{32})(?=[" ])/g, 'ffff$1'),
  );

it('brings all the work of a lost journey into a new one, and only once', async () => {
  const [old, fresh] = [await household().addDevice(), await household().addDevice()];
  const [first, second] = clothes(old.journey());
  const books = categoryOf(old.journey(), 'books');
  await old.edit([
    ...writeNotes(first, 'Two bags'),
    ...renameItem(first, 'Shirts of mine'),
    ...deleteItem(second),
    ...addBag(old.journey(), old.newId(), {
      label: 'Skis',
      destination: 'sell',
      leaveBy: '2027-04-01',
    }),
    ...addItem(wardrobe(old.journey()), old.newId(), 'Costumes'),
    ...addSubCategory(books, old.newId(), 'Attic'),
    ...deleteSubCategory(books.subCategories[0]),
  ]);
  await old.edit(markAllDone(categoryOf(old.journey(), 'clothing'), noon));
  const earlier = withOtherIds(old.journey());

  const { edits, itemIds } = carryOver(earlier, fresh.journey());
  await fresh.edit(edits);
  await fresh.sync();

  expect(content(fresh.journey())).toEqual(content(earlier));
  expect(fresh.journey().bags).toEqual([{ ...earlier.bags[0], label: 'Skis' }]);
  expect(fresh.replica().snapshot().failedChanges).toEqual([]);
  expect(itemIds.get(clothes(earlier)[0].id)).toBe(clothes(fresh.journey())[0].id);
  expect(carryOver(earlier, fresh.journey()).edits).toEqual([]);
});

it('undoes nothing that was done in the new journey meanwhile', async () => {
  const [old, fresh] = [await household().addDevice(), await household().addDevice()];
  const [was, now] = [clothes(old.journey()), clothes(fresh.journey())];
  await old.edit([...writeNotes(was[0], 'Earlier'), ...deleteItem(was[1])]);
  await fresh.edit([
    ...writeNotes(now[0], 'Later'),
    ...tickItem(now[0], noon),
    ...tickItem(now[1], noon),
  ]);

  await fresh.edit(carryOver(withOtherIds(old.journey()), fresh.journey()).edits);
  expect(clothes(fresh.journey()).slice(0, 2)).toMatchObject([
    { done: true, notes: 'Earlier\nLater' },
    { id: now[1].id, done: true },
  ]);
});

it('keeps the tick and both texts when two devices bring notes too long to join', async () => {
  const { phone, tablet, syncBoth, server } = await twoDevices();
  const notes = ['a'.repeat(600), 'b'.repeat(600)];
  for (const [nth, device] of [phone, tablet].entries()) {
    const old = await household().addDevice();
    const [item] = clothes(old.journey());
    await old.edit([...writeNotes(item, notes[nth]), ...(nth === 1 ? tickItem(item, noon) : [])]);
    await device.edit(carryOver(withOtherIds(old.journey()), device.journey()).edits);
    await syncBoth();
  }
  expect(clothes(server.journey())[0]).toMatchObject({ done: true, notes: notes[1] });
  expect([lostTexts(phone), lostTexts(tablet)]).toEqual([[notes[0]], []]);
});

it('brings the plan along, with its pause and the day of each item', async () => {
  const [old, fresh] = [await household().addDevice(), await household().addDevice()];
  const choice = { pace: 'sixMonths', finishDate: null, weekdays: [2, 6] };
  await old.edit(adoptPlan(old.journey(), planFrom(old.journey(), choice, '2027-03-01').plan));
  await old.edit(takePause(old.journey(), { from: '2027-03-05', until: '2027-03-12' }));

  await fresh.edit(carryOver(withOtherIds(old.journey()), fresh.journey()).edits);
  await fresh.sync();
  const dates = (device) => clothes(device.journey()).map(({ dueDate }) => dueDate);
  expect(dates(fresh)).toEqual(dates(old));
  expect(fresh.journey()).toMatchObject({ ...choice, pause: old.journey().pause });
});

it('brings each sitting along once, to its item’s new id', async () => {
  const [old, fresh] = [await household().addDevice(), await household().addDevice()];
  const figures = { startedAt: noon.toISOString(), seconds: 600, kept: 3, letGo: 5 };
  const set = { ...figures, itemId: clothes(old.journey())[2].id };
  await old.edit([{ type: 'sitting', id: old.newId(), set }]);
  const earlier = withOtherIds(old.journey());

  await fresh.edit(carryOver(earlier, fresh.journey()).edits);
  await fresh.sync();
  const itemId = clothes(fresh.journey())[2].id;
  expect(fresh.journey().sittings).toMatchObject([{ ...figures, itemId }]);
  expect(carryOver(earlier, fresh.journey()).edits).toEqual([]);
});

/** The lost journey as one of its devices last saw it, with that device's own texts. */
async function lostJourneyOf(who: string) {
  const old = await household().addDevice();
  const [item] = clothes(old.journey());
  const bag = { label: `${who} bag`, destination: 'sell', leaveBy: '2027-04-01' };
  await old.edit([
    ...renameItem(item, `${who} title`),
    ...setHome(item, `${who} home`),
    ...addItem(wardrobe(old.journey()), old.newId(), `${who} item`),
    ...addSubCategory(categoryOf(old.journey(), 'books'), old.newId(), `${who} list`),
    ...addBag(old.journey(), old.newId(), bag),
  ]);
  return withOtherIds(old.journey());
}

const textsOf = (who) => ['bag', 'home', 'item', 'list', 'title'].map((what) => `${who} ${what}`);

it('names each text of a second device that differs from what the first brought', async () => {
  const fresh = await household().addDevice();
  const first = await lostJourneyOf('Phone');
  await fresh.edit(carryOver(first, fresh.journey()).edits);
  expect(carryOver(first, fresh.journey()).lostTexts).toEqual([]);

  const second = carryOver(await lostJourneyOf('Tablet'), fresh.journey());
  expect(second.edits).toEqual([]);
  expect(second.lostTexts.map(({ text }) => text).sort()).toEqual(textsOf('Tablet'));
});

it('offers back the texts that lose when two devices bring theirs at once', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await phone.edit(carryOver(await lostJourneyOf('Phone'), phone.journey()).edits);
  await tablet.edit(carryOver(await lostJourneyOf('Tablet'), tablet.journey()).edits);
  await syncBoth();
  expect([lostTexts(phone).sort(), lostTexts(tablet)]).toEqual([textsOf('Phone'), []]);
});

it('keeps apart two items with the same key, however often it is asked', async () => {
  const [old, fresh] = [await household().addDevice(), await household().addDevice()];
  const [{ subCategoryId, title, templateKey, id }] = clothes(old.journey());
  const set = { subCategoryId, title, templateKey, notes: 'The twin' };
  await old.edit([...writeNotes({ id }, 'The first'), { type: 'item', id: old.newId(), set }]);
  const earlier = withOtherIds(old.journey());

  await fresh.edit(carryOver(earlier, fresh.journey()).edits);
  expect(content(fresh.journey())).toEqual(content(earlier));
  expect(carryOver(earlier, fresh.journey()).edits).toEqual([]);
});
