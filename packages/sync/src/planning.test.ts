import { addItem, itemsOf, MAX_ITEMS, tickItem } from '@tidy/domain';
import { adoptPlan, planFrom, takePause } from '@tidy/domain/planner';
import { expect, it } from 'vitest';
import { MAX_REQUEST_LENGTH } from './limits.ts';
import { categoryOf, clothes, itemOf, noon, twoDevices, wardrobe } from './testing/household.ts';

const replan = (device, pace) => {
  const choice = { pace, finishDate: null, weekdays: [0, 1, 2, 3, 4, 5, 6] };
  const { plan } = planFrom(device.journey(), choice, '2027-03-01');
  return device.edit(adoptPlan(device.journey(), plan));
};
const dates = (device) =>
  device
    .journey()
    .categories.flatMap(itemsOf)
    .map(({ dueDate }) => dueDate);

it('sends the re-plan of a full journey as one change that fits a request, and undoes it', async () => {
  const { phone, tablet, syncBoth, server } = await twoDevices();
  const subCategoryId = wardrobe(phone.journey()).id;
  server.edit(
    Array.from({ length: MAX_ITEMS - dates(phone).length }, () => ({
      type: 'item',
      id: phone.newId(),
      set: { subCategoryId, title: 'Box' },
    })),
  );
  await syncBoth();
  const before = dates(phone);
  const sent = [];
  phone.link.send = (request) => (sent.push(...request.changes), phone.direct(request));

  const { textLength } = server.stored().totals;
  const undo = await replan(phone, 'sixMonths');
  await syncBoth();
  expect(sent).toHaveLength(1);
  expect(JSON.stringify(sent).length).toBeLessThan(MAX_REQUEST_LENGTH);
  expect(new Set(dates(tablet)).size).toBe(182);
  expect(server.stored().totals.textLength - textLength).toBeGreaterThan(MAX_ITEMS * 36);

  await phone.edit(undo);
  await syncBoth();
  expect(dates(tablet)).toEqual(before);
});

it('ends on the later of two plans, with nothing of the other in it', async () => {
  const { phone, tablet, syncBoth, time } = await twoDevices();
  await replan(phone, 'threeMonths');
  time.now += 1000;
  await replan(tablet, 'sixMonths');
  const later = dates(tablet);
  await syncBoth();
  expect(dates(phone)).toEqual(later);
});

it('gives an item added later the last day of its list, or else its category’s', async () => {
  const { phone, time } = await twoDevices();
  await replan(phone, 'sixMonths');
  const komono = categoryOf(phone.journey(), 'komono');
  const [list] = komono.subCategories;
  const before = clothes(phone.journey());
  const [early, late] = [phone.newId(), phone.newId()];
  await phone.edit(addItem(list, early, 'In time'));
  time.now = Date.parse(komono.dueDate);
  await phone.edit(addItem(list, late, 'After its list was due'));

  expect(itemOf(phone.journey(), early).dueDate).toBe(list.items.at(-1).dueDate);
  expect(itemOf(phone.journey(), late).dueDate).toBe(komono.dueDate);
  expect(clothes(phone.journey())).toEqual(before);
  expect(before[0].updatedAt).toBeNull();
});

it('neither sends nor gets the schedule again with a tick', async () => {
  const { phone, items } = await twoDevices();
  await replan(phone, 'sixMonths');
  await phone.sync();
  const types = [];
  phone.link.send = async (request) => {
    const reply = await phone.direct(request);
    types.push(...[...request.changes, ...reply.records].map(({ type }) => type));
    return reply;
  };
  await phone.edit(tickItem(items[0], noon));
  await phone.sync();
  expect(types).toEqual(['item', 'item']);
});

it('gives a day to an item that was added while another device planned', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  const id = tablet.newId();
  await tablet.edit(addItem(wardrobe(tablet.journey()), id, 'Costumes'));
  await replan(phone, 'sixMonths');
  const { dueDate } = wardrobe(phone.journey()).items.at(-1);
  await syncBoth();
  expect(itemOf(phone.journey(), id).dueDate).toBe(dueDate);
  expect(dates(tablet)).toEqual(dates(phone));
});

const holiday = { from: '2027-03-02', until: '2027-03-08' };

it('keeps a pace with its own dates when a pause meets a plan that it did not know', async () => {
  const { phone, tablet, syncBoth, time } = await twoDevices();
  await replan(phone, 'sixMonths');
  time.now += 1000;
  await tablet.edit(takePause(tablet.journey(), holiday));
  const paused = dates(tablet);
  await syncBoth();
  expect(phone.journey()).toMatchObject({ pace: 'weekEach', pause: holiday });
  expect(dates(phone)).toEqual(paused);
});

it('follows a program’s `plannedDate` until the next plan, and moves it with a pause', async () => {
  const { phone, items, time } = await twoDevices();
  const { id } = items[0];
  const books = categoryOf(phone.journey(), 'books');
  const shown = () =>
    [itemOf(phone.journey(), id), categoryOf(phone.journey(), 'books')].map(
      ({ dueDate }) => dueDate,
    );
  await replan(phone, 'sixMonths');
  const planned = shown();
  time.now += 1000;
  await phone.edit([
    { type: 'item', id, set: { plannedDate: '2027-05-01' } },
    { type: 'category', id: books.id, set: { plannedDate: '2027-06-01' } },
  ]);
  expect(shown()).toEqual(['2027-05-01', '2027-06-01']);

  time.now += 1000;
  const undo = await phone.edit(takePause(phone.journey(), holiday));
  expect(shown()).toEqual(['2027-05-08', '2027-06-08']);
  await phone.edit(undo);
  await replan(phone, 'sixMonths');
  expect(shown()).toEqual(planned);
});
