import type { LiveMessage } from '@tidy/api/live';
import type { Context } from '../../context.ts';
import { keepPolling } from '../../db/polling.ts';
import { movedJourneys, snapshotsOf, type SessionSnapshot } from './queries.ts';

const REST_MS = 250;

/** Sessions and guests change seldom and cost more to check, so most rounds leave them out. */
const ROUNDS_PER_FULL_CHECK = 8;

export interface Watcher {
  readonly sessionId: string;
  tell(message: LiveMessage): void;
  signOut(): void;
}

export interface Watch {
  /** Returns a function that removes the watcher. */
  add(watcher: Watcher): () => void;
  stop(): Promise<void>;
}

function newsSince(
  before: SessionSnapshot | null,
  { roster, versions }: SessionSnapshot,
): LiveMessage[] {
  if (!before) return [{ type: 'ready' }];
  const moved = Object.keys(versions)
    .filter((journeyId) => versions[journeyId] !== before.versions[journeyId])
    .map((journeyId): LiveMessage => ({ type: 'moved', journeyId }));
  return roster === before.roster ? moved : [{ type: 'journeys' }, ...moved];
}

/**
 * Polls the counters of all watched journeys in one statement. Unlike NOTIFY it adds nothing to a
 * write, needs no connection of its own, and misses nothing while the database is away.
 */
export function startWatch({ db, clock, log }: Context): Watch {
  const known = new Map<Watcher, SessionSnapshot | null>();
  let round = 0;

  async function withNews(): Promise<Watcher[]> {
    const versions = [...known.values()].flatMap((seen) => Object.entries(seen?.versions ?? {}));
    const rows = await movedJourneys(
      db,
      versions.map(([id]) => id),
      versions.map(([, version]) => version),
    );
    const moved = new Set(rows.map(({ id }) => id));
    return [...known]
      .filter(([, seen]) => !seen || Object.keys(seen.versions).some((id) => moved.has(id)))
      .map(([watcher]) => watcher);
  }

  // The session's journeys are read anew even for a tick, so nobody hears of one after leaving it.
  async function inform(watchers: Watcher[]): Promise<void> {
    if (watchers.length === 0) return;
    const sessionIds = watchers.map(({ sessionId }) => sessionId);
    const rows = await snapshotsOf(db, sessionIds, new Date(clock()));
    const snapshots = new Map(rows.map((row) => [row.sessionId, row]));
    for (const watcher of watchers) {
      const [before, after] = [known.get(watcher), snapshots.get(watcher.sessionId)];
      if (before === undefined) continue;
      if (after) {
        known.set(watcher, after);
        for (const message of newsSince(before, after)) watcher.tell(message);
      } else watcher.signOut();
    }
  }

  const stop = keepPolling(REST_MS, async () => {
    if (known.size === 0) return;
    round += 1;
    try {
      await inform(round % ROUNDS_PER_FULL_CHECK === 0 ? [...known.keys()] : await withNews());
    } catch (err) {
      log.debug({ err }, 'Connected devices wait for the database');
    }
  });

  return {
    add(watcher) {
      known.set(watcher, null);
      return () => known.delete(watcher);
    },
    stop,
  };
}
