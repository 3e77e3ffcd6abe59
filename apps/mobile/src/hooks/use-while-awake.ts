import { useEffect, useState } from 'react';

/**
 * Keeps the last value while the screen is out of view and its effects are stopped. A FlashList in
 * that state throws if it is given fewer rows.
 */
export function useWhileAwake<Value>(value: Value): Value {
  const [awake, setAwake] = useState(true);
  const [kept, setKept] = useState(value);
  useEffect(() => {
    // oxlint-disable-next-line react/set-state-in-effect -- only an effect can tell that effects run again
    setAwake(true);
    return () => setAwake(false);
  }, []);
  if (awake && kept !== value) setKept(value);
  return kept;
}
