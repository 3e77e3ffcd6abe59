import { pauseTimer, touch } from '@tidy/domain/sitting';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { onPageClose } from '@/platform/screens/page-close';
import { useSittingActions } from './use-sitting-actions';

/**
 * Coming to the sitting's screen starts the timer, and every way of leaving it pauses the timer.
 * Locking the phone is not leaving: the user has their hands full.
 */
export function useTimerWhileOpen(): void {
  const update = useEffectEvent(useSittingActions().update);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    const pause = () => update(pauseTimer);
    const stopWatching = onPageClose(pause);
    update(touch);
    return () => {
      stopWatching();
      pause();
    };
  }, [focused]);
}
