import {
  buildJourney,
  maySee,
  reviseJourney,
  type Journey,
  type JourneyRecord,
  type Role,
} from '@tidy/domain';
import { VersionedMap } from './versioned-map.ts';

export interface LedgerEntry {
  readonly id: string;
  /** The journey's counter at this record's last write. No two entries share one. */
  readonly version: number;
  /** Null once erased. */
  readonly record: JourneyRecord | null;
  /** Of an erased record: only the owner ever saw it, so nobody else is told its id. */
  readonly wasPrivate?: boolean;
}

/** All that the server holds of one journey. Never changed in place, so it is safe to cache. */
export interface Ledger {
  readonly version: number;
  readonly entries: VersionedMap<LedgerEntry>;
  /** The sum of `textLengthOf` over its records. */
  readonly textLength: number;
}

export const emptyLedger: Ledger = { version: 0, entries: new VersionedMap(), textLength: 0 };

export function recordIn({ entries }: Ledger, id: string): JourneyRecord | undefined {
  return entries.get(id)?.record ?? undefined;
}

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

// A write needs the journey before it, the journey after it, and that one again to store it.
const journeys = new WeakMap<Ledger, Journey | null>();

/** Brings a ledger up to date with later entries, each id once and in order of version. */
export function foldEntries(ledger: Ledger, later: readonly LedgerEntry[]): Ledger {
  const last = later.at(-1);
  if (!last) return ledger;
  let { textLength } = ledger;
  for (const { id, record } of later) {
    textLength += textLengthOf(record) - textLengthOf(recordIn(ledger, id));
  }
  const after = { version: last.version, entries: ledger.entries.with(later), textLength };
  const known = journeys.get(ledger);
  const revised = known && reviseJourney(known, later, (id) => recordIn(after, id));
  if (revised) journeys.set(after, revised);
  return after;
}

/** Numbers records as the next writes of a ledger. */
export function entriesFor(ledger: Ledger, records: readonly JourneyRecord[]): LedgerEntry[] {
  return records.map((record, nth) => ({
    id: record.id,
    version: ledger.version + nth + 1,
    record,
  }));
}

export function recordsOf(ledger: Ledger): JourneyRecord[] {
  const records: JourneyRecord[] = [];
  for (const { record } of ledger.entries.after(0)) if (record) records.push(record);
  return records;
}

export function journeyOf(ledger: Ledger): Journey | null {
  const journey = journeys.get(ledger) ?? buildJourney(recordsOf(ledger));
  journeys.set(ledger, journey);
  return journey;
}

export function isSeenBy(role: Role, { record, wasPrivate }: LedgerEntry): boolean {
  return record ? maySee(role, record.type) : role === 'owner' || !wasPrivate;
}

export function journeySeenBy(role: Role, ledger: Ledger): Journey | null {
  if (role === 'owner') return journeyOf(ledger);
  return buildJourney(recordsOf(ledger).filter(({ type }) => maySee(role, type)));
}
