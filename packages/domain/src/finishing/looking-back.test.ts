import { expect, it } from 'vitest';
import { localNoon } from '../days.ts';
import { tickItem } from '../edits.ts';
import { progressAgainstPlan, totalsOf } from './looking-back.ts';
import { newHome } from '../planner/testing/home.ts';

function tickedOn(days) {
  const home = newHome('2027-03-01');
  home.edit(days.flatMap((day, nth) => tickItem(home.items()[nth], localNoon(day))));
  return home.journey();
}

it('sums the sittings, and counts only the bags that have gone', () => {
  const sittings = [
    { seconds: 1000, letGo: 4 },
    { seconds: 820, letGo: 3 },
  ];
  const bags = [{ goneAt: '2027-03-02T10:00:00Z' }, { goneAt: null }];
  const totals = totalsOf({ ...tickedOn(['2027-03-02']), sittings, bags });
  expect(totals).toEqual({ itemsDone: 1, letGo: 7, minutes: 30, bagsGone: 1 });
});

it('tallies what was done up to today against what was due', () => {
  const journey = tickedOn(['2027-03-04', '2027-03-02', '2027-03-04']);
  const progress = progressAgainstPlan(journey, '2027-03-10');
  expect(progress).toMatchObject({ from: '2027-03-01', to: '2027-04-05', dueByToday: 10 });
  expect(progress.done).toEqual([
    { day: '2027-03-01', count: 0 },
    { day: '2027-03-02', count: 1 },
    { day: '2027-03-04', count: 3 },
    { day: '2027-03-10', count: 3 },
  ]);
  expect(progress.planned[1]).toEqual({ day: '2027-03-08', count: 10 });
  expect(progress.planned.at(-1).count).toBe(progress.itemCount);
});

it('has room for a tick before the start, and takes one from the future as today’s', () => {
  expect(progressAgainstPlan(tickedOn(['2027-02-20', '2027-09-01']), '2027-03-03').done).toEqual([
    { day: '2027-02-20', count: 1 },
    { day: '2027-03-03', count: 2 },
  ]);
});

it('ends the story of a finished journey with its last tick', () => {
  const journey = { ...tickedOn(['2027-05-01']), overallPercent: 100 };
  expect(progressAgainstPlan(journey, '2028-01-01').to).toBe('2027-05-01');
});
