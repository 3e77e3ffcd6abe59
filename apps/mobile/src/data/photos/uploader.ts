import { ApiError, hasErrorCode, UnreachableError } from '@tidy/api';
import { deletePhoto, findItem, type Edit, type Journey } from '@tidy/domain';
import { itemPhotos, nextAttemptAt } from './item-photos';
import { photosAt } from './places';
import type { PhotoQueue, QueuedPhoto } from './queue';

/** Retrying this often notices a connection that came back without any event. */
export const OFFLINE_PAUSE_MS = 15_000;

export interface UploaderNeeds {
  readonly queue: PhotoQueue;
  readonly journey: () => Journey | null;
  /** Resolves when the server has all of the device's edits, and the device all of the server's. */
  readonly sync: () => Promise<void>;
  readonly edit: (edits: readonly Edit[]) => Promise<unknown>;
  readonly send: (photo: QueuedPhoto) => Promise<void>;
  readonly now: () => number;
}

const hasArrived = (journey: Journey | null, photo: QueuedPhoto): boolean =>
  (journey && photosAt(journey, photo))?.some(({ id }) => id === photo.id) ?? false;

/** When a photo may next be sent. Null while it waits for the user, or needs no sending. */
function dueAt({ queue, journey }: UploaderNeeds, photo: QueuedPhoto): number | null {
  if (photo.sent || photo.deletedAt) return null;
  if (photo.farewellId !== undefined) return nextAttemptAt(photo);
  const present = journey();
  const item = present && findItem(present, photo.itemId)?.item;
  // An item that another device deleted comes back with its new photo.
  if (!item) return photo.orphaned ? null : nextAttemptAt(photo);
  const shown = itemPhotos(item, queue.state.getState()).find(({ id }) => id === photo.id);
  return shown?.state === 'pending' || shown?.state === 'failed' ? nextAttemptAt(photo) : null;
}

/**
 * Takes photos off the queue once their records have synced, so that each is shown once and without
 * a gap. Returns whether that queued a deletion, which still has to be sent.
 */
async function dropSyncedPhotos({ queue, journey, edit }: UploaderNeeds): Promise<boolean> {
  const arrived = queue.state.getState().filter((photo) => hasArrived(journey(), photo));
  for (const photo of arrived) {
    if (photo.deletedAt && photo.farewellId === undefined) await edit(deletePhoto(photo));
    queue.drop(photo.id);
  }
  return arrived.some(({ deletedAt }) => deletedAt);
}

async function attempt(needs: UploaderNeeds, photo: QueuedPhoto): Promise<void> {
  const { queue, send, sync, now } = needs;
  try {
    await send(photo);
    queue.update(photo.id, () => ({ sent: true }));
  } catch (error) {
    if (error instanceof UnreachableError || hasErrorCode(error, 'unauthenticated', 'app_too_old'))
      throw error;
    if (hasErrorCode(error, 'no_room')) await sync();
    // A photo that waits for a free slot has not failed. It is sent as soon as there is one.
    if (dueAt(needs, photo) === null) return;
    const code = error instanceof ApiError ? error.code : 'unreadable';
    // Counted from what this attempt saw, so that two tabs failing together count once.
    queue.update(photo.id, () => ({
      failures: photo.failures + 1,
      lastFailure: { at: now(), code },
    }));
  }
}

/** Sends what is due, a photo at a time. Gives when to run again, or null to wait for a change. */
export async function runUploads(needs: UploaderNeeds): Promise<number | null> {
  const { queue, sync, now } = needs;
  const due = () =>
    queue.state.getState().find((each) => (dueAt(needs, each) ?? Infinity) <= now());
  const sent = () => queue.state.getState().filter((each) => each.sent && !each.deletedAt);

  try {
    await dropSyncedPhotos(needs);
    while (due() ?? sent().length > 0) {
      const awaited = sent();
      // The server needs the item first, and the deletions that make room.
      await sync();
      // After that sync, each uploaded photo either has its record or has been deleted.
      for (const { id } of sent()) if (awaited.some((each) => each.id === id)) queue.drop(id);
      const hasDeleted = await dropSyncedPhotos(needs);

      const photo = due();
      if (photo && !hasDeleted) await attempt(needs, photo);
    }
  } catch {
    // Waiting for the server is no failure, and the journey's own sync says what is wrong.
    return now() + OFFLINE_PAUSE_MS;
  }
  const times = queue.state.getState().flatMap((each) => dueAt(needs, each) ?? []);
  return times.length > 0 ? Math.min(...times) : null;
}

/** Notes which photos lost their place to an edit made on this device, and which got it back. */
export function markOrphans(
  queue: PhotoQueue,
  before: Journey,
  after: Journey,
  local: boolean,
  now: number,
): void {
  for (const photo of queue.state.getState()) {
    const orphaned = !photosAt(after, photo);
    const changed = orphaned ? local && photosAt(before, photo) : photo.orphaned;
    // Deleting a farewell is meant to delete its photo too, so the photo follows it without asking.
    const along = photo.farewellId !== undefined && { deletedAt: orphaned ? now : undefined };
    if (changed) queue.update(photo.id, () => ({ orphaned, ...along }));
  }
}
