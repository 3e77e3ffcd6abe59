import { basedOn, fieldOf, writeText, type Edit, type JourneyRecord } from '@tidy/domain';
import { fingerprint, isAlive } from '../merge.ts';
import { mergedNote } from './basing.ts';
import { enqueue, type Surroundings } from './editing.ts';
import { project } from './projection.ts';
import {
  queueOf,
  queueWrite,
  failedChangeWrite,
  type OwnText,
  type QueuedChange,
  type ReplicaState,
  type Write,
} from './state.ts';
import { placeKey, textsIn, type PlacedText } from './texts.ts';
import type { Transaction } from './transaction.ts';

/** The changes to one text field that were waiting when a reply came, with the text they end on. */
interface Typing extends PlacedText {
  readonly first: QueuedChange;
  readonly last: QueuedChange;
}

function typingIn(state: ReplicaState): Map<string, Typing> {
  const typings = new Map<string, Typing>();
  for (const queued of queueOf(state)) {
    for (const placed of textsIn(queued.change)) {
      const key = placeKey(placed);
      // After a restore the queue also holds what other people wrote.
      const isOwn = !queued.implied || state.ownTexts.get(key)?.text === placed.text;
      if (!isOwn || queued.change.base?.[placed.field] === undefined) continue;
      typings.set(key, { ...placed, first: typings.get(key)?.first ?? queued, last: queued });
    }
  }
  return typings;
}

function offerBack(
  { type, recordId, field, text }: PlacedText,
  record: JourneyRecord | undefined,
  id: string,
): Write[] {
  const shown = record ? String(fieldOf(record, field)) : '';
  const isKept = field === 'notes' ? shown.includes(text.trim()) : shown === text.trim();
  if (isKept || text === '') return [];
  const reason = record ? 'overwritten' : 'deleted';
  return [failedChangeWrite({ id, type, recordId, field, reason, message: null, text })];
}

/**
 * Whether a note written with 0.2.0 was replaced unseen before the server was upgraded. The
 * migration cannot settle that, since the replacement may not have been pulled yet.
 */
function isMissingFromLineage({ editId }: OwnText, record: JourneyRecord): boolean {
  return (
    editId !== undefined && record.type === 'item' && !record.fields.noteLineage.includes(editId)
  );
}

/** Checks a text that the server accepted earlier: someone may have replaced it, with or without seeing it. */
function settleOwnText(
  before: ReplicaState,
  state: ReplicaState,
  own: OwnText,
  newId: () => string,
): Write[] {
  const record = project(state).find(own.recordId);
  if (record && fieldOf(record, own.field) === own.text) return [];
  // A guest is sent nothing of a deleted record, and so cannot tell whether their text was seen.
  const isUnseen = record
    ? record.overwritten?.[own.field]?.includes(fingerprint(own.text)) ||
      isMissingFromLineage(own, record)
    : isAlive(project(before).find, own.recordId);
  return [
    { table: 'ownTexts', key: placeKey(own), value: null },
    ...(isUnseen ? offerBack(own, record, newId()) : []),
  ];
}

/** The edit that merges this device's note into the one that won. None if they cannot be merged. */
function noteAnew(typing: Typing, record: JourneyRecord | undefined): Edit[] {
  const base = typing.first.change.base?.notes;
  if (typing.field !== 'notes' || record?.type !== 'item' || typeof base !== 'string') return [];
  const theirs = record.fields.notes;
  const merged = mergedNote(typing.text, base, theirs);
  if (merged !== null) return basedOn(writeText(typing, merged), { notes: theirs });
  const isLatest = typing.last.change.at > (record.stamps.notes ?? -1);
  return isLatest ? basedOn(writeText(typing, typing.text), { notes: null }) : [];
}

/** Takes the texts that lost out of the changes that are still waiting. */
function withdrawals({ queue }: ReplicaState, lost: readonly Typing[]): Write[] {
  const keys = new Set(lost.map(placeKey));
  return [...queue.values()].flatMap((queued): Write[] => {
    const { change } = queued;
    const gone = textsIn(change).filter((placed) => keys.has(placeKey(placed)));
    if (gone.length === 0) return [];
    const rest = Object.entries(change.set).filter(([name]) =>
      gone.every(({ field }) => field !== name),
    );
    if (rest.length === 0) return [{ table: 'queue', key: queued.key, value: null }];
    return [queueWrite({ ...queued, change: { ...change, set: Object.fromEntries(rest) } })];
  });
}

/** Begins to watch a text once the server has it. */
function watching({ queue }: ReplicaState, typing: Typing): Write[] {
  const { type, recordId, field, text, last } = typing;
  if (queue.has(last.key)) return [];
  return [{ table: 'ownTexts', key: placeKey(typing), value: { type, recordId, field, text } }];
}

/**
 * After a reply, finds the texts of this device that no longer show. A note is merged into the one
 * that stands, and anything else is offered back. `before` is the state as the reply found it, and
 * `refused` has the keys of the changes whose text is offered back already.
 */
export function settleTexts(
  transaction: Transaction,
  { before, refused }: { before: ReplicaState; refused: ReadonlySet<string> },
  surroundings: Surroundings,
): void {
  const { state } = transaction;
  const typings = typingIn(before);
  const writes = [...state.ownTexts].flatMap(([key, own]) =>
    typings.has(key) ? [] : settleOwnText(before, state, own, surroundings.newId),
  );
  const lost: Typing[] = [];
  for (const [key, typing] of typings) {
    const record = project(state).find(typing.recordId);
    if (record && fieldOf(record, typing.field) === typing.text) {
      writes.push(...watching(state, typing));
    } else {
      writes.push({ table: 'ownTexts', key, value: null });
      if (!refused.has(typing.last.key)) lost.push(typing);
    }
  }
  transaction.write(writes);
  if (lost.length === 0) return;

  transaction.write(withdrawals(state, lost));
  const { find } = project(transaction.state);
  const edits: Edit[] = [];
  const offers: Write[] = [];
  for (const typing of lost) {
    const record = find(typing.recordId);
    const anew = noteAnew(typing, record);
    edits.push(...anew);
    if (anew.length === 0) offers.push(...offerBack(typing, record, surroundings.newId()));
  }
  transaction.write(offers);
  enqueue(transaction, edits, surroundings, false);
}
