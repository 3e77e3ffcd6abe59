import { t } from '@lingui/core/macro';
import { findItem } from '@tidy/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useReadJourney } from '@/data/journeys';
import { itemPhotos, useDevicePhotos } from '@/data/photos';
import { openItem } from '@/features/journeys';
import type { ChosenImage } from '@/platform/images/chosen-image';
import { showToast } from '@/ui';
import { additionsOf, type Addition, type Place } from './additions';

export interface ItemAdditions {
  readonly additions: readonly Addition[];
  readonly add: (phase: Place['phase'], images: readonly ChosenImage[]) => void;
  readonly dismiss: (addition: Addition) => void;
}

/** The files that are being added to an item, and those that could not be. */
export function useAdditions(itemId: string): ItemAdditions {
  const photos = useDevicePhotos();
  const read = useReadJourney();
  const { state, add, dismiss } = additionsOf(photos);
  const focused = useIsFocused();
  const inView = useRef(focused);
  useEffect(() => {
    inView.current = focused;
    return () => void (inView.current = false);
  }, [focused]);

  async function addTo(phase: Place['phase'], images: readonly ChosenImage[]): Promise<void> {
    function taken(): number {
      const { journey } = read();
      const item = (journey && findItem(journey, itemId)?.item) ?? { id: itemId, photos: [] };
      return itemPhotos(item, photos.queue.state.getState()).filter((each) => each.phase === phase)
        .length;
    }
    const problems = await add({ itemId, phase }, images, taken);
    if (problems.length === 0 || inView.current) return;
    showToast(t`A photo was not added`, {
      label: t`See why`,
      onPress: () => openItem({ id: itemId }),
    });
  }

  return {
    additions: useStore(state).filter((each) => each.itemId === itemId),
    add: (phase, images) => void addTo(phase, images),
    dismiss,
  };
}
