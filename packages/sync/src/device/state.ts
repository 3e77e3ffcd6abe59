import type { JourneyRecord, PhotoRecord, RecordType, TextField } from '@tidy/domain';
import type { Change } from '../merge.ts';
import type { PlacedText } from './texts.ts';

export interface Progress {
  readonly cursor: string | null;
  /** The server's clock minus the device's. */
  readonly clockOffset: number;
  /** Whether a pull has ever reached the last page. */
  readonly loaded: boolean;
  /** The record types that the app knew when it pulled up to the cursor. */
  readonly types: string;
}

export interface QueuedChange {
  readonly key: string;
  readonly position: number;
  readonly change: Change;
  /** The device's own, uncorrected time, and the stamp it had to beat. Restamping needs both. */
  readonly madeAt: number;
  readonly seen: number;
  /** It follows from another change, so the user does not think of it as one of theirs. */
  readonly implied: boolean;
  /** The server may have it already, so further typing must go into a change of its own. */
  readonly sent?: boolean;
}

/** A text that this device wrote and the server took, kept until another replaces it. */
export interface OwnText extends PlacedText {
  /** Of a note from 0.2.0 or earlier: its id in the item's `noteLineage`. */
  readonly editId?: string;
}

/** Something the user did that did not hold, with their text intact. */
export interface FailedChange {
  readonly id: string;
  readonly type: RecordType;
  readonly recordId: string;
  /** For a record that shows only as part of another, as a photo does on its item. */
  readonly parentId?: string | null;
  /** Where `text` was typed. */
  readonly field?: TextField;
  /** `overwritten`, `deleted`, or the server's `RefusalCode`. */
  readonly reason: string;
  /** The server's words, for a reason that this build does not know. */
  readonly message: string | null;
  readonly text: string | null;
}

interface Values {
  progress: Progress;
  /** As the server last sent them. */
  records: JourneyRecord;
  /** The ids that the server has called gone for good. */
  erased: true;
  queue: QueuedChange;
  ownTexts: OwnText;
  failedChanges: FailedChange;
  /** Entries that a restored server lacked, kept until the app has queued their files again. */
  lostPhotos: PhotoRecord;
}

type Table = keyof Values;

/** A null value deletes the row. */
export type Write<Of extends Table = Table> = {
  [T in Of]: { readonly table: T; readonly key: string; readonly value: Values[T] | null };
}[Of];

export type ReplicaState = { readonly [T in Table]: ReadonlyMap<string, Values[T]> };

/** What a platform provides: rows of plain JSON under (table, key), and a count of commits. */
export interface ReplicaStorage {
  load(): Promise<{ revision: number; rows: Write[] }>;
  /**
   * Stores all the writes durably in one transaction and adds one to the revision, which starts
   * at 0. Gives false and stores nothing if the revision is not `expected`: another tab wrote.
   */
  commit(expected: number, writes: readonly Write[]): Promise<boolean>;
}

export const emptyState: ReplicaState = {
  progress: new Map(),
  records: new Map(),
  erased: new Map(),
  queue: new Map(),
  ownTexts: new Map(),
  failedChanges: new Map(),
  lostPhotos: new Map(),
};

/** Tables that no write touches keep their identity. */
export function applyWrites(state: ReplicaState, writes: readonly Write[]): ReplicaState {
  const copies: { [T in Table]?: Map<string, Values[T]> } = {};
  const apply = <T extends Table>({ table, key, value }: Write<T>): void => {
    const own: { [K in T]?: Map<string, Values[K]> } = copies;
    const rows = (own[table] ??= new Map<string, Values[T]>(state[table]));
    if (value === null) rows.delete(key);
    else rows.set(key, value);
  };
  writes.forEach(apply);
  return { ...state, ...copies };
}

const isTable = (name: string): name is Table => name in emptyState;

/** The writes that store a whole state from nothing. */
export function rowsOf(state: ReplicaState): Write[] {
  const rowsIn = <T extends Table>(table: T): Write<T>[] =>
    [...state[table]].map(([key, value]) => ({ table, key, value }));
  return Object.keys(state).filter(isTable).flatMap(rowsIn);
}

const PROGRESS_KEY = 'journey';

export function progressOf({ progress }: ReplicaState): Progress {
  return progress.get(PROGRESS_KEY) ?? { cursor: null, clockOffset: 0, loaded: false, types: '' };
}

/** A reading of the device's clock as the server's would show it, in the whole ms of a stamp. */
export function serverTime(state: ReplicaState, deviceTime: number): number {
  return Math.round(deviceTime + progressOf(state).clockOffset);
}

export function progressWrite(state: ReplicaState, changed: Partial<Progress>): Write {
  return { table: 'progress', key: PROGRESS_KEY, value: { ...progressOf(state), ...changed } };
}

export function queueWrite(queued: QueuedChange): Write {
  return { table: 'queue', key: queued.key, value: queued };
}

export function failedChangeWrite(failedChange: FailedChange): Write {
  return { table: 'failedChanges', key: failedChange.id, value: failedChange };
}

export function queueOf({ queue }: ReplicaState): QueuedChange[] {
  return [...queue.values()].sort((a, b) => a.position - b.position);
}
