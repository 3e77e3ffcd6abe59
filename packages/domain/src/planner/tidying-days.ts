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
  const counted = { until: from, count: 0 };

  function dayAt(position: number): Day {
    while (days.length <= position) {
      latest = firstTidyingDay(calendar, addDays(latest, 1));
      days.push(latest);
    }
    return days[position] ?? latest;
  }

  function countUntil(day: Day): number {
    // Callers ask for ever later days, so the count goes on from the last answer instead of starting over.
    if (day < counted.until) counted.count = 0;
    while (dayAt(counted.count) <= day) counted.count += 1;
    counted.until = day;
    return counted.count;
  }

  return { at: (position) => withinCalendar(dayAt(position)), countUntil };
}
