import { screen } from '@testing-library/react-native';
import { itemsOf, markAllDone, setCategoryDueDate, setItemDueDate, weekdayOf } from '@tidy/domain';
import { adoptPlan, planFrom } from '@tidy/domain/planner';
import { addMember, pass, press, renderApp } from '@/testing';

const WEEKEND = { pace: 'threeMonths', finishDate: null, weekdays: [0, 6] };
const itemsIn = ({ server }) => server.journey().categories.flatMap(itemsOf);
const lateIn = (member) => itemsIn(member).filter(({ dueDate }) => dueDate < '2027-03-01');

function weekendTidier() {
  const ada = addMember({ startDate: '2027-01-01' });
  const journey = ada.server.journey();
  ada.server.edit(adoptPlan(journey, planFrom(journey, WEEKEND, '2027-01-01').plan));
  return ada;
}

/** She has missed her own dates for an item and for locked Books, and has one still ahead. */
async function askedAboutOwnDates() {
  const ada = weekendTidier();
  const [first, second] = itemsIn(ada);
  ada.server.edit([
    ...setItemDueDate(first, '2027-02-01'),
    ...setItemDueDate(second, '2027-04-01'),
    ...setCategoryDueDate(ada.server.journey().categories[1], '2027-02-10'),
  ]);
  await renderApp('/', { as: ada });
  await screen.findByText('9 items slipped past their date');
  expect(screen.queryByText(/^Move to/)).toBeNull();
  await press('Re-plan from today');
  await press('Use these dates');
  await screen.findByText('2 dates that you set have passed');
  return ada;
}

test('catching up leaves nothing late, keeps to the tidying days, and is undone whole', async () => {
  const ada = await askedAboutOwnDates();
  const before = itemsIn(ada).map(({ dueDate, dueDateEdited }) => ({ dueDate, dueDateEdited }));
  await press('Move these too');
  await pass(2000);

  expect(lateIn(ada)).toEqual([]);
  const apart = itemsIn(ada).filter(
    ({ dueDate, dueDateEdited }) => dueDateEdited || !WEEKEND.weekdays.includes(weekdayOf(dueDate)),
  );
  expect(apart).toMatchObject([{ dueDate: '2027-04-01' }]);

  await press('Undo');
  await pass(2000);
  expect(itemsIn(ada)).toMatchObject(before);
});

test('own dates stay unless the user lets them move, which is offered again', async () => {
  const ada = await askedAboutOwnDates();
  await press('Keep my dates');
  await screen.findByText('All but your own dates have moved');
  await pass(2000);
  expect(itemsIn(ada)[0].dueDate).toBe('2027-02-01');
  expect(ada.server.journey().categories[1].dueDate).toBe('2027-02-10');

  await press('Move the dates that have passed');
  await press('Move these too');
  await pass(2000);
  expect(lateIn(ada)).toEqual([]);
});

test('the date that a check-up suggests is on a tidying day, and is not the user’s own', async () => {
  const ada = weekendTidier();
  const [clothing] = ada.server.journey().categories;
  ada.server.edit(markAllDone(clothing, new Date('2027-01-20')));
  ada.server.edit([
    { type: 'category', id: clothing.id, set: { completedAt: '2027-01-20T12:00:00.000Z' } },
  ]);
  await renderApp('/', { as: ada });
  for (const name of ['Not quite', 'Give one item another look', 'Tops and shirts'])
    await press(name);
  await pass(2000);
  expect(itemsIn(ada)[0]).toMatchObject({
    done: false,
    dueDate: '2027-03-13',
    dueDateEdited: false,
  });
});
