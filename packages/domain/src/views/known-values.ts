import { CATEGORY_KINDS } from '../categories.ts';
import { CHECK_UP_ANSWERS, DESTINATIONS, PACES } from '../choices.ts';
import { PHOTO_PHASES } from '../photos.ts';
import { fieldOf, type JourneyRecord, type RecordType } from '../records.ts';

interface Choice {
  readonly field: string;
  readonly known: readonly unknown[];
  /** Shown in place of an unknown value. Without one, the record is not shown. */
  readonly fallback?: string;
}

const CHOICES: { readonly [T in RecordType]?: Choice } = {
  plan: { field: 'pace', known: PACES, fallback: 'weekEach' },
  category: { field: 'kind', known: CATEGORY_KINDS },
  photo: { field: 'phase', known: PHOTO_PHASES },
  bag: { field: 'destination', known: DESTINATIONS, fallback: 'notSure' },
  checkUp: { field: 'answer', known: CHECK_UP_ANSWERS, fallback: 'skipped' },
};

/**
 * A record as this build can show it, or null. A newer server may send a value that it has never
 * heard of. The stored record keeps that value, so an update of the app finds it there.
 */
export function withKnownValues<R extends JourneyRecord>(record: R): R | null {
  const choice = CHOICES[record.type];
  if (!choice || choice.known.includes(fieldOf(record, choice.field))) return record;
  const { field, fallback } = choice;
  return fallback ? { ...record, fields: { ...record.fields, [field]: fallback } } : null;
}
