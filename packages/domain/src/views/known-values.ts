import { fieldOf, recordTypes, type JourneyRecord } from '../records.ts';

/**
 * A record as this build can show it, or null. A newer server may send a value that it has never
 * heard of. The stored record keeps that value, so an update of the app finds it there.
 */
export function withKnownValues<R extends JourneyRecord>(record: R): R | null {
  const choice = recordTypes[record.type].choice;
  if (!choice || choice.known.includes(fieldOf(record, choice.field))) return record;
  const { field, fallback } = choice;
  return fallback ? { ...record, fields: { ...record.fields, [field]: fallback } } : null;
}
