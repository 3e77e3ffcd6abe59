import type { Day } from '../days.ts';
import type { Journey } from '../journey.ts';
import { itemsOf } from '../journey-queries.ts';
import { currentSchedule, daysOfItems, scheduledDay, type Schedule } from '../schedule.ts';

export interface DayOfItems {
  readonly day: Day;
  readonly ids: readonly string[];
}

export const asScheduled = (days: readonly DayOfItems[]): Schedule['days'] =>
  days.map(({ day, ids }) => scheduledDay(day, ids));

/** Gathers items under their days. */
export function dayBook(): {
  place: (day: Day, ids: string[]) => void;
  days: () => DayOfItems[];
} {
  const idsByDay = new Map<Day, string[]>();
  return {
    place(day, ids) {
      const known = idsByDay.get(day);
      if (known) known.push(...ids);
      else idsByDay.set(day, ids);
    },
    days: () =>
      [...idsByDay].map(([day, ids]) => ({ day, ids })).sort((a, b) => (a.day < b.day ? -1 : 1)),
  };
}

/** The date that each category has, or would have without the one that the user gave it. */
export function currentCategoryDates(journey: Journey): Schedule['categories'] {
  const dates = { ...currentSchedule(journey).categories };
  for (const { kind, dueDate, dueDateEdited } of journey.categories) {
    if (!dueDateEdited) dates[kind] = dueDate;
  }
  return dates;
}

/** The dates that the journey shows, as a schedule. Some may have come from `plannedDate`. */
export function datesAsSchedule(journey: Journey): Schedule {
  const scheduled = daysOfItems(currentSchedule(journey));
  const { place, days } = dayBook();
  for (const category of journey.categories) {
    for (const { id, dueDate, dueDateEdited } of itemsOf(category)) {
      const day = dueDateEdited || dueDate === category.dueDate ? scheduled.get(id) : dueDate;
      if (day) place(day, [id]);
    }
  }
  return {
    startDate: journey.startDate,
    categories: currentCategoryDates(journey),
    days: asScheduled(days()),
  };
}
