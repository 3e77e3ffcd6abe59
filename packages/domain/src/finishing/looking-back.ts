import { goneBags } from './bags.ts';
import { localDay, type Day } from '../days.ts';
import type { Journey } from '../journey.ts';
import { isFinished, itemsOf } from '../journey-queries.ts';

export interface Totals {
  readonly itemsDone: number;
  readonly letGo: number;
  readonly minutes: number;
  readonly bagsGone: number;
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function totalsOf(journey: Journey): Totals {
  const { categories, sittings } = journey;
  return {
    itemsDone: sum(categories.map(({ doneCount }) => doneCount)),
    letGo: sum(sittings.map(({ letGo }) => letGo)),
    minutes: Math.round(sum(sittings.map(({ seconds }) => seconds)) / 60),
    bagsGone: goneBags(journey).length,
  };
}

/** How many items there were by the end of a day. */
export interface Tally {
  readonly day: Day;
  readonly count: number;
}

export interface ProgressAgainstPlan {
  readonly from: Day;
  readonly to: Day;
  readonly itemCount: number;
  /** Both lines begin on `from`. This one ends on the last due date. */
  readonly planned: readonly Tally[];
  /** Ends today, or with the last tick of a finished journey. */
  readonly done: readonly Tally[];
  readonly doneCount: number;
  readonly dueByToday: number;
}

const latest = (days: Day[]): Day => days.reduce((a, b) => (b > a ? b : a));

/** `ends` are days that the line must reach, though nothing may have happened on them. */
function tallies(days: readonly Day[], ends: readonly Day[]): Tally[] {
  const onDay = new Map(ends.map((day) => [day, 0]));
  for (const day of days) onDay.set(day, (onDay.get(day) ?? 0) + 1);
  let count = 0;
  return [...onDay]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([day, added]) => ({ day, count: (count += added) }));
}

export function progressAgainstPlan(journey: Journey, today: Day): ProgressAgainstPlan {
  const items = journey.categories.flatMap(itemsOf);
  const dueDays = items.map(({ dueDate }) => dueDate);
  const doneDays = items
    .filter(({ done }) => done)
    .map(({ doneAt }) => (doneAt === null ? today : localDay(new Date(doneAt))))
    // Another device's clock may run ahead.
    .map((day) => (day > today ? today : day));
  const from = [journey.startDate, today, ...dueDays, ...doneDays].reduce((a, b) =>
    b < a ? b : a,
  );
  const until = isFinished(journey) ? latest([from, ...doneDays]) : today;
  return {
    from,
    to: latest([until, ...dueDays]),
    itemCount: items.length,
    planned: tallies(dueDays, [from]),
    done: tallies(doneDays, [from, until]),
    doneCount: doneDays.length,
    dueByToday: dueDays.filter((day) => day <= today).length,
  };
}
