import { isDeleted, type ItemCounts, type JourneyRecord, type RecordType } from '@tidy/domain';

/** What limits and unlocking need to know of a whole journey. Each write adjusts it. */
export interface Totals {
  /** Deleted and erased ones included. */
  records: number;
  /** The sum of `textLengthOf` over all records. */
  textLength: number;
  /** How many records of each type are not marked as deleted. */
  byType: Partial<Record<RecordType, number>>;
  /** The items that each category shows, by the category's id. */
  byCategory: Record<string, ItemCounts>;
}

export const noTotals = (): Totals => ({ records: 0, textLength: 0, byType: {}, byCategory: {} });

/** Ids, dates and times are no longer than this. The limit on records is enough for them. */
const SHORT_VALUE_LENGTH = 40;

/** The UTF-16 units in a record's long values. */
export function textLengthOf(
  record: { readonly fields: Readonly<Record<string, unknown>> } | null | undefined,
): number {
  let total = 0;
  for (const value of Object.values<unknown>(record?.fields ?? {})) {
    const { length } = value && typeof value === 'object' ? JSON.stringify(value) : String(value);
    if (length > SHORT_VALUE_LENGTH) total += length;
  }
  return total;
}

/** Adds a record's text and type to the totals, or takes them out. */
export function countRecord(totals: Totals, record: JourneyRecord, by: 1 | -1): void {
  totals.textLength += by * textLengthOf(record);
  if (isDeleted(record)) return;
  const { [record.type]: count = 0, ...others } = totals.byType;
  totals.byType = count + by === 0 ? others : { ...others, [record.type]: count + by };
}

/** Adds items to a category's counts, or takes them out. */
export function countItems(
  totals: Totals,
  categoryId: string,
  items: readonly (JourneyRecord | undefined)[],
  by: 1 | -1,
): void {
  let { itemCount, doneCount } = totals.byCategory[categoryId] ?? { itemCount: 0, doneCount: 0 };
  for (const item of items) {
    if (item?.type !== 'item' || item.fields.deleted) continue;
    itemCount += by;
    if (item.fields.done) doneCount += by;
  }
  totals.byCategory = { ...totals.byCategory, [categoryId]: { itemCount, doneCount } };
}
