import type { Day } from '../days.ts';
import { setCategoryDueDate, setItemDueDate } from '../edits.ts';
import { itemsOf } from '../journey-queries.ts';
import type { Category, Item, Journey } from '../journey.ts';
import type { Edit } from '../records.ts';

/** Unfinished things with a date that the user set. No plan moves those without being told to. */
export interface OwnDates {
  readonly categories: readonly Category[];
  readonly items: readonly Item[];
}

/** In locked categories too. */
export function ownDates(journey: Journey, today: Day): { passed: OwnDates; ahead: OwnDates } {
  const categories = journey.categories.filter((each) => each.dueDateEdited && each.percent < 100);
  const items = journey.categories.flatMap((category) =>
    itemsOf(category).filter(({ dueDateEdited, done }) => dueDateEdited && !done),
  );
  const where = (test: (thing: { dueDate: Day }) => boolean): OwnDates => ({
    categories: categories.filter(test),
    items: items.filter(test),
  });
  return {
    passed: where(({ dueDate }) => dueDate < today),
    ahead: where(({ dueDate }) => dueDate >= today),
  };
}

/** Gives the dates up, so that these things follow the plan from now on. */
export function giveUpOwnDates({ categories, items }: OwnDates): Edit[] {
  return [
    ...categories.flatMap((category) => setCategoryDueDate(category, null)),
    ...items.flatMap((item) => setItemDueDate(item, null)),
  ];
}
