import { addItem, itemsOf, MAX_ITEMS } from '@tidy/domain';
import { adoptPlan, planFrom } from '@tidy/domain/planner';
import { expect, it } from 'vitest';
import { MAX_REQUEST_LENGTH } from './limits.ts';
import { categoryOf, clothes, itemOf, twoDevices, wardrobe } from './testing/household.ts';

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

  const undo = await replan(phone, 'sixMonths');
  await syncBoth();
  expect(sent).toHaveLength(1);
  expect(JSON.stringify(sent).length).toBeLessThan(MAX_REQUEST_LENGTH);
  expect(new Set(dates(tablet)).size).toBe(182);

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
