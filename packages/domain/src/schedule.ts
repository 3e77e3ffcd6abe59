import { suggestedDueDate, type CategoryKind } from './categories.ts';
import { addDays, daysBetween, EARLIEST_DAY, LATEST_DAY, weekdayOf, type Day } from './days.ts';
import { isPaused } from './pause.ts';
import type { PlanFields } from './records.ts';

/** The dates that a plan gave. As one field, it is stored, undone and merged in one piece. */
export type Schedule = NonNullable<PlanFields['schedule']>;

type ScheduledDay = Schedule['days'][number];

export type Calendar = Pick<PlanFields, 'weekdays' | 'pause'>;
type Plan = Calendar & Pick<PlanFields, 'startDate' | 'schedule'>;

export function withinCalendar(day: Day): Day {
  if (day < EARLIEST_DAY) return EARLIEST_DAY;
  return day > LATEST_DAY ? LATEST_DAY : day;
}

export function firstTidyingDay(calendar: Calendar, from: Day): Day {
  const { weekdays, pause } = calendar;
  let day = from;
  while (!weekdays.includes(weekdayOf(day))) day = addDays(day, 1);
  // A pause is skipped in one step and not day by day, since the API allows one that lasts centuries.
  return pause && isPaused(calendar, day)
    ? firstTidyingDay(calendar, addDays(pause.until, 1))
    : day;
}

function byKind(dayOf: (kind: CategoryKind) => Day): Schedule['categories'] {
  return {
    clothing: dayOf('clothing'),
    books: dayOf('books'),
    papers: dayOf('papers'),
    komono: dayOf('komono'),
    sentimental: dayOf('sentimental'),
  };
}

export function moveSchedule(schedule: Schedule, move: (day: Day) => Day): Schedule {
  return {
    ...schedule,
    categories: byKind((kind) => withinCalendar(move(schedule.categories[kind]))),
    days: schedule.days.map(({ day, itemIds }) => ({ day: withinCalendar(move(day)), itemIds })),
  };
}

// Remembers each day's ids, since those split from its text are slow to use as keys of a map.
const listsOfIds = new WeakMap<ScheduledDay, readonly string[]>();

/** A day's ids are one text, since thousands of short ones are slow to store and to send. */
export function scheduledDay(day: Day, ids: readonly string[]): ScheduledDay {
  const scheduled = { day, itemIds: ids.join(' ') };
  listsOfIds.set(scheduled, ids);
  return scheduled;
}

export function idsOn(scheduled: ScheduledDay): readonly string[] {
  return listsOfIds.get(scheduled) ?? (scheduled.itemIds ? scheduled.itemIds.split(' ') : []);
}

// The journey is built anew for each tick, and must not go through thousands of ids each time.
const lastMoves = new WeakMap<Schedule, { basis: string; moved: Schedule }>();
const indexes = new WeakMap<Schedule, ReadonlyMap<string, Day>>();

/** The schedule, shifted by as much as the journey's start date has moved since it was made. */
export function currentSchedule(plan: Plan): Schedule {
  const { startDate, schedule, weekdays, pause } = plan;
  if (!schedule) {
    return { startDate, categories: byKind((kind) => suggestedDueDate(startDate, kind)), days: [] };
  }
  if (schedule.startDate === startDate) return schedule;

  const basis = JSON.stringify([startDate, weekdays, pause]);
  const last = lastMoves.get(schedule);
  if (last?.basis === basis) return last.moved;
  const shift = daysBetween(schedule.startDate, startDate);
  const move = (day: Day): Day => firstTidyingDay(plan, addDays(day, shift));
  const moved = { ...moveSchedule(schedule, move), startDate };
  lastMoves.set(schedule, { basis, moved });
  return moved;
}

/** The day of each scheduled item, by its id. */
export function daysOfItems(schedule: Schedule): ReadonlyMap<string, Day> {
  const known = indexes.get(schedule);
  if (known) return known;
  const index = new Map<string, Day>();
  for (const each of schedule.days) for (const id of idsOn(each)) index.set(id, each.day);
  indexes.set(schedule, index);
  return index;
}
