import { daysLeftToRestore, isPhotoRecord, type JourneyRecord } from '@tidy/domain';
import { formDraftKey, formDraftNames } from '../forms/form-drafts';
import { storedJson } from '../storage/stored-json';
import type { DevicePhotos } from './device-photos';

/**
 * Another tab may have written a file and not yet queued its photo, so unclaimed files are kept
 * this long.
 */
export const GRACE_MS = 24 * 3_600_000;

/**
 * Removes the files that no photo has claimed for a day. A deleted photo claims its own for as long
 * as it can be brought back, so that this works offline.
 */
export async function sweepFiles(
  { files, queue, store }: Pick<DevicePhotos, 'files' | 'queue' | 'store'>,
  records: readonly JourneyRecord[],
  now: number,
): Promise<void> {
  const names = await files.names();
  for (const { id, deletedAt } of queue.state.getState()) {
    if (deletedAt && daysLeftToRestore(deletedAt, now) <= 0) queue.drop(id);
  }

  const photos = records.filter(isPhotoRecord);
  const claimed = new Set([...photos, ...queue.state.getState()].map(({ id }) => id));
  // The photos of a post or a farewell that is still being written are named only in its draft.
  const drafts = formDraftNames(store)
    .map((name) => store.get(formDraftKey(name)))
    .join();
  const isClaimed = (id: string): boolean => claimed.has(id) || drafts.includes(id);
  const marks = storedJson<Record<string, number>>(store, 'unclaimed-files');
  const earlier = marks.read();
  const unclaimed = names
    .filter((name) => !isClaimed(name.slice(0, name.indexOf('.'))))
    .map((name) => [name, earlier?.[name] ?? now] as const);

  if (earlier || unclaimed.length > 0) marks.write(Object.fromEntries(unclaimed));
  for (const [name, since] of unclaimed) if (now - since >= GRACE_MS) await files.remove(name);
}
