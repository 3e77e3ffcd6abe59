import { parentIdOf, type Role } from '@tidy/domain';
import { MAX_RECORDS_PER_REPLY, MAX_TEXT_PER_REPLY } from '../limits.ts';
import type { LoadedRows, Read } from './loaded-rows.ts';
import type { JourneyWrite } from './pending-write.ts';
import { isSeenBy, type RecordRow } from './rows.ts';
import { textLengthOf } from './totals.ts';

/** As many of the rows that a role may see as fit in one reply. */
function fillPage(rows: readonly RecordRow[], role: Role): { page: RecordRow[]; isFull: boolean } {
  const page: RecordRow[] = [];
  let textLength = 0;
  for (const row of rows) {
    if (!isSeenBy(role, row)) continue;
    page.push(row);
    textLength += textLengthOf(row.record);
    if (page.length === MAX_RECORDS_PER_REPLY || textLength > MAX_TEXT_PER_REPLY) {
      return { page, isFull: true };
    }
  }
  return { page, isFull: false };
}

const readUpTo = (loaded: LoadedRows, seen: number): number =>
  loaded.changed.at(-1)?.version ?? seen;

/** Reads a page of what was written after the version `seen`. A device that is up to date needs none. */
export function* readsToPull(loaded: LoadedRows, seen: number, role: Role): Iterable<Read> {
  let reached = seen;
  while (reached < loaded.version && !fillPage(loaded.changed, role).isFull) {
    yield { afterVersion: reached };
    if (readUpTo(loaded, seen) === reached) throw new Error("A journey's newest row is missing.");
    reached = readUpTo(loaded, seen);
  }
  if (role === 'owner') return;

  // A guest gets nothing that lies under a deleted record, so the ancestors must be known.
  const parentIds = loaded.changed.flatMap(({ record }) => (record && parentIdOf(record)) ?? []);
  const unread = [...new Set(parentIds)].filter((id) => !loaded.wasRead(id));
  if (unread.length > 0) yield { withAncestors: unread };
}

/** The next rows for a device once `write` is stored, and the version up to which they bring it. */
export function nextPage(
  loaded: LoadedRows,
  write: JourneyWrite,
  seen: number,
  role: Role,
): { page: RecordRow[]; version: number } {
  const rewritten = new Set(write.rows.map(({ id }) => id));
  const earlier = loaded.changed.filter(({ id }) => !rewritten.has(id));
  const reached = readUpTo(loaded, seen);
  const isCaughtUp = reached === loaded.version;
  const { page, isFull } = fillPage(isCaughtUp ? [...earlier, ...write.rows] : earlier, role);
  const last = page.at(-1);
  if (isFull && last) return { page, version: last.version };
  return { page, version: isCaughtUp ? write.version : reached };
}
