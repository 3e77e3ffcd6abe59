import {
  creationRules,
  fieldOf,
  followUpEdits,
  isDeleted,
  type Edit,
  type JourneyRecord,
  type Role,
} from '@tidy/domain';
import { ChildIndex } from '../children.ts';
import { applyChange, revivedAncestors, stampSeen, type Change } from '../merge.ts';
import {
  entriesFor,
  foldEntries,
  isSeenBy,
  journeyOf,
  recordIn,
  recordsOf,
  textLengthOf,
  type Ledger,
  type LedgerEntry,
} from './ledger.ts';
import { resurfaced } from './standing.ts';

/** Records with the same key count against the same limit. */
function limitKey(record: JourneyRecord): string {
  const per = creationRules[record.type]?.limit.per ?? [];
  return [record.type, ...per.map((field) => String(fieldOf(record, field)))].join();
}

function tally(counts: Map<string, number>, record: JourneyRecord | undefined, by: 1 | -1): void {
  if (!record || isDeleted(record)) return;
  const key = limitKey(record);
  counts.set(key, (counts.get(key) ?? 0) + by);
}

interface Finished {
  readonly entries: LedgerEntry[];
  /** The ledger once they are stored. */
  readonly ledger: Ledger;
}

/** The writes of one request by someone of `role`, gathered on top of a ledger that stays as it is. */
export class Draft {
  readonly #ledger: Ledger;
  readonly role: Role;
  /** The length of text that its owner's quota leaves for this journey. */
  readonly textAllowed: number;
  readonly #written = new Map<string, JourneyRecord>();
  #standing: Map<string, number> | undefined;
  #children: ChildIndex | undefined;
  #created = 0;
  #textAdded = 0;
  #latest = 0;

  constructor(ledger: Ledger, role: Role = 'owner', textAllowed = Infinity) {
    this.#ledger = ledger;
    this.role = role;
    this.textAllowed = textAllowed;
  }

  readonly find = (id: string): JourneyRecord | undefined =>
    this.#written.get(id) ?? recordIn(this.#ledger, id);

  get size(): number {
    return this.#ledger.entries.size + this.#created;
  }

  get textLength(): number {
    return this.#ledger.textLength + this.#textAdded;
  }

  isErased(id: string): boolean {
    const entry = this.#ledger.entries.get(id);
    return entry?.record === null && isSeenBy(this.role, entry);
  }

  /** Whether the id belongs to something that this role must not see, erased or not. */
  isHidden(id: string): boolean {
    const entry = this.#ledger.entries.get(id);
    return entry !== undefined && !isSeenBy(this.role, entry);
  }

  records(): JourneyRecord[] {
    const unwritten = recordsOf(this.#ledger).filter(({ id }) => !this.#written.has(id));
    return [...unwritten, ...this.#written.values()];
  }

  /** How many records count against the same limit as this one. Counted on first use only. */
  countLike(record: JourneyRecord): number {
    if (!this.#standing) {
      this.#standing = new Map();
      for (const each of this.records()) tally(this.#standing, each, 1);
    }
    return this.#standing.get(limitKey(record)) ?? 0;
  }

  livingChildren(id: string): string[] {
    return (this.#children ??= new ChildIndex(this.records())).of(id);
  }

  #write(records: readonly JourneyRecord[], at: number): void {
    for (const record of records) {
      const before = this.find(record.id);
      if (this.#standing) {
        tally(this.#standing, before, -1);
        tally(this.#standing, record, 1);
      }
      this.#children?.replace(before, record);
      if (!before) this.#created += 1;
      this.#textAdded += textLengthOf(record) - textLengthOf(before);
      this.#written.set(record.id, record);
      this.#latest = Math.max(this.#latest, at);
    }
  }

  /** Only the owner's work brings back what was deleted. A guest's waits beneath it. */
  alteredBy(change: Change): JourneyRecord[] {
    return applyChange(this.find, change, this.role === 'owner');
  }

  apply(change: Change): void {
    this.#write(this.alteredBy(change), change.at);
  }

  add(record: JourneyRecord, now: number): void {
    const ancestors = this.role === 'owner' ? revivedAncestors(this.find, record, now) : [];
    this.#write([...ancestors, record], now);
  }

  /** An edit of the server's own, which wins over all that it has seen. */
  edit(edit: Edit, now: number): void {
    this.apply({ ...edit, at: Math.max(now, stampSeen(this.find(edit.id), edit.set) + 1) });
  }

  #numbered(): Finished {
    const entries = entriesFor(this.#ledger, [...this.#written.values()]);
    return { entries, ledger: foldEntries(this.#ledger, entries) };
  }

  /** Adds what follows from the writes, and numbers them all. */
  finish(): Finished {
    const written = this.#numbered();
    if (this.#written.size === 0) return written;
    const after = journeyOf(written.ledger);
    const before = after && after.completedCount > 0 ? journeyOf(this.#ledger) : null;
    const at = this.#latest;
    const edits = before && after ? followUpEdits(before, after, at) : [];
    for (const edit of edits) this.edit(edit, at);
    // Guests hold nothing that was deleted, so it needs a new number to reach them.
    const back = resurfaced(this.#ledger, written.ledger, [...this.#written.keys()]);
    for (const record of back) this.#written.set(record.id, record);
    return edits.length + back.length > 0 ? this.#numbered() : written;
  }
}

/** The entries to store for edits that the server makes itself. */
export function editLedger(ledger: Ledger, edits: readonly Edit[], now: number): LedgerEntry[] {
  const draft = new Draft(ledger);
  for (const edit of edits) draft.edit(edit, now);
  return draft.finish().entries;
}
