import { CATEGORY_KINDS } from '../categories.ts';
import type { Day } from '../days.ts';
import type { Category, Journey } from '../journey.ts';
import type { Edit } from '../records.ts';
import { currentSchedule, type Schedule } from '../schedule.ts';
import { firstDayOf, planProblem, settledChoice } from './choice.ts';
import type { PlanChoice, PlanProblem } from './choice.ts';
import { doneItemsOf, openCount } from './progress.ts';
import { dealOut, spanStages, weekEach, type Stage } from './spread.ts';
import { dayBook, standingCategoryDates } from './standing-dates.ts';
import { tidyingDays, type TidyingDays } from './tidying-days.ts';

/** The fields of the plan's record that planning sets. */
export interface Plan extends PlanChoice {
  readonly schedule: Schedule;
}

export type Planning = { problem: PlanProblem; plan?: never } | { problem?: never; plan: Plan };

const WEEKS = { threeMonths: 13, sixMonths: 26 };

interface Work extends Stage {
  readonly category: Category;
  /** Its own date has passed, so its items go on following that date. */
  readonly stranded: boolean;
}

function openIdsOf({ subCategories }: Category): string[] {
  const ids: string[] = [];
  for (const { items } of subCategories) for (const { id, done } of items) if (!done) ids.push(id);
  return ids;
}

function workOf({ categories }: Journey, firstDay: Day): Work[] {
  return categories
    .filter(({ percent }) => percent < 100)
    .map((category) => {
      const stranded = category.dueDateEdited && category.dueDate < firstDay;
      const fixedDate = category.dueDateEdited && !stranded ? category.dueDate : null;
      return { category, stranded, fixedDate, openIds: openIdsOf(category) };
    });
}

/** A pace is for the whole list, so what is left of the list gets its share of the time. */
function dayCountOf(journey: Journey, choice: PlanChoice, days: TidyingDays): number {
  const { pace, finishDate, weekdays } = choice;
  if (finishDate) return days.countUntil(finishDate);
  const open = openCount(journey);
  const tidied = journey.categories.flatMap(doneItemsOf).filter(({ noneOwned }) => !noneOwned);
  const left = open / Math.max(open + tidied.length, 1);
  const weeks = pace === 'threeMonths' ? WEEKS.threeMonths : WEEKS.sixMonths;
  return Math.max(Math.ceil(weeks * weekdays.length * left), 1);
}

function scheduleFor(journey: Journey, choice: PlanChoice, today: Day): Schedule {
  const days = tidyingDays({ ...journey, ...choice }, firstDayOf(journey, today));
  const positionOf = (day: Day): number => days.countUntil(day) - 1;
  const work = workOf(journey, days.at(0));
  const spreads = choice.pace !== 'weekEach';
  const spans = spreads
    ? spanStages(work, dayCountOf(journey, choice, days), positionOf)
    : weekEach(work, positionOf);

  const categories = standingCategoryDates(journey);
  const { place, days: placed } = dayBook();
  for (const [nth, { category, openIds, stranded }] of work.entries()) {
    const span = spans[nth];
    if (!span) continue;
    categories[category.kind] = days.at(span.last);
    if (!spreads || stranded) continue;
    for (const { position, ids } of dealOut(openIds, span)) place(days.at(position), ids);
  }

  // What is done keeps the date that it had, so that looking back compares like with like.
  for (const category of journey.categories) {
    const followed = category.dueDateEdited ? category.dueDate : categories[category.kind];
    for (const { id, dueDate, dueDateEdited } of doneItemsOf(category)) {
      if (!dueDateEdited && (spreads || dueDate !== followed)) place(dueDate, [id]);
    }
  }

  return { startDate: journey.startDate, categories, days: placed() };
}

/** Gives all that is still open new dates from today on. It never touches a date the user set. */
export function planFrom(journey: Journey, wanted: PlanChoice, today: Day): Planning {
  const problem = planProblem(journey, wanted, today);
  if (problem) return { problem };
  const choice = settledChoice(wanted);
  return { plan: { ...choice, schedule: scheduleFor(journey, choice, today) } };
}

const isSameList = <T>(
  a: readonly T[],
  b: readonly T[],
  same: (a: T, b?: T) => boolean = Object.is,
): boolean => a.length === b.length && a.every((each, nth) => same(each, b[nth]));

export function isAdopted(
  journey: Journey,
  { pace, finishDate, weekdays, schedule }: Plan,
): boolean {
  const { days } = currentSchedule(journey);
  const categories = standingCategoryDates(journey);
  return (
    pace === journey.pace &&
    finishDate === journey.finishDate &&
    isSameList(weekdays, journey.weekdays) &&
    CATEGORY_KINDS.every((kind) => categories[kind] === schedule.categories[kind]) &&
    isSameList(days, schedule.days, (a, b) => a.day === b?.day && isSameList(a.itemIds, b.itemIds))
  );
}

export function adoptPlan({ id }: Pick<Journey, 'id'>, plan: Plan): Edit[] {
  return [{ type: 'plan', id, set: plan }];
}
