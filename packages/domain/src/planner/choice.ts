import { EVERY_WEEKDAY } from '../choices.ts';
import { daysBetween, isDay, type Day } from '../days.ts';
import type { Journey } from '../journey.ts';
import { firstTidyingDay } from '../schedule.ts';

export type PlanChoice = Pick<Journey, 'pace' | 'finishDate' | 'weekdays'>;

/** What a plan has to fit into. */
export type JourneyStart = Pick<Journey, 'startDate' | 'pause'>;

export type PlanProblem =
  | 'noWeekdays'
  | 'noFinishDate'
  | 'finishInPast'
  | 'finishBeforeStart'
  | 'finishTooFar'
  | 'noDayToTidy';

export const MAX_PLAN_YEARS = 5;

export const firstDayOf = ({ startDate }: JourneyStart, today: Day): Day =>
  startDate > today ? startDate : today;

/** Drops the answers that the pace does not ask for. */
export function settledChoice({ pace, finishDate, weekdays }: PlanChoice): PlanChoice {
  return {
    pace,
    finishDate: pace === 'byDate' ? finishDate : null,
    weekdays: EVERY_WEEKDAY.filter((weekday) => pace === 'weekEach' || weekdays.includes(weekday)),
  };
}

/** Why no plan can be made of a choice, or null when one can. */
export function planProblem(
  start: JourneyStart,
  choice: PlanChoice,
  today: Day,
): PlanProblem | null {
  const { pace, finishDate, weekdays } = settledChoice(choice);
  if (weekdays.length === 0) return 'noWeekdays';
  if (pace !== 'byDate') return null;
  if (!finishDate || !isDay(finishDate)) return 'noFinishDate';
  if (finishDate < today) return 'finishInPast';
  if (finishDate < start.startDate) return 'finishBeforeStart';
  const from = firstDayOf(start, today);
  if (daysBetween(from, finishDate) > MAX_PLAN_YEARS * 365.25) return 'finishTooFar';
  const first = firstTidyingDay({ weekdays, pause: start.pause }, from);
  return first > finishDate ? 'noDayToTidy' : null;
}
