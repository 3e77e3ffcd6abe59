import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';

interface FocusOnReturn {
  ref: RefObject<ViewInstance | null>;
  /** To be called when the control opens another screen. */
  leave: () => void;
}

/** Gives a control the focus back, so that a keyboard does not start a long list from its top. */
export function useFocusOnReturn(): FocusOnReturn {
  const ref = useRef<ViewInstance>(null);
  const left = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (left.current) ref.current?.focus();
      left.current = false;
    }, []),
  );
  return {
    ref,
    leave: () => {
      left.current = true;
    },
  };
}
