import { parentIdOf } from '@tidy/domain';
import type { Refusal } from '../protocol.ts';
import { project } from './projection.ts';
import { failedChangeWrite, type QueuedChange, type ReplicaState, type Write } from './state.ts';
import { textsIn, type PlacedText } from './texts.ts';

const isTypedOver = (
  { queue }: ReplicaState,
  { position }: QueuedChange,
  placed: PlacedText,
): boolean =>
  [...queue.values()].some(
    (later) =>
      later.position > position &&
      later.change.id === placed.recordId &&
      later.change.base?.[placed.field] === placed.text,
  );

/** Tells the user of a refused change, and keeps each text in it. `state` is that before the reply. */
export function refusalWrites(
  state: ReplicaState,
  queued: QueuedChange,
  { code: reason, message }: Refusal,
): Write[] {
  const { key, change, implied } = queued;
  const texts = textsIn(change).filter(({ text }) => text !== '');
  // After a restore a guest's device offers the owner's words too, and has lost nothing of its own.
  if (implied && (texts.length === 0 || reason === 'forbidden')) return [];

  const { type, id: recordId } = change;
  const record = project(state).find(recordId);
  const about = { type, recordId, parentId: record && parentIdOf(record), reason, message };
  // A refusal without text has nothing to give back, so one notice for each record and reason is enough.
  if (texts.length === 0)
    return [failedChangeWrite({ ...about, id: `${reason} ${recordId}`, text: null })];
  return texts
    .filter((placed) => !isTypedOver(state, queued, placed))
    .map(({ field, text }) => failedChangeWrite({ ...about, id: `${key} ${field}`, field, text }));
}
