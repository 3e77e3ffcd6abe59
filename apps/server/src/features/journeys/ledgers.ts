import { emptyLedger, foldEntries, type Ledger, type LedgerEntry } from '@tidy/sync/server';
import { LRUCache } from 'lru-cache';
import type { Database, Sql } from '../../db/database.ts';
import { Turns } from '../../turns.ts';
import { appendEntries, appendLocked } from './append.ts';
import { noSuchJourney } from './policy.ts';
import { entriesAfter, lockHead, type Head } from './queries.ts';

/** Roughly bytes. Notes and titles count on top, so long ones cannot swell the cache unseen. */
const CACHE_SIZE = 48 * 1024 * 1024;
const ENTRY_SIZE = 800;

interface Decision {
  readonly entries: readonly LedgerEntry[];
}

type Decide<Result> = (ledger: Ledger, head: Head) => Result;

/**
 * Loads and stores journeys' ledgers. A cached ledger is only a head start: it is always brought
 * up to a head that was just read from the database, so any number of servers stay right.
 */
export class Ledgers {
  /** By member. A download keeps its journey in memory until the last of it is sent. */
  readonly downloads = new Turns();
  /** By owner, so that one account's journeys are loaded one at a time, whoever asks for them. */
  readonly #loads = new Turns();
  readonly #db: Database;
  readonly #cache = new LRUCache<string, Ledger>({ maxSize: CACHE_SIZE, sizeCalculation: sizeOf });

  constructor(db: Database) {
    this.#db = db;
  }

  read(head: Head): Promise<Ledger> {
    return this.#loads.take(head.ownerId, () => this.#read(head));
  }

  /** Costs one statement. If another write gets in first, `decide` runs again under the lock. */
  write<Result extends Decision & { ledger: Ledger }>(
    head: Head,
    now: number,
    decide: Decide<Result>,
  ): Promise<Result> {
    return this.#loads.take(head.ownerId, async () => {
      const ledger = await this.#read(head);
      const result = decide(ledger, head);
      const base = { id: head.id, version: ledger.version };
      if (!(await appendEntries(this.#db, base, result, now))) {
        return this.#db.transaction((tx) => this.writeLocked(tx, head.id, now, decide));
      }
      this.#cache.set(keyOf(head), result.ledger);
      return result;
    });
  }

  /** Caches nothing, because the transaction may still be rolled back. */
  async writeLocked<Result extends Decision>(
    tx: Sql,
    journeyId: string,
    now: number,
    decide: Decide<Result | Promise<Result>>,
  ): Promise<Result> {
    const [head] = await lockHead(tx, journeyId);
    if (!head) throw noSuchJourney();
    const before = await this.#load(tx, head);
    const result = await decide(before, head);
    const { entries } = result;
    await appendLocked(tx, head, { entries, ledger: foldEntries(before, entries) }, now);
    return result;
  }

  async #read(head: Head): Promise<Ledger> {
    const ledger = await this.#load(this.#db, head);
    this.#cache.set(keyOf(head), ledger);
    return ledger;
  }

  async #load(sql: Sql, head: Head): Promise<Ledger> {
    const cached = this.#cache.get(keyOf(head));
    const known = cached && cached.version <= head.version ? cached : emptyLedger;
    if (known.version === head.version) return known;
    return foldEntries(known, await entriesAfter(sql, head.id, known.version));
  }
}

function keyOf({ epoch, id }: Head): string {
  return `${epoch} ${id}`;
}

function sizeOf({ entries, textLength }: Ledger): number {
  return (entries.size + 1) * ENTRY_SIZE + 2 * textLength;
}
