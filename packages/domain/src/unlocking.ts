import { categoryNumber } from './categories.ts';
import type { Category, Journey } from './journey.ts';
import { newlyCompleted } from './journey-queries.ts';
import type { EditOf, JourneyRecord } from './records.ts';
import { categoryProgress, type ItemCounts } from './views/progress.ts';

/** All that unlocking needs to know of a category. */
export type CategoryState = Pick<Category, 'id' | 'kind' | 'status' | 'percent' | 'completedAt'>;

/** The categories in their order, from their counts alone, so that the server need not read items. */
export function categoryStates(
  countsById: Readonly<Record<string, ItemCounts>>,
  find: (id: string) => JourneyRecord | undefined,
): CategoryState[] {
  return Object.entries(countsById)
    .flatMap(([id, counts]) => {
      const record = find(id);
      if (record?.type !== 'category') return [];
      const { kind, unlocked, completedAt } = record.fields;
      return { id, kind, completedAt, ...categoryProgress(counts, unlocked) };
    })
    .sort((a, b) => categoryNumber(a.kind) - categoryNumber(b.kind));
}

/**
 * What follows from a merge, on the device and on the server alike: a completed category notes
 * the time and unlocks the next, which may have been ticked ahead and so complete in turn.
 */
export function followUpEdits(
  before: readonly CategoryState[],
  after: readonly CategoryState[],
  at: number,
): EditOf<'category'>[] {
  const edits: EditOf<'category'>[] = [];
  let previousCompleted = false;
  for (const { id, kind, status, percent, completedAt } of after) {
    const unlocks: boolean = status === 'locked' && previousCompleted;
    const completed: boolean = status === 'completed' || (unlocks && percent === 100);
    const earlier = before.find((category) => category.kind === kind);
    // If the same changes set `completedAt`, that time is kept: the last tick may be days old.
    const needsTime =
      completed && earlier?.status !== 'completed' && earlier?.completedAt === completedAt;

    if (unlocks) edits.push({ type: 'category', id, set: { unlocked: true } });
    if (needsTime) {
      edits.push({ type: 'category', id, set: { completedAt: new Date(at).toISOString() } });
    }
    previousCompleted = completed;
  }
  return edits;
}

/** For Undo: a category that a change reopened is completed as of its old day, not as of now. */
export function restoreCompletions(before: Journey, after: Journey): EditOf<'category'>[] {
  return newlyCompleted(after, before).flatMap(({ id, completedAt }) => {
    if (!completedAt) return [];
    // An unchanged time would count as none given, and be replaced by the present.
    const set = { completedAt: new Date(Date.parse(completedAt) + 1).toISOString() };
    return [{ type: 'category', id, set }];
  });
}

/** Whether the ticks so far call for this edit of a category, so that a helper may make it too. */
export function followsFromTicks(
  categories: readonly CategoryState[],
  id: string,
  set: object,
): boolean {
  const nth = categories.findIndex((category) => category.id === id);
  return Object.entries(set).every(([field, value]) =>
    field === 'unlocked'
      ? categories[nth - 1]?.status === 'completed'
      : field === 'completedAt' && value !== null && categories[nth]?.status === 'completed',
  );
}
