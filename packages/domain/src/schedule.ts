import { suggestedDueDate, type CategoryKind } from './categories.ts';
import { addDays, daysBetween, EARLIEST_DAY, LATEST_DAY, weekdayOf, type Day } from './days.ts';
import type { PlanFields } from './records.ts';
import { isPaused } from './pause.ts';

/** The dates that a plan gave. As one field, it is stored, undone and merged in one piece. */
export type Schedule = NonNullable<PlanFields['schedule']>;

export type Calendar = Pick<PlanFields, 'weekdays' | 'pause'>;
type Plan = Calendar & Pick<PlanFields, 'startDate' | 'schedule'>;

export function withinCalendar(day: Day): Day {
  if (day < EARLIEST_DAY) return EARLIEST_DAY;
  return day > LATEST_DAY ? LATEST_DAY : day;
}

function isTidyingDay(calendar: Calendar, day: Day): boolean {
  return calendar.weekdays.includes(weekdayOf(day)) && !isPaused(calendar, day);
}

export function firstTidyingDay(calendar: Calendar, from: Day): Day {
  let day = from;
  while (!isTidyingDay(calendar, day)) day = addDays(day, 1);
  return day;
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

/** The schedule as it stands for the journey's start date, which may have moved since. */
export function currentSchedule(plan: Plan): Schedule {
  const { startDate, schedule } = plan;
  if (!schedule) {
    return { startDate, categories: byKind((kind) => suggestedDueDate(startDate, kind)), days: [] };
  }
  const shift = daysBetween(schedule.startDate, startDate);
  if (shift === 0) return schedule;
  const moved = moveSchedule(schedule, (day) => firstTidyingDay(plan, addDays(day, shift)));
  return { ...moved, startDate };
}
