import { CATEGORY_KINDS, percentDone } from '../categories.ts';
import type { Category, Journey, SubCategory } from '../journey.ts';

export type ItemCounts = Pick<Category, 'itemCount' | 'doneCount'>;

export function countItemsIn(subCategories: readonly SubCategory[]): ItemCounts {
  let itemCount = 0;
  let doneCount = 0;
  for (const { items } of subCategories) {
    itemCount += items.length;
    for (const item of items) if (item.done) doneCount += 1;
  }
  return { itemCount, doneCount };
}

export function categoryProgress(
  { itemCount, doneCount }: ItemCounts,
  unlocked: boolean,
): ItemCounts & Pick<Category, 'status' | 'percent'> {
  const percent = percentDone(doneCount, itemCount);
  const unlockedStatus = percent === 100 ? 'completed' : 'active';
  return { status: unlocked ? unlockedStatus : 'locked', percent, doneCount, itemCount };
}

export function overallProgress(
  categories: readonly Category[],
): Pick<Journey, 'completedCount' | 'overallPercent'> {
  const completedCount = categories.filter(({ status }) => status === 'completed').length;
  return { completedCount, overallPercent: percentDone(completedCount, CATEGORY_KINDS.length) };
}
