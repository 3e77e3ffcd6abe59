import { CATEGORY_KINDS } from '../categories.ts';
import type { Day } from '../days.ts';
import type { Category, Journey } from '../journey.ts';
import type { Edit } from '../records.ts';
import { currentSchedule, idsOn, type Schedule } from '../schedule.ts';
import { firstDayOf, planProblem, settledChoice } from './choice.ts';
import type { PlanChoice, PlanProblem } from './choice.ts';
import { doneItemsOf, openCount } from './progress.ts';
import { dealOut, spanStages, weekEach, type Span, type Stage } from './spread.ts';
import { asScheduled, dayBook, currentCategoryDates, type DayOfItems } from './current-dates.ts';
import { tidyingDays, type TidyingDays } from './tidying-days.ts';

export interface Plan extends PlanChoice {
  readonly categories: Schedule['categories'];
  /** Worked out on demand, since it goes through every item and a preview does without it. */
  readonly days: () => DayOfItems[];
}

export type Planning = { problem: PlanProblem; plan?: never } | { problem?: never; plan: Plan };

const WEEKS = { threeMonths: 13, sixMonths: 26 };

interface Work extends Stage {
  readonly category: Category;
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
      const { itemCount, doneCount, dueDate, dueDateEdited } = category;
      // The plan ignores a date that the user set once it has passed. It still shows until they reset it.
      const fixedDate = dueDateEdited && dueDate >= firstDay ? dueDate : null;
      return { category, fixedDate, openCount: itemCount - doneCount };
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

function planOf(journey: Journey, choice: PlanChoice, today: Day): Plan {
  const days = tidyingDays({ ...journey, ...choice }, firstDayOf(journey, today));
  const positionOf = (day: Day): number => days.countUntil(day) - 1;
  const work = workOf(journey, days.at(0));
  const spreads = choice.pace !== 'weekEach';
  const spans = spreads
    ? spanStages(work, dayCountOf(journey, choice, days), positionOf)
    : weekEach(work, positionOf);

  const categories = currentCategoryDates(journey);
  const toDeal: { category: Category; span: Span }[] = [];
  for (const [nth, { category }] of work.entries()) {
    const span = spans[nth];
    if (!span) continue;
    categories[category.kind] = days.at(span.last);
    if (spreads) toDeal.push({ category, span });
  }

  function placeItems(): DayOfItems[] {
    const { place, days: placed } = dayBook();
    for (const { category, span } of toDeal) {
      for (const { position, ids } of dealOut(openIdsOf(category), span))
        place(days.at(position), ids);
    }
    // What is done keeps the date that it had, so that looking back compares like with like.
    for (const category of journey.categories) {
      const followed = category.dueDateEdited ? null : categories[category.kind];
      for (const { id, dueDate, dueDateEdited } of doneItemsOf(category)) {
        if (!dueDateEdited && (spreads || dueDate !== followed)) place(dueDate, [id]);
      }
    }
    return placed();
  }

  return { ...choice, categories, days: placeItems };
}

/** Gives all that is still open new dates from today on. It never touches a date the user set. */
export function planFrom(journey: Journey, wanted: PlanChoice, today: Day): Planning {
  const problem = planProblem(journey, wanted, today);
  if (problem) return { problem };
  return { plan: planOf(journey, settledChoice(wanted), today) };
}

const isSameList = <A, B>(
  a: readonly A[],
  b: readonly B[],
  same: (a: A, b?: B) => boolean = Object.is,
): boolean => a.length === b.length && a.every((each, nth) => same(each, b[nth]));

export function isAdopted(journey: Journey, plan: Plan): boolean {
  const categories = currentCategoryDates(journey);
  return (
    plan.pace === journey.pace &&
    plan.finishDate === journey.finishDate &&
    isSameList(plan.weekdays, journey.weekdays) &&
    CATEGORY_KINDS.every((kind) => categories[kind] === plan.categories[kind]) &&
    isSameList(
      currentSchedule(journey).days,
      plan.days(),
      (current, planned) => current.day === planned?.day && isSameList(idsOn(current), planned.ids),
    )
  );
}

/** The fields of the plan's record that planning sets. */
export function fieldsOfPlan(
  { startDate }: Journey,
  { categories, days, ...choice }: Plan,
): PlanChoice & { schedule: Schedule } {
  return { ...choice, schedule: { startDate, categories, days: asScheduled(days()) } };
}

export function adoptPlan(journey: Journey, plan: Plan): Edit[] {
  return [{ type: 'plan', id: journey.id, set: fieldsOfPlan(journey, plan) }];
}
