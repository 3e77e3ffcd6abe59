import { expect, it } from 'vitest';
import { currentSchedule, daysOfItems, scheduledDay } from './schedule.ts';
import { settableFields } from './schemas/index.ts';

const idOf = (nth) => `00000000-0000-4000-8000-${String(nth).padStart(12, '0')}`;
const day = '2027-03-01';
const blank = currentSchedule({ startDate: day, schedule: null, weekdays: [1], pause: null });
const allows = (itemIds) =>
  settableFields.plan.allows({ schedule: { ...blank, days: [{ day, itemIds }] } });

it('gives the same days to items after the schedule has been stored', () => {
  const days = [scheduledDay(day, [idOf(1), idOf(2)]), scheduledDay('2027-03-02', [])];
  const made = { ...blank, days };
  for (const schedule of [made, JSON.parse(JSON.stringify(made))]) {
    expect(Object.fromEntries(daysOfItems(schedule))).toEqual({ [idOf(1)]: day, [idOf(2)]: day });
  }
});

it('takes up to 6,000 ids with one space between them, and nothing else', () => {
  const ids = (length) => Array.from({ length }, (_, nth) => idOf(nth)).join(' ');
  expect([ids(0), ids(1), ids(6000)].map(allows)).toEqual([true, true, true]);
  expect([ids(6001), `${ids(2)} `, 'socks', [idOf(1)]].filter(allows)).toEqual([]);
});
