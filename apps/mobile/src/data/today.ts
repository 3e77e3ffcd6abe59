import { localDay, type Day } from '@tidy/domain';
import { useSyncExternalStore } from 'react';
import { onVisibilityChange } from '@/device/visibility';

const today = (): Day => localDay(new Date());

function onNewDay(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitMidnight(): void {
    const now = new Date();
    const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
    clearTimeout(timer);
    timer = setTimeout(check, midnight.getTime() - now.getTime());
  }
  function check(): void {
    listener();
    awaitMidnight();
  }

  awaitMidnight();
  // Timers stand still in the background, and the device may wake in another time zone.
  const stopWatching = onVisibilityChange(check);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The day on the device's calendar. */
export function useToday(): Day {
  return useSyncExternalStore(onNewDay, today);
}
