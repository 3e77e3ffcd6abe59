import { itemsOf, subCategoriesOf } from '../journey-queries.ts';
import type { Category, Item, Journey } from '../journey.ts';

/** In locked categories too. */
export function openCount({ categories }: Journey): number {
  return categories.reduce((sum, { itemCount, doneCount }) => sum + itemCount - doneCount, 0);
}

export function doneItemsOf(category: Category): Item[] {
  return category.doneCount === 0 ? [] : itemsOf(category).filter(({ done }) => done);
}

/** The open items whose date the user set, which no plan moves. */
export function handSetCount(journey: Journey): number {
  let count = 0;
  for (const { items } of subCategoriesOf(journey)) {
    for (const { done, dueDateEdited } of items) if (dueDateEdited && !done) count += 1;
  }
  return count;
}
