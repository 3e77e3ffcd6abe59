import { buildJourney, isDeleted } from '@tidy/domain';
import { textLengthOf, type RecordRow, type Totals } from '../server/index.ts';

/** A journey's totals from all of its rows, to hold against those that writes have adjusted. */
export function recount(all: Iterable<Pick<RecordRow, 'record'>>): Totals {
  const rows = [...all];
  const records = rows.flatMap(({ record }) => record ?? []);
  const byType: Totals['byType'] = {};
  for (const record of records) {
    if (!isDeleted(record)) byType[record.type] = (byType[record.type] ?? 0) + 1;
  }
  const categories = buildJourney(records)?.categories ?? [];
  return {
    records: rows.length,
    textLength: records.reduce((sum, record) => sum + textLengthOf(record), 0),
    byType,
    byCategory: Object.fromEntries(
      categories.map(({ id, itemCount, doneCount }) => [id, { itemCount, doneCount }]),
    ),
  };
}
