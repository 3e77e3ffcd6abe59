import type { JourneyRecord } from '@tidy/domain';
import { isAlive, latestStamp } from '../merge.ts';
import type { Refusal, SyncReply, SyncRequest, TurnBackCode } from '../protocol.ts';
import { applyOrRefuse } from './checks.ts';
import { cursorAt, versionAt, type Position } from './cursor.ts';
import type { LoadedRows } from './loaded-rows.ts';
import { PendingWrite, type JourneyWrite } from './pending-write.ts';
import { nextPage, readsToPull } from './pull.ts';
import { readsToWrite, type Reads } from './reads.ts';
import { isSeenBy, type RecordRow } from './rows.ts';
import type { Sender } from './senders.ts';

export interface TurnedBack {
  readonly turnedBack: TurnBackCode;
  readonly message: string;
}

export interface Answered {
  readonly reply: SyncReply;
  /** To be stored before the reply is sent. */
  readonly write: JourneyWrite;
}

export interface SyncContext {
  readonly now: number;
  readonly epoch: string;
  readonly sender: Sender;
  /** The length of text that its owner's quota leaves for this journey. */
  readonly textAllowed?: number;
}

/** The reply for a device with nothing to send or fetch, which needs no records. Otherwise null. */
export function answerIfIdle(request: SyncRequest, head: Position, now: number): SyncReply | null {
  const cursor = cursorAt(head);
  if (request.changes.length > 0 || request.fromStart || request.cursor !== cursor) return null;
  return { cursor, now, more: false, records: [], erased: [], refused: [] };
}

/** What `answerSync` needs: the records that the changes touch, and those that the device lacks. */
export function readsToSync(request: SyncRequest, { epoch, sender }: SyncContext): Reads {
  return function* reads(loaded) {
    const seen = versionAt(request.cursor, { epoch, version: loaded.version });
    if (seen === null) return;
    yield* readsToWrite(request.changes)(loaded);
    yield* readsToPull(loaded, request.fromStart ? 0 : seen, sender.role);
  };
}

/** The server's whole side of one sync request. */
export function answerSync(
  loaded: LoadedRows,
  request: SyncRequest,
  { now, epoch, sender, textAllowed = Infinity }: SyncContext,
): Answered | TurnedBack {
  const seen = versionAt(request.cursor, { epoch, version: loaded.version });
  if (seen === null) {
    const message =
      'The cursor is not from this history of the journey. Send all that you hold, from a null cursor.';
    return { turnedBack: 'stale_cursor', message };
  }
  // If the server corrected such a stamp, a repeated request would get a later one and win again.
  if (request.changes.some(({ id, at, set }) => at > latestStamp(loaded.find(id), set, now))) {
    const message = `A change is stamped ahead of the server's clock, which reads ${now}.`;
    return { turnedBack: 'clock_ahead', message };
  }

  const pending = new PendingWrite(loaded, sender.role);
  const refused = request.changes.flatMap((change, index): Refusal[] => {
    const reason = applyOrRefuse(pending, change, sender, textAllowed);
    return reason ? [{ index, type: change.type, id: change.id, ...reason }] : [];
  });
  const write = pending.finish();

  const { page, version } = nextPage(loaded, write, request.fromStart ? 0 : seen, sender.role);
  const written = new Map(write.rows.map((row) => [row.id, row]));
  const named = request.changes.flatMap(({ id }) => written.get(id) ?? loaded.row(id) ?? []);
  const visible = [...page, ...named.filter((row) => isSeenBy(sender.role, row))];
  const sent = [...new Map(visible.map((row) => [row.id, row])).values()];
  // Only the owner can bring back what is deleted, so to a guest it is as good as erased.
  const contentOf = ({ id, record }: RecordRow): JourneyRecord | null =>
    sender.role === 'owner' || isAlive(pending.find, id) ? record : null;
  const reply: SyncReply = {
    cursor: cursorAt({ epoch, version }),
    now,
    more: version < write.version,
    records: sent.flatMap((row) => contentOf(row) ?? []),
    erased: sent.flatMap((row) => (contentOf(row) ? [] : [row.id])),
    refused,
  };
  return { reply, write };
}
