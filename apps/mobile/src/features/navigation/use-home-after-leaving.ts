import { useEffect } from 'react';
import { useJourneys } from '@/data/journeys';
import { closeCompletion, openTab } from '@/features/journeys';

/** When the shown journey is taken away, its screens close and Home says why. */
export function useHomeAfterLeaving(): void {
  const { list } = useJourneys();
  useEffect(
    () =>
      list.subscribe(({ items, shownId }, before) => {
        if (shownId === before.shownId || before.shownId === null) return;
        if (items.some(({ id }) => id === before.shownId)) return;
        closeCompletion();
        openTab('/');
      }),
    [list],
  );
}
