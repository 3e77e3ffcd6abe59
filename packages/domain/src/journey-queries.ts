import type { CategoryKind } from './categories.ts';
import { daysBetween, type Day } from './days.ts';
import type { Category, Item, Journey, SubCategory } from './journey.ts';
import { isPaused } from './pause.ts';
import { MAX_ITEMS, MAX_SUB_CATEGORIES } from './records.ts';

export interface PlacedItem {
  readonly item: Item;
  readonly subCategory: SubCategory;
  readonly category: Category;
}

export function findCategory(journey: Journey, kind: CategoryKind): Category | undefined {
  return journey.categories.find((category) => category.kind === kind);
}

/** The first that is unlocked and unfinished. */
export function activeCategory(journey: Journey): Category | undefined {
  return journey.categories.find(({ status }) => status === 'active');
}

export function findItem(journey: Journey, id: string): PlacedItem | undefined {
  for (const category of journey.categories) {
    for (const subCategory of category.subCategories) {
      const item = subCategory.items.find((candidate) => candidate.id === id);
      if (item) return { item, subCategory, category };
    }
  }
  return undefined;
}

export function subCategoriesOf({ categories }: Journey): SubCategory[] {
  return categories.flatMap(({ subCategories }) => subCategories);
}

export function itemsOf(category: Category): Item[] {
  // Not `flatMap`, which copies one element at a time and is slow with thousands of items.
  return new Array<Item>().concat(...category.subCategories.map(({ items }) => items));
}

/** What the user can work on now, in list order. Nothing in a locked category counts. */
export function openItems(journey: Journey): Item[] {
  return journey.categories
    .filter(({ status }) => status === 'active')
    .flatMap((category) => itemsOf(category).filter(({ done }) => !done));
}

/** The open item with the earliest date; among equals, the first in the list. */
export function nextDueItem(journey: Journey, among = openItems(journey)): PlacedItem | undefined {
  let next: Item | undefined;
  for (const item of among) if (!next || item.dueDate < next.dueDate) next = item;
  return next && findItem(journey, next.id);
}

export function overdueItems(journey: Journey, today: Day): Item[] {
  if (isPaused(journey, today)) return [];
  return openItems(journey).filter(({ dueDate }) => dueDate < today);
}

/** The day on which the last of the unfinished categories is due. Null once all are done. */
export function plannedFinish({ categories }: Pick<Journey, 'categories'>): Day | null {
  return categories
    .filter(({ percent }) => percent < 100)
    .reduce<Day | null>((last, { dueDate }) => (last && last > dueDate ? last : dueDate), null);
}

export function isFinished(journey: Journey): boolean {
  return journey.overallPercent === 100;
}

/** 1 on the start date; 0 or less before it. */
export function dayOfJourney(journey: Journey, today: Day): number {
  return daysBetween(journey.startDate, today) + 1;
}

/** The categories that are completed in `after` and were not in `before`. */
export function newlyCompleted(before: Journey, after: Journey): Category[] {
  return after.categories.filter(
    ({ kind, status }) =>
      status === 'completed' && findCategory(before, kind)?.status !== 'completed',
  );
}

/** How many more items the journey can take. */
export function roomForItems({ categories }: Journey): number {
  return Math.max(0, MAX_ITEMS - categories.reduce((sum, { itemCount }) => sum + itemCount, 0));
}

export function roomForSubCategories(journey: Journey): number {
  return Math.max(0, MAX_SUB_CATEGORIES - subCategoriesOf(journey).length);
}

export function awaitsKomonoAnswers(journey: Journey): boolean {
  return journey.komonoAnswers === null && findCategory(journey, 'komono')?.status === 'active';
}
