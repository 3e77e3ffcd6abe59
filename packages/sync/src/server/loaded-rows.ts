import type { JourneyRecord } from '@tidy/domain';
import type { RecordRow } from './rows.ts';
import type { Totals } from './totals.ts';

/** What the server's side of sync can ask of a journey's storage. */
export type Read =
  /** The rows with these ids, their parents, and so on upwards. */
  | { readonly withAncestors: readonly string[] }
  /** The children of these records, their children, and so on downwards. */
  | { readonly descendantsOf: readonly string[] }
  /** The next rows that were written after this version, in order. Storage chooses how many. */
  | { readonly afterVersion: number };

/**
 * The rows of one journey that a request has read so far. Asking for a row that was not read
 * throws, because taking it for missing would give a wrong answer that nobody notices.
 */
export class LoadedRows {
  /** The journey's version and totals when the request began. */
  readonly version: number;
  readonly totals: Readonly<Totals>;
  /** The answers to `afterVersion`, in order. */
  readonly changed: RecordRow[] = [];
  /** The answers to `descendantsOf`. */
  readonly descendants: RecordRow[] = [];
  /** Undefined for an id that was asked for and is not in the journey. */
  readonly #rows = new Map<string, RecordRow | undefined>();
  readonly #withChildren = new Set<string>();

  constructor({ version, totals }: { version: number; totals: Totals }) {
    this.version = version;
    this.totals = totals;
  }

  add(read: Read, rows: readonly RecordRow[]): void {
    for (const row of rows) this.#rows.set(row.id, row);
    if ('afterVersion' in read) this.changed.push(...rows);
    if ('withAncestors' in read) {
      for (const id of read.withAncestors) this.#rows.set(id, this.#rows.get(id));
    }
    if ('descendantsOf' in read) {
      for (const id of read.descendantsOf) this.#withChildren.add(id);
      for (const row of rows) {
        this.#withChildren.add(row.id);
        this.descendants.push(row);
      }
    }
  }

  /** Whether another write got in while these were read, so that they do not fit the totals. */
  hasNewerRows(): boolean {
    return [...this.#rows.values()].some((row) => row && row.version > this.version);
  }

  wasRead(id: string): boolean {
    return this.#rows.has(id);
  }

  row(id: string): RecordRow | undefined {
    if (!this.wasRead(id)) throw new Error(`The record ${id} is needed, but was not read.`);
    return this.#rows.get(id);
  }

  readonly find = (id: string): JourneyRecord | undefined => this.row(id)?.record ?? undefined;

  records(): JourneyRecord[] {
    return [...this.#rows.values()].flatMap((row) => row?.record ?? []);
  }

  requireChildrenOf(id: string): void {
    if (this.#withChildren.has(id) || !this.row(id)) return;
    throw new Error(`The children of ${id} are needed, but were not read.`);
  }
}
