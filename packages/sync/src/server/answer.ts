import type { JourneyRecord, Role } from '@tidy/domain';
import { MAX_RECORDS_PER_REPLY, MAX_TEXT_PER_REPLY } from '../limits.ts';
import { latestStamp } from '../merge.ts';
import type { Refusal, SyncReply, SyncRequest, TurnBackCode } from '../protocol.ts';
import { admission } from './admission.ts';
import { cursorAt, versionAt, type Position } from './cursor.ts';
import { Draft } from './draft.ts';
import { isSeenBy, recordIn, textLengthOf, type Ledger, type LedgerEntry } from './ledger.ts';
import type { Sender } from './senders.ts';
import { isStanding } from './standing.ts';

export interface TurnedBack {
  readonly turnedBack: TurnBackCode;
  readonly message: string;
}

export interface Answered {
  readonly reply: SyncReply;
  /** To be stored, under the journey's lock, before the reply is sent. */
  readonly entries: readonly LedgerEntry[];
  /** The ledger once they are. */
  readonly ledger: Ledger;
}

/** The reply for a device with nothing to send or fetch, which needs no ledger. Otherwise null. */
export function answerIfIdle(request: SyncRequest, head: Position, now: number): SyncReply | null {
  const cursor = cursorAt(head);
  if (request.changes.length > 0 || request.fromStart || request.cursor !== cursor) return null;
  return { cursor, now, more: false, records: [], erased: [], refused: [] };
}

/** The next entries that a role may see, and the version up to which they bring its device. */
function pageAfter(ledger: Ledger, seen: number, role: Role) {
  const page: LedgerEntry[] = [];
  let textLength = 0;
  for (const entry of ledger.entries.after(seen)) {
    if (!isSeenBy(role, entry)) continue;
    page.push(entry);
    textLength += textLengthOf(entry.record);
    if (page.length === MAX_RECORDS_PER_REPLY || textLength > MAX_TEXT_PER_REPLY) {
      return { page, version: entry.version };
    }
  }
  return { page, version: ledger.version };
}

interface SyncContext {
  readonly now: number;
  readonly epoch: string;
  readonly sender: Sender;
  /** The length of text that its owner's quota leaves for this journey. */
  readonly textAllowed?: number;
}

/** The server's whole side of one sync request. */
export function answerSync(
  before: Ledger,
  request: SyncRequest,
  { now, epoch, sender, textAllowed }: SyncContext,
): Answered | TurnedBack {
  const seen = versionAt(request.cursor, { epoch, version: before.version });
  if (seen === null) {
    const message =
      'The cursor is not from this history of the journey. Send all that you hold, from a null cursor.';
    return { turnedBack: 'stale_cursor', message };
  }
  // Rewriting such a stamp would let a repeated request win twice.
  if (request.changes.some(({ id, at, set }) => at > latestStamp(recordIn(before, id), set, now))) {
    const message = `A change is stamped ahead of the server's clock, which reads ${now}.`;
    return { turnedBack: 'clock_ahead', message };
  }

  const draft = new Draft(before, sender.role, textAllowed);
  const admit = admission(draft, sender);
  const refused = request.changes.flatMap((change, index): Refusal[] => {
    const objection = admit(change);
    return objection ? [{ index, type: change.type, id: change.id, ...objection }] : [];
  });
  const { entries, ledger } = draft.finish();

  const { page, version } = pageAfter(ledger, request.fromStart ? 0 : seen, sender.role);
  const named = request.changes.flatMap(({ id }) => ledger.entries.get(id) ?? []);
  const sent = [...new Set([...page, ...named.filter((entry) => isSeenBy(sender.role, entry))])];
  // Only the owner can bring back what is deleted, so to a guest it is as good as erased.
  const contentOf = ({ id, record }: LedgerEntry): JourneyRecord | null =>
    sender.role === 'owner' || isStanding(ledger, id) ? record : null;
  const reply: SyncReply = {
    cursor: cursorAt({ epoch, version }),
    now,
    more: version < ledger.version,
    records: sent.flatMap((entry) => contentOf(entry) ?? []),
    erased: sent.flatMap((entry) => (contentOf(entry) ? [] : [entry.id])),
    refused,
  };
  return { reply, entries, ledger };
}
