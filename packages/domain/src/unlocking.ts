import type { Journey } from './journey.ts';
import { findCategory, newlyCompleted } from './journey-queries.ts';
import type { EditOf } from './records.ts';

/**
 * What follows from a merge, on the device and on the server alike: a completed category notes
 * the time and unlocks the next, which may have been ticked ahead and so complete in turn.
 */
export function followUpEdits(before: Journey, after: Journey, at: number): EditOf<'category'>[] {
  const edits: EditOf<'category'>[] = [];
  let previousCompleted = false;
  for (const { id, kind, status, percent, completedAt } of after.categories) {
    const unlocks: boolean = status === 'locked' && previousCompleted;
    const completed: boolean = status === 'completed' || (unlocks && percent === 100);
    const earlier = findCategory(before, kind);
    // A merge that brings its own time knows better: the tick may have been made days ago.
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
