import { RECORD_TYPES, isPhotoRecord, isRecordType, type JourneyRecord } from '@tidy/domain';
import { MAX_CHANGES_PER_REQUEST } from '../limits.ts';
import type { SentRecord, SyncReply, SyncRequest } from '../protocol.ts';
import { isTyping, queueFollowUps, type Surroundings } from './editing.ts';
import { project } from './projection.ts';
import { refusalWrites } from './refusals.ts';
import {
  progressOf,
  progressWrite,
  queueOf,
  queueWrite,
  type QueuedChange,
  type ReplicaState,
  type Write,
} from './state.ts';
import { settleTexts } from './text-conflicts.ts';
import type { Transaction } from './transaction.ts';

export interface Outgoing {
  readonly request: SyncRequest;
  readonly batch: readonly QueuedChange[];
  /** Of the changes, in UTF-16 units of JSON. */
  readonly length: number;
}

const KNOWN_TYPES = RECORD_TYPES.join();

/** Less than this is the network's delay, and not worth a write to the disk. */
const CLOCK_DRIFT_MS = 1000;

/** The next request, with as much of the queue as fits into `room`. One change always fits, unless that is 0. */
export function nextOutgoing(transaction: Transaction, room: number): Outgoing {
  const { state } = transaction;
  const batch: QueuedChange[] = [];
  let length = 0;
  for (const queued of room > 0 ? queueOf(state).slice(0, MAX_CHANGES_PER_REQUEST) : []) {
    const longer = length + JSON.stringify(queued.change).length;
    if (longer > room && batch.length > 0) break;
    batch.push(queued);
    length = longer;
  }
  const last = batch.at(-1);
  if (last && !last.sent && isTyping(last.change)) {
    transaction.write([queueWrite({ ...last, sent: true })]);
  }
  const { cursor, types } = progressOf(state);
  const request: SyncRequest = { cursor, changes: batch.map(({ change }) => change) };
  // An older build skipped the types that it did not know.
  if (cursor !== null && types !== KNOWN_TYPES) request.fromStart = true;
  return { request, batch, length };
}

// The reply's schema has checked the fields of every type that this build knows.
const isKnown = (record: SentRecord): record is JourneyRecord => isRecordType(record.type);

function lostPhotoWrites(state: ReplicaState, ids: readonly string[]): Write[] {
  return ids.flatMap((key): Write[] => {
    const value = project(state).find(key);
    return value && isPhotoRecord(value) && !value.fields.deleted
      ? [{ table: 'lostPhotos', key, value }]
      : [];
  });
}

function recordWrites(state: ReplicaState, { batch }: Outgoing, reply: SyncReply): Write[] {
  const sent = new Set([...reply.records.map(({ id }) => id), ...reply.erased]);
  const absent = batch.map(({ change }) => change.id).filter((id) => !sent.has(id));
  return [
    ...lostPhotoWrites(state, absent),
    ...[...reply.erased, ...absent].map((key): Write => ({ table: 'records', key, value: null })),
    ...reply.erased.map((key): Write => ({ table: 'erased', key, value: true })),
    ...reply.records
      .filter(isKnown)
      .map((value): Write => ({ table: 'records', key: value.id, value })),
  ];
}

function progressWrites(state: ReplicaState, reply: SyncReply, receivedAt: number): Write[] {
  const before = progressOf(state);
  const clockOffset = reply.now - receivedAt;
  const unchanged =
    before.cursor === reply.cursor &&
    before.types === KNOWN_TYPES &&
    Math.abs(before.clockOffset - clockOffset) < CLOCK_DRIFT_MS;
  if (unchanged) return [];
  const loaded = before.loaded || !reply.more;
  return [progressWrite(state, { cursor: reply.cursor, clockOffset, loaded, types: KNOWN_TYPES })];
}

/** Whether no other tab has moved on since the request left, which would make its reply old. */
export function isCurrent(state: ReplicaState, { request }: Outgoing): boolean {
  return progressOf(state).cursor === request.cursor;
}

export function takeReply(
  transaction: Transaction,
  outgoing: Outgoing,
  { reply, receivedAt }: { reply: SyncReply; receivedAt: number },
  surroundings: Surroundings,
): void {
  const { state } = transaction;
  const refusals = reply.refused.flatMap((refusal) => {
    // A change that is no longer in the queue has had its answer in another tab.
    const queued = state.queue.get(outgoing.batch[refusal.index]?.key ?? '');
    return queued ? [{ queued, refusal }] : [];
  });
  transaction.write([
    ...progressWrites(state, reply, receivedAt),
    ...recordWrites(state, outgoing, reply),
    ...outgoing.batch.map(({ key }): Write => ({ table: 'queue', key, value: null })),
    ...refusals.flatMap(({ queued, refusal }) => refusalWrites(state, queued, refusal)),
  ]);
  const refused = new Set(refusals.map(({ queued }) => queued.key));
  settleTexts(transaction, { before: state, refused }, surroundings);
  // Between pages the records are a mix of old and new, which may only look like a completion.
  if (!reply.more && transaction.state.queue.size > 0) {
    queueFollowUps(transaction, project(state).journey, surroundings);
  }
}
