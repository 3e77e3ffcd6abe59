import { EVERY_WEEKDAY, FORECAST_DAYS } from '../choices.ts';
import { addDays, daysBetween, localDay, type Day } from '../days.ts';
import type { Item, Journey } from '../journey.ts';
import { isPaused, pausesOf } from '../pause.ts';
import { MAX_PLAN_YEARS } from './choice.ts';
import { doneItemsOf, openCount } from './progress.ts';
import { tidyingDays } from './tidying-days.ts';

export interface Forecast {
  readonly itemsPerWeek: number;
  /** Null when it lies further off than any plan. */
  readonly finishDate: Day | null;
}

const ENOUGH = { items: 5, daysWithWork: 3, daysWatched: 7 };

/** Items that were marked in one go share an instant, and say nothing about anyone's pace. */
function daysOfWork(items: readonly Item[]): Day[] {
  const ticksAt = new Map<string, number>();
  for (const { doneAt, noneOwned } of items) {
    if (doneAt && !noneOwned) ticksAt.set(doneAt, (ticksAt.get(doneAt) ?? 0) + 1);
  }
  return [...ticksAt].filter(([, count]) => count === 1).map(([at]) => localDay(new Date(at)));
}

function countUnpaused(journey: Journey, first: Day, last: Day): number {
  const pauses = pausesOf(journey);
  const days = Array.from({ length: daysBetween(first, last) + 1 }, (_, n) => addDays(first, n));
  return days.filter((day) => !pauses.some((pause) => isPaused({ pause }, day))).length;
}

/** When the rest is done at the pace of the last eight weeks. Null until there is enough to go on. */
export function forecast(journey: Journey, today: Day): Forecast | null {
  const open = openCount(journey);
  const worked = daysOfWork(journey.categories.flatMap(doneItemsOf));
  const began = worked.reduce((first, day) => (day < first ? day : first), today);
  const remembered = addDays(today, 1 - FORECAST_DAYS);
  const since = began > remembered ? began : remembered;
  const recent = worked.filter((day) => since <= day && day <= today);
  const daysWatched = countUnpaused(journey, since, today);
  const isEnough =
    recent.length >= ENOUGH.items &&
    new Set(recent).size >= ENOUGH.daysWithWork &&
    daysWatched >= ENOUGH.daysWatched;
  if (open === 0 || !isEnough) return null;

  const daysNeeded = Math.ceil((open * daysWatched) / recent.length);
  const ahead = tidyingDays({ weekdays: EVERY_WEEKDAY, pause: journey.pause }, addDays(today, 1));
  return {
    itemsPerWeek: (recent.length * 7) / daysWatched,
    finishDate: daysNeeded > MAX_PLAN_YEARS * 365 ? null : ahead.at(daysNeeded - 1),
  };
}
