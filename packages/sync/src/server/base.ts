import { textRules, UNITS_PER_CHARACTER } from '@tidy/domain';
import type { Change } from '../merge.ts';
import type { SentChange } from '../protocol.ts';

const MOST_VALUES = 20;
const LONGEST_TEXT = textRules.notes.max * UNITS_PER_CHARACTER;
/** Room for the ids of all the sittings that a journey may hold, should they be on one item. */
const LONGEST_CHILDREN = 400_000;

export const BASE_RULE = `base must hold only text or null: at most ${MOST_VALUES} values of up to ${LONGEST_TEXT} UTF-16 units, or ${LONGEST_CHILDREN} in children.`;

export function isBase(base: SentChange['base']): base is Change['base'] {
  const entries = Object.entries(base ?? {});
  const fits = ([field, value]: [string, unknown]): boolean => {
    const longest = field === 'children' ? LONGEST_CHILDREN : LONGEST_TEXT;
    return value === null || (typeof value === 'string' && value.length <= longest);
  };
  return entries.length <= MOST_VALUES && entries.every(fits);
}
