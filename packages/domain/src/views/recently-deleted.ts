import { isDeleted, type Edit, type JourneyRecord, type RecordOf } from '../records.ts';

/** How long a deleted record can be brought back. The server then erases it, with its photos. */
export const DAYS_UNTIL_ERASED = 30;

const DAY_MS = 86_400_000;
const RESTORABLE_TYPES = ['item', 'subCategory', 'bag', 'photo', 'farewell'] as const;

type RestorableRecord = Extract<JourneyRecord, { type: (typeof RESTORABLE_TYPES)[number] }>;

export interface Deletion {
  readonly record: RestorableRecord;
  /** In epoch milliseconds. */
  readonly deletedAt: number;
  /** The items that went with a sub-category, and come back with it. */
  readonly items: readonly RecordOf<'item'>[];
}

/** Counts a part of a day as a day, so it is 0 or less only once the time is up. */
export function daysLeftToRestore(deletedAt: number, now: number): number {
  return DAYS_UNTIL_ERASED - Math.floor(Math.max(0, now - deletedAt) / DAY_MS);
}

const isRestorable = (record: JourneyRecord): record is RestorableRecord =>
  isDeleted(record) && RESTORABLE_TYPES.some((type) => type === record.type);

/** The app deletes a list's items with it, under one stamp. A program may mark only the list. */
const wentWith = (item: RecordOf<'item'>, list: JourneyRecord): boolean =>
  !isDeleted(item) || item.stamps.deleted === list.stamps.deleted;

/** One entry for each thing that was deleted and has not been erased yet. */
export function deletionsIn(records: readonly JourneyRecord[]): Deletion[] {
  const deletions = new Map<string, Deletion & { items: RecordOf<'item'>[] }>();
  for (const record of records.filter(isRestorable)) {
    deletions.set(record.id, { record, deletedAt: record.stamps.deleted ?? 0, items: [] });
  }
  for (const item of records.filter((record) => record.type === 'item')) {
    const list = deletions.get(item.fields.subCategoryId);
    if (!list || !wentWith(item, list.record)) continue;
    list.items.push(item);
    deletions.delete(item.id);
  }
  return [...deletions.values()];
}

/** Whatever held the record and was deleted since comes back too, as it does for any edit. */
export function undoDeletion({ record, items }: Deletion): Edit[] {
  return [record, ...items.filter(isDeleted)].map(({ type, id }) => ({
    type,
    id,
    set: { deleted: false },
  }));
}
