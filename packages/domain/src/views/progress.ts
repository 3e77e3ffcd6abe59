import { CATEGORY_KINDS, percentDone } from '../categories.ts';
import type { Category, Journey, SubCategory } from '../journey.ts';

export function categoryProgress(
  subCategories: readonly SubCategory[],
  unlocked: boolean,
): Pick<Category, 'status' | 'percent' | 'doneCount' | 'itemCount'> {
  let itemCount = 0;
  let doneCount = 0;
  for (const { items } of subCategories) {
    itemCount += items.length;
    for (const item of items) if (item.done) doneCount += 1;
  }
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
