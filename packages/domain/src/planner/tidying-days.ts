import { addDays, type Day } from '../days.ts';
import { firstTidyingDay, withinCalendar, type Calendar } from '../schedule.ts';

/** The days on which someone can tidy, from a first day on, as a row without an end. */
export interface TidyingDays {
  readonly at: (position: number) => Day;
  /** How many of them lie on or before a day. */
  readonly countUntil: (day: Day) => number;
}

export function tidyingDays(calendar: Calendar, from: Day): TidyingDays {
  let latest = firstTidyingDay(calendar, from);
  const days = [latest];

  function dayAt(position: number): Day {
    while (days.length <= position) {
      latest = firstTidyingDay(calendar, addDays(latest, 1));
      days.push(latest);
    }
    return days[position] ?? latest;
  }

  function countUntil(day: Day): number {
    let count = 0;
    while (dayAt(count) <= day) count += 1;
    return count;
  }

  return { at: (position) => withinCalendar(dayAt(position)), countUntil };
}
