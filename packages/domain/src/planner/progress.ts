import { itemsOf } from '../journey-queries.ts';
import type { Category, Item, Journey } from '../journey.ts';

/** In locked categories too. */
export function openCount({ categories }: Journey): number {
  return categories.reduce((sum, { itemCount, doneCount }) => sum + itemCount - doneCount, 0);
}

export function doneItemsOf(category: Category): Item[] {
  return category.doneCount === 0 ? [] : itemsOf(category).filter(({ done }) => done);
}
