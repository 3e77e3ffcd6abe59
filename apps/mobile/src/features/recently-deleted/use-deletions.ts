import { daysLeftToRestore, deletionsIn, type Deletion, type JourneyRecord } from '@tidy/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '@/data/journeys';
import { useQueuedPhotos, type QueuedPhoto } from '@/data/photos';

export interface ListedDeletion extends Deletion {
  readonly daysLeft: number;
}

/** By id. It holds what is deleted too, so that a photo can name an item that went after it. */
export type Records = ReadonlyMap<string, JourneyRecord>;

/** A photo that was deleted before it was sent has no record, and waits in this device's queue. */
function unsentDeletion(photo: QueuedPhoto): Deletion[] {
  if (!photo.deletedAt || photo.farewellId !== undefined) return [];
  const { id, itemId, phase, takenAt, width, height, deletedAt } = photo;
  const fields = { itemId, phase, takenAt, width, height, placeholder: '', deleted: true };
  return [{ record: { type: 'photo', id, fields, stamps: {} }, deletedAt, items: [] }];
}

/** All that can still be brought back, newest first. */
export function useDeletions(): { deletions: ListedDeletion[]; records: Records } {
  const held = useStore(useConnection().state, ({ replica }) => replica?.records());
  const queue = useQueuedPhotos();
  const [now] = useState(Date.now);
  return useMemo(() => {
    const records = new Map(held?.map((record) => [record.id, record]));
    const unsent = queue.filter(({ id }) => !records.has(id)).flatMap(unsentDeletion);
    const deletions = [...deletionsIn(held ?? []), ...unsent]
      .map((deletion) => ({ ...deletion, daysLeft: daysLeftToRestore(deletion.deletedAt, now) }))
      .filter(({ daysLeft }) => daysLeft > 0)
      .sort((a, b) => b.deletedAt - a.deletedAt);
    return { deletions, records };
  }, [held, queue, now]);
}
