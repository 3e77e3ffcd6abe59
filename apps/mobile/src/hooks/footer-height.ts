import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** Of the screen in view, so that a toast can stay clear of its buttons. */
export const useFooterHeight = create<number>(() => 0);

/** Gives the `onLayout` for a screen's footer. */
export function useMeasuredFooter(inView: boolean): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!inView) return undefined;
    useFooterHeight.setState(height);
    return () => useFooterHeight.setState(0);
  }, [inView, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
