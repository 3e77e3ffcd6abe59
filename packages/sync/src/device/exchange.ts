import { creationRules, isPhotoRecord, isRecordType, type JourneyRecord } from '@tidy/domain';
import { MAX_CHANGES_PER_REQUEST, MAX_REQUEST_LENGTH } from '../limits.ts';
import type { Refusal, SentRecord, SyncReply, SyncRequest } from '../protocol.ts';
import { queueFollowUps, type Surroundings } from './editing.ts';
import { settleNotes } from './notes.ts';
import { project } from './projection.ts';
import {
  progressOf,
  progressWrite,
  queueOf,
  type QueuedChange,
  type ReplicaState,
  type Write,
} from './state.ts';
import type { Transaction } from './transaction.ts';

export interface Outgoing {
  readonly request: SyncRequest;
  readonly batch: readonly QueuedChange[];
}

const KNOWN_TYPES = Object.keys(creationRules).join();

/** Less than this is the network's delay, and not worth a write to the disk. */
const CLOCK_DRIFT_MS = 1000;

/** The next request, with as much of the queue as fits, up to `most` changes. */
export function nextOutgoing(state: ReplicaState, most = MAX_CHANGES_PER_REQUEST): Outgoing {
  const batch: QueuedChange[] = [];
  let length = 0;
  for (const queued of queueOf(state).slice(0, most)) {
    length += JSON.stringify(queued.change).length;
    if (length > MAX_REQUEST_LENGTH && batch.length > 0) break;
    batch.push(queued);
  }
  const { cursor, types } = progressOf(state);
  const request: SyncRequest = { cursor, changes: batch.map(({ change }) => change) };
  // An older build skipped the types that it did not know.
  if (cursor !== null && types !== KNOWN_TYPES) request.fromStart = true;
  return { request, batch };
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

function setbackWrites(
  { ownNotes }: ReplicaState,
  { key, change, implied }: QueuedChange,
  refusal: Refusal,
): Write[] {
  const set: Readonly<Record<string, unknown>> = change.set;
  const typed = [set.title, set.name, set.notes, set.line].filter(
    (text) => typeof text === 'string',
  );
  const text = typed.join('\n') || null;
  // After a restore a guest's device offers the owner's words too, and has lost nothing of its own.
  if (implied && (text === null || refusal.code === 'forbidden')) return [];
  // Without text there is nothing to keep apart, so one line per reason is enough.
  const id = text === null ? refusal.code : key;
  const { type, id: recordId } = change;
  const value = { id, type, recordId, reason: refusal.code, message: refusal.message, text };
  const writes: Write[] = [{ table: 'setbacks', key: id, value }];
  // The setback now holds this note. One that was written after it is still watched.
  if (ownNotes.get(recordId)?.editId === key)
    writes.push({ table: 'ownNotes', key: recordId, value: null });
  return writes;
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
  transaction.write([
    ...progressWrites(state, reply, receivedAt),
    ...recordWrites(state, outgoing, reply),
    ...outgoing.batch.map(({ key }): Write => ({ table: 'queue', key, value: null })),
    ...reply.refused.flatMap((refusal) => {
      const queued = outgoing.batch[refusal.index];
      return queued ? setbackWrites(state, queued, refusal) : [];
    }),
  ]);
  transaction.write(settleNotes(transaction.state, project(transaction.state).find));
  // Between pages the records are a mix of old and new, which may only look like a completion.
  if (!reply.more && transaction.state.queue.size > 0) {
    queueFollowUps(transaction, project(state).journey, surroundings);
  }
}
