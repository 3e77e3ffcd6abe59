import {
  categoryStates,
  isDeleted,
  isPrivateType,
  parentIdOf,
  type JourneyRecord,
} from '@tidy/domain';
import type { LoadedRows } from './loaded-rows.ts';
import { completedKinds, type JourneyWrite } from './pending-write.ts';
import type { Reads } from './reads.ts';
import { countRecord } from './totals.ts';

/**
 * A piece of the komono checklist in which the user wrote nothing. Its id follows from its
 * template key, so if it were erased it could never be added again.
 */
const isUnusedPiece = ({ type, fields, stamps }: JourneyRecord): boolean =>
  type === 'item' &&
  'templateKey' in stamps &&
  stamps.title === stamps.templateKey &&
  fields.notes === '' &&
  !fields.home;

export function readsToErase(expiredIds: readonly string[]): Reads {
  return ({ totals }) => [
    { withAncestors: [...expiredIds, ...Object.keys(totals.byCategory)] },
    { descendantsOf: expiredIds },
  ];
}

/**
 * The write that erases those of the expired records which are still deleted, and all beneath
 * them. The ids stay, so that a device which was away learns of it and cannot bring them back.
 */
export function eraseExpired(loaded: LoadedRows, expiredIds: readonly string[]): JourneyWrite {
  const expired = new Set(expiredIds);
  const isDue = (record: JourneyRecord | undefined): boolean => {
    if (!record) return false;
    if (expired.has(record.id) && isDeleted(record)) return true;
    const parentId = parentIdOf(record);
    return parentId !== null && isDue(loaded.find(parentId));
  };
  const due = loaded.records().filter((record) => isDue(record) && !isUnusedPiece(record));

  // The categories' counts stay, since these items left them when they were deleted.
  const totals = { ...loaded.totals };
  for (const record of due) countRecord(totals, record, -1);
  const rows = due.map(({ id, type }, nth) => ({
    id,
    version: loaded.version + nth + 1,
    record: null,
    wasPrivate: isPrivateType(type),
  }));
  const completed = completedKinds(categoryStates(totals.byCategory, loaded.find));
  return { rows, version: loaded.version + rows.length, totals, completed };
}
