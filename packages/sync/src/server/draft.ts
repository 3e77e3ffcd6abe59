import {
  buildJourney,
  followUpEdits,
  isDeleted,
  type Edit,
  type JourneyRecord,
  type RecordType,
} from '@tidy/domain';
import { applyChange, stampSeen, type Change } from '../merge.ts';
import { entriesFor, journeyOf, recordsOf, type Ledger, type LedgerEntry } from './ledger.ts';

/** The writes of one request, gathered on top of a ledger that stays as it is. */
export class Draft {
  readonly #ledger: Ledger;
  readonly #written = new Map<string, JourneyRecord>();
  readonly #liveCounts = new Map<RecordType, number>();
  #created = 0;
  #latest = 0;

  constructor(ledger: Ledger) {
    this.#ledger = ledger;
  }

  readonly find = (id: string): JourneyRecord | undefined =>
    this.#written.get(id) ?? this.#ledger.entries.get(id)?.record ?? undefined;

  get size(): number {
    return this.#ledger.entries.size + this.#created;
  }

  isErased(id: string): boolean {
    return this.#ledger.entries.get(id)?.record === null;
  }

  records(): JourneyRecord[] {
    const unwritten = recordsOf(this.#ledger).filter(({ id }) => !this.#written.has(id));
    return [...unwritten, ...this.#written.values()];
  }

  /** How many records of a type are not deleted. Counted on first use, then kept up. */
  liveCount(type: RecordType): number {
    const count =
      this.#liveCounts.get(type) ??
      this.records().filter((record) => record.type === type && !isDeleted(record)).length;
    this.#liveCounts.set(type, count);
    return count;
  }

  apply(change: Change): void {
    for (const record of applyChange(this.find, change)) {
      const before = this.find(record.id);
      const count = this.#liveCounts.get(record.type);
      const gain = Number(!isDeleted(record)) - Number(before !== undefined && !isDeleted(before));
      if (count !== undefined) this.#liveCounts.set(record.type, count + gain);
      if (!before) this.#created += 1;
      this.#written.set(record.id, record);
      this.#latest = Math.max(this.#latest, change.at);
    }
  }

  /** An edit of the server's own, which wins over all that it has seen. */
  edit(edit: Edit, now: number): void {
    this.apply({ ...edit, at: Math.max(now, stampSeen(this.find(edit.id), edit.set) + 1) });
  }

  /** Adds what follows from the writes, and numbers them all. */
  finish(): LedgerEntry[] {
    if (this.#written.size === 0) return [];
    const after = buildJourney(this.records());
    const before = after && after.completedCount > 0 ? journeyOf(this.#ledger) : null;
    if (before && after) {
      const at = this.#latest;
      for (const edit of followUpEdits(before, after, at)) this.edit(edit, at);
    }
    return entriesFor(this.#ledger, [...this.#written.values()]);
  }
}

/** The entries to store for edits that the server makes itself. */
export function editLedger(ledger: Ledger, edits: readonly Edit[], now: number): LedgerEntry[] {
  const draft = new Draft(ledger);
  for (const edit of edits) draft.edit(edit, now);
  return draft.finish();
}
