import { Overlay } from './projection.ts';
import {
  applyWrites,
  emptyState,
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

/** A note that this device wrote, under its item's id. Today's `ownTexts` has every kind of text. */
interface OwnNoteRow {
  readonly table: 'ownNotes';
  readonly key: string;
  readonly value: { readonly editId: string; readonly text: string } | null;
}

type OldRow = OwnNoteRow;

interface OldStorage {
  load(): Promise<{ revision: number; rows: (Write | OldRow)[] }>;
  commit(expected: number, writes: readonly (Write | OldRow)[]): Promise<boolean>;
}

/** A waiting note's base is known if the text beneath it still has the stamp that it saw. */
function basedNotes(state: ReplicaState): Write[] {
  const overlay = new Overlay(state.records);
  return queueOf(state).flatMap((queued) => {
    const { change, seen, implied } = queued;
    const beneath = overlay.find(change.id);
    overlay.apply(change);
    if (change.base || !('notes' in change.set) || beneath?.type !== 'item') return [];
    const isKnown = !implied && (beneath.stamps.notes ?? -1) === seen;
    const base = { notes: isKnown ? beneath.fields.notes : null };
    return [queueWrite({ ...queued, change: { ...change, base }, sent: true })];
  });
}

function watchedNote({ key: recordId, value: note }: OwnNoteRow): Write[] {
  if (!note) return [];
  const value: OwnText = { type: 'item', recordId, field: 'notes', ...note };
  return [{ table: 'ownTexts', key: placeKey(value), value }];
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

/** Converts a replica of 0.2.0 or earlier in one commit. It leaves a converted one as it is. */
export async function migrateReplica(storage: OldStorage): Promise<void> {
  const { revision, rows } = await storage.load();
  const oldRows = rows.filter((row) => row.table === 'ownNotes');
  const others = rows.filter((row) => row.table !== 'ownNotes');
  const state = applyWrites(emptyState, others);
  const writes = [
    ...oldRows.map((row) => ({ ...row, value: null })),
    ...oldRows.flatMap(watchedNote),
    ...[basedNotes, openConflicts, lostRecords].flatMap((step) => step(state)),
  ];
  if (writes.length > 0 && !(await storage.commit(revision, writes))) await migrateReplica(storage);
}
