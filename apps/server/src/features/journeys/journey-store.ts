import type { CategoryKind, Role } from '@tidy/domain';
import type { JourneyWrite, LoadedRows, Reads } from '@tidy/sync/server';
import type { Database, Sql } from '../../db/database.ts';
import { Turns } from '../../turns.ts';
import { notifyMilestones } from './milestones.ts';
import { noSuchJourney } from './policy.ts';
import { lockHead, type Head } from './queries.ts';
import { loadJourney, loadRows, type WholeJourney } from './read-rows.ts';
import { storeWrite } from './write-rows.ts';

/** A change to a journey: which rows it needs, and what it makes of them. */
interface Update<Result extends { write: JourneyWrite }> {
  reads: Reads;
  decide: (loaded: LoadedRows) => Result | Promise<Result>;
}

const newlyCompleted = (head: Head, write: JourneyWrite): CategoryKind[] =>
  write.completed.filter((kind) => !head.completed.includes(kind));

/** Changes a journey within a transaction, which holds the journey's lock from here on. */
export async function updateLocked<Result extends { write: JourneyWrite }>(
  tx: Sql,
  journeyId: string,
  now: number,
  { reads, decide }: Update<Result>,
): Promise<Result> {
  const [head] = await lockHead(tx, journeyId);
  if (!head) throw noSuchJourney();
  const result = await decide(await loadRows(tx, head, reads));
  if (!(await storeWrite(tx, head, result.write, now))) {
    throw new Error('A locked journey changed under a write.');
  }
  const reached = newlyCompleted(head, result.write);
  if (reached.length > 0) await notifyMilestones(tx, head.ownerId, head.id, reached, new Date(now));
  return result;
}

/** Reads and changes journeys for requests, so that no account's work crowds out the others'. */
export class JourneyStore {
  /** By member. A download keeps its journey in memory until the last of it is sent. */
  readonly downloads = new Turns();
  /** By owner, so that one account's journeys are loaded one at a time, whoever asks for them. */
  readonly #loads = new Turns();
  /** By owner too, but apart from the loads, so that a tick never waits for a download. */
  readonly #updates = new Turns();
  readonly #db: Database;

  constructor(db: Database) {
    this.#db = db;
  }

  readWhole(head: Head, role: Role): Promise<WholeJourney> {
    return this.#loads.take(head.ownerId, () => loadJourney(this.#db, head.id, role));
  }

  /**
   * Tries without a lock or a transaction first, which nearly always succeeds. It starts over under
   * the lock if another write got in between, or if a milestone must be stored with the write.
   */
  update<Result extends { write: JourneyWrite }>(
    head: Head,
    now: number,
    update: Update<Result>,
  ): Promise<Result> {
    const db = this.#db;
    return this.#updates.take(head.ownerId, async () => {
      const loaded = await loadRows(db, head, update.reads);
      if (!loaded.hasNewerRows()) {
        const result = await update.decide(loaded);
        const isMilestone = newlyCompleted(head, result.write).length > 0;
        if (!isMilestone && (await storeWrite(db, head, result.write, now))) return result;
      }
      return db.transaction((tx) => updateLocked(tx, head.id, now, update));
    });
  }
}
