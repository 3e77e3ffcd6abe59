import { v5 } from 'uuid';
import type { CategoryKind } from '../categories.ts';
import type { Entry } from './list.ts';
import { sameness } from './words.ts';

const ROUND_DIGITS = 3;
const LAST_ROUND = 16 ** ROUND_DIGITS - 1;

/** The part of an imported record's id that comes from its content, and so is the same anywhere. */
export function stemOf(id: string): string {
  return id.slice(0, -ROUND_DIGITS);
}

export function stemFor(content: readonly unknown[]): string {
  return stemOf(v5(JSON.stringify(content), v5.URL));
}

/** Stored items carry these stems, so what goes into one must never change. */
export function itemStem(
  journeyId: string,
  kind: CategoryKind,
  entry: Omit<Entry, 'number' | 'kind' | 'doneOn'>,
): string {
  const { subCategory, title, notes, home, done, dueDate } = entry;
  return stemFor([
    journeyId,
    kind,
    sameness(subCategory),
    sameness(title),
    notes,
    home,
    done,
    dueDate,
  ]);
}

/** An id that was made from content is a UUID of version 5, and a random one is not. */
export const hasStem = (id: string): boolean => id[14] === '5';

/**
 * Two devices that import one list make the same ids, whenever they do it, so their items merge.
 * An erased id is refused for good, so a list that was deleted long ago comes in under the next.
 */
export function idFrom(stem: string, isErased: (id: string) => boolean): string {
  const idIn = (round: number): string => stem + round.toString(16).padStart(ROUND_DIGITS, '0');
  let round = 0;
  while (round < LAST_ROUND && isErased(idIn(round))) round += 1;
  return idIn(round);
}
