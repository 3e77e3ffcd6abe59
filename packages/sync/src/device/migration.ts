import { Overlay } from './projection.ts';
import {
  applyWrites,
  emptyState,
  progressOf,
  progressWrite,
  queueOf,
  queueWrite,
  failedChangeWrite,
  type FailedChange,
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

/** Today's `failedChanges`, under its earlier name. */
interface SetbackRow {
  readonly table: 'setbacks';
  readonly key: string;
  readonly value: FailedChange | null;
}

type OldRow = OwnNoteRow | SetbackRow;

const isOld = (row: Write | OldRow): row is OldRow =>
  row.table === 'ownNotes' || row.table === 'setbacks';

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

function failedChange({ value }: SetbackRow): Write[] {
  if (!value) return [];
  const isNote = value.reason === 'note_overwritten';
  return [failedChangeWrite(isNote ? { ...value, reason: 'overwritten', field: 'notes' } : value)];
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
  const oldRows = rows.filter(isOld);
  const others = rows.flatMap((row) => (isOld(row) ? [] : [row]));
  const state = applyWrites(emptyState, others);
  const writes = [
    ...oldRows.map((row) => ({ ...row, value: null })),
    ...oldRows.flatMap((row) => (row.table === 'ownNotes' ? watchedNote(row) : failedChange(row))),
    ...[basedNotes, lostRecords].flatMap((step) => step(state)),
  ];
  if (writes.length > 0 && !(await storage.commit(revision, writes))) await migrateReplica(storage);
}
