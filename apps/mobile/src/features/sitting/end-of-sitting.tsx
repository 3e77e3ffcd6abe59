import { useEffect, useEffectEvent } from 'react';
import { useSittingActions } from './use-sitting-actions';

/** Ends a sitting whose item was ticked somewhere else, so that its last counts are recorded. */
export function EndOfSitting(): null {
  const actions = useSittingActions();
  const end = useEffectEvent(() => void actions.end());
  useEffect(() => end(), []);
  return null;
}
