import type { ErrorCode } from '@tidy/api';
import { createStore, type StoreApi } from 'zustand';
import type { TextStore } from '@/platform/storage/text-store';
import { storedJson } from '../storage/stored-json';
import type { PlacedPhoto } from './places';

/** A photo whose files are on this device, and whose entry has not come from the server yet. */
export type QueuedPhoto = PlacedPhoto & Progress;

interface Progress {
  /** Attempts that the server refused. Being offline is none. */
  readonly failures: number;
  readonly lastFailure?: { readonly at: number; readonly code: ErrorCode | 'unreadable' };
  /** The server has the file, and its entry comes with the next sync. */
  readonly sent?: boolean;
  /** Its item was deleted on this device, so an upload must not bring that back unasked. */
  readonly orphaned?: boolean;
  /** When the user chose this extra to replace another photo. */
  readonly chosenAt?: number;
  /** When the user deleted it. It is remembered in case an upload had already got through. */
  readonly deletedAt?: number;
}

export interface PhotoQueue {
  /** Oldest first. */
  readonly state: StoreApi<readonly QueuedPhoto[]>;
  readonly put: (photo: QueuedPhoto) => void;
  /** Works on what is stored now, and does nothing once another tab has dropped the photo. */
  readonly update: (id: string, change: (photo: QueuedPhoto) => Partial<Progress>) => void;
  readonly drop: (id: string) => void;
  /** Takes in what another tab has stored. */
  readonly reload: () => void;
}

const PREFIX = 'photo.';

export const isQueueKey = (key: string): boolean => key.startsWith(PREFIX);

export const isUnsent = ({ sent, deletedAt }: QueuedPhoto): boolean => !sent && !deletedAt;

export const byTimeTaken = (a: { takenAt: string }, b: { takenAt: string }): number =>
  Date.parse(a.takenAt) - Date.parse(b.takenAt);

/** Each photo has a key of its own, so two tabs never overwrite each other's photos. */
export function openPhotoQueue(store: TextStore): PhotoQueue {
  const entry = (key: string) => storedJson<QueuedPhoto>(store, key);
  const read = (): readonly QueuedPhoto[] =>
    store
      .keys()
      .flatMap((key) => (isQueueKey(key) && entry(key).read()) || [])
      .sort(byTimeTaken);
  const state = createStore(read);

  function reload(): void {
    const photos = read();
    if (JSON.stringify(photos) !== JSON.stringify(state.getState())) state.setState(photos, true);
  }

  function put(photo: QueuedPhoto): void {
    entry(PREFIX + photo.id).write(photo);
    reload();
  }

  return {
    state,
    put,
    reload,
    update(id, change) {
      const photo = entry(PREFIX + id).read();
      if (photo) put({ ...photo, ...change(photo) });
    },
    drop(id) {
      store.remove(PREFIX + id);
      reload();
    },
  };
}
