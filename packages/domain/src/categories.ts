import { addDays, type Day } from './days.ts';

/** The method's five categories, in the order in which they are tidied. */
export const CATEGORY_KINDS = ['clothing', 'books', 'papers', 'komono', 'sentimental'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const DAYS_PER_CATEGORY = 7;

export function isCategoryKind(value: unknown): value is CategoryKind {
  return CATEGORY_KINDS.some((kind) => kind === value);
}

/** 1 for clothing, 5 for sentimental. */
export function categoryNumber(kind: CategoryKind): number {
  return CATEGORY_KINDS.indexOf(kind) + 1;
}

export function suggestedDueDate(startDate: Day, kind: CategoryKind): Day {
  return addDays(startDate, DAYS_PER_CATEGORY * categoryNumber(kind));
}

/** Rounded down. Multiplying first keeps 29 of 50 at 58, where dividing first gives 57. */
export function percentDone(done: number, total: number): number {
  return total === 0 ? 0 : Math.floor((done * 100) / total);
}
