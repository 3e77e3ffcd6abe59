import { fieldOf, followUpEdits, type Category, type Edit, type Journey } from '@tidy/domain';
import { MAX_REQUEST_LENGTH } from '../limits.ts';
import { isDeletion, stampSeen, type Change, type FindRecord } from '../merge.ts';
import { withBase } from './basing.ts';
import { project } from './projection.ts';
import { queueOf, queueWrite, serverTime, type QueuedChange, type Write } from './state.ts';
import { textsIn } from './texts.ts';
import type { Transaction } from './transaction.ts';

export interface Surroundings {
  /** The device's own clock, in epoch milliseconds. It may be wrong. */
  readonly now: () => number;
  readonly newId: () => string;
}

/** Whether an edit sets one text and nothing else. */
export const isTyping = (edit: Edit): boolean =>
  edit.base !== undefined && Object.keys(edit.set).length === 1 && textsIn(edit).length === 1;

/** Text is saved at each key, and only the last of a run needs to be sent. */
function continues({ change, sent, implied }: QueuedChange, next: Edit): boolean {
  if (sent || implied || change.id !== next.id || !isTyping(change) || !isTyping(next))
    return false;
  return textsIn(change).every(
    ({ field, text }) => field in next.set && next.base?.[field] === text,
  );
}

export function enqueue(
  transaction: Transaction,
  edits: readonly Edit[],
  { now, newId }: Surroundings,
  implied: boolean,
): void {
  const { state } = transaction;
  const overlay = project(state).fork();
  const madeAt = now();
  const writes: Write[] = [];
  const stamped = (edit: Edit, seen: number): Change => ({
    ...edit,
    at: Math.max(serverTime(state, madeAt), seen + 1),
  });
  const seenBy = ({ id, set }: Edit): number => stampSeen(overlay.find(id), set);
  // What is deleted together gets one stamp, by which it can be brought back together.
  const seenByDeletions = Math.max(-1, ...edits.filter(isDeletion).map(seenBy));
  let last = queueOf(state).at(-1);
  for (const each of edits) {
    const edit = withBase(each, overlay);
    const seen = Math.max(seenBy(edit), isDeletion(edit) ? seenByDeletions : -1);
    const position = (last?.position ?? 0) + 1;
    let queued = { key: newId(), position, change: stamped(edit, seen), madeAt, seen, implied };
    overlay.apply(queued.change);
    if (last && continues(last, edit)) {
      const change = stamped({ ...edit, base: last.change.base }, last.seen);
      writes.push({ table: 'queue', key: last.key, value: null });
      queued = { ...queued, change, seen: last.seen };
    }
    writes.push(queueWrite(queued));
    last = queued;
  }
  transaction.write(writes);
}

/** Queues the unlocks and completion times that follow from the changes since `before`. */
export function queueFollowUps(
  transaction: Transaction,
  before: Journey | null,
  surroundings: Surroundings,
): void {
  const after = project(transaction.state).journey;
  if (!before || !after) return;
  const at = serverTime(transaction.state, surroundings.now());
  const edits = followUpEdits(before.categories, after.categories, at);
  if (edits.length > 0) enqueue(transaction, edits, surroundings, true);
}

function withFormerValues<E extends Edit>(edit: E, former: (field: string) => unknown): E {
  const values = Object.keys(edit.set).map((field): [string, unknown] => [field, former(field)]);
  return { ...edit, base: undefined, set: { ...edit.set, ...Object.fromEntries(values) } };
}

function undoOf(edit: Edit, find: FindRecord): Edit[] {
  const record = find(edit.id);
  if (record) return [withFormerValues(edit, (field) => fieldOf(record, field))];
  if (edit.type === 'plan' || edit.type === 'category') return [];
  return [{ type: edit.type, id: edit.id, set: { deleted: true } }];
}

/** Each edit closes one item at most, so a category with more open items than edits stays open. */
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
