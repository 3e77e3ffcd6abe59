import { fieldOf, followUpEdits, type Category, type Edit, type Journey } from '@tidy/domain';
import { MAX_REQUEST_LENGTH } from '../limits.ts';
import { stampSeen, type FindRecord } from '../merge.ts';
import { traceNote } from './notes.ts';
import { Overlay, project } from './projection.ts';
import { queueOf, queueWrite, serverTime, type QueuedChange, type Write } from './state.ts';
import type { Transaction } from './transaction.ts';

export interface Surroundings {
  /** The device's own clock, in epoch milliseconds. It may be wrong. */
  readonly now: () => number;
  readonly newId: () => string;
}

/** A pause in typing longer than this begins a new queue entry. */
const TYPING_PAUSE_MS = 60_000;

const isTyping = ({ set }: Edit): boolean => Object.keys(set).join() === 'notes,noteLineage';

/** Notes save at each key, and only the last of a run needs to be sent. */
function continues(last: QueuedChange, next: QueuedChange): boolean {
  return (
    last.change.id === next.change.id &&
    isTyping(last.change) &&
    isTyping(next.change) &&
    next.seen === last.change.at &&
    next.change.at - last.change.at < TYPING_PAUSE_MS
  );
}

function enqueue(
  transaction: Transaction,
  edits: readonly Edit[],
  { now, newId }: Surroundings,
  implied: boolean,
): void {
  const { state } = transaction;
  const overlay = new Overlay(project(state).find);
  const madeAt = now();
  const writes: Write[] = [];
  let last = queueOf(state).at(-1);
  for (const each of edits) {
    const key = newId();
    const { edit, writes: noteWrites } = traceNote(state, overlay.find, each, key);
    const seen = stampSeen(overlay.find(edit.id), edit.set);
    const change = { ...edit, at: Math.max(serverTime(state, madeAt), seen + 1) };
    let queued: QueuedChange = {
      key,
      position: (last?.position ?? 0) + 1,
      change,
      madeAt,
      seen,
      implied,
    };
    if (last && continues(last, queued)) {
      writes.push({ table: 'queue', key: last.key, value: null });
      queued = { ...queued, seen: last.seen };
    }
    writes.push(queueWrite(queued), ...noteWrites);
    overlay.apply(change);
    last = queued;
  }
  transaction.write(writes);
}

/** Queues what the method's rules add once the journey has changed from `before`. */
export function queueFollowUps(
  transaction: Transaction,
  before: Journey | null,
  surroundings: Surroundings,
): void {
  const after = project(transaction.state).journey;
  if (!before || !after) return;
  const at = serverTime(transaction.state, surroundings.now());
  const edits = followUpEdits(before, after, at);
  if (edits.length > 0) enqueue(transaction, edits, surroundings, true);
}

function withFormerValues<E extends Edit>(edit: E, former: (field: string) => unknown): E {
  const values = Object.keys(edit.set).map((field): [string, unknown] => [field, former(field)]);
  return { ...edit, set: { ...edit.set, ...Object.fromEntries(values) } };
}

function undoOf(edit: Edit, find: FindRecord): Edit[] {
  const record = find(edit.id);
  if (record) return [withFormerValues(edit, (field) => fieldOf(record, field))];
  if (edit.type === 'plan' || edit.type === 'category') return [];
  return [{ type: edit.type, id: edit.id, set: { deleted: true } }];
}

/** An edit of an item takes at most one open item out of a category. */
function mayComplete(journey: Journey | null, edits: readonly Edit[]): boolean {
  const isNear = ({ status, itemCount, doneCount }: Category): boolean =>
    status === 'active' && itemCount - doneCount <= edits.length;
  return !journey || edits.some(({ type }) => type !== 'item') || journey.categories.some(isNear);
}

/** Queues the user's edits, and gives the edits that would undo them. */
export function queueEdits(
  transaction: Transaction,
  edits: readonly Edit[],
  surroundings: Surroundings,
): Edit[] {
  // The server would turn back every request that held it, and so all that waits behind it.
  if (edits.some((edit) => JSON.stringify(edit).length > MAX_REQUEST_LENGTH)) {
    throw new RangeError('That edit is too large to send.');
  }
  const { find, journey } = project(transaction.state);
  enqueue(transaction, edits, surroundings, false);
  // Looking for follow-ups derives the whole journey, which most ticks need not wait for.
  if (mayComplete(journey, edits)) queueFollowUps(transaction, journey, surroundings);
  return edits.flatMap((edit) => undoOf(edit, find));
}
