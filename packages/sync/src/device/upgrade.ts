import type { JourneyRecord } from '@tidy/domain';
import { Overlay } from './projection.ts';
import {
  progressOf,
  progressWrite,
  queueOf,
  queueWrite,
  setbackWrite,
  type OwnText,
  type ReplicaState,
  type Write,
} from './state.ts';
import { placeKey } from './texts.ts';

/** A waiting note's base is known if the text beneath it still has the stamp that it saw. */
function basedNotes(state: ReplicaState): Write[] {
  if (state.ownNotes.size === 0) return [];
  const overlay = new Overlay(state.records);
  return queueOf(state).flatMap((queued) => {
    const { change, seen, implied } = queued;
    const beneath = overlay.find(change.id);
    overlay.apply(change);
    if (!('notes' in change.set) || beneath?.type !== 'item') return [];
    const isKnown = !implied && (beneath.stamps.notes ?? -1) === seen;
    const base = { notes: isKnown ? beneath.fields.notes : null };
    return [queueWrite({ ...queued, change: { ...change, base }, sent: true })];
  });
}

function watchedNotes({ ownNotes }: ReplicaState): Write[] {
  return [...ownNotes].flatMap(([recordId, { editId, text }]): Write[] => {
    const value: OwnText = { type: 'item', recordId, field: 'notes', text, editId };
    return [
      { table: 'ownNotes', key: recordId, value: null },
      { table: 'ownTexts', key: placeKey(value), value },
    ];
  });
}

function openConflicts({ setbacks }: ReplicaState): Write[] {
  return [...setbacks.values()]
    .filter(({ reason }) => reason === 'note_overwritten')
    .map((setback) => setbackWrite({ ...setback, reason: 'overwritten', field: 'notes' }));
}

/** A store that was cleared under the open app could be left with a cursor and no journey. */
function lostRecords(state: ReplicaState): Write[] {
  const hasPlan = [...state.records.values()].some(({ type }) => type === 'plan');
  return hasPlan || !progressOf(state).loaded
    ? []
    : [progressWrite(state, { cursor: null, loaded: false })];
}

/** The writes that turn a store of release 0.2.0 or earlier into today's. None for any other. */
export function upgradeWrites(state: ReplicaState): Write[] {
  return [basedNotes, watchedNotes, openConflicts, lostRecords].flatMap((step) => step(state));
}

/** Whether a note of those releases was replaced by one of theirs that had not seen it. */
export function isMissingFromLineage({ editId }: OwnText, record: JourneyRecord): boolean {
  return (
    editId !== undefined && record.type === 'item' && !record.fields.noteLineage.includes(editId)
  );
}
