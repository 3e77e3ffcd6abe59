import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { duration, size } from './theme';

// A press often puts something else under the finger: the next bag, a sheet's backdrop, "Skip".
// So the tapped spot is covered for a moment, and the second tap of a double tap lands on the cover.

interface Spot {
  left: number;
  top: number;
}

/** A slow device takes a while to answer a tap. */
const ANSWER_MS = 1000;

const useCovered = create<{ spot?: Spot }>(() => ({}));
const uncover = (): void => useCovered.setState({ spot: undefined });
let lastTap: (Spot & { at: number }) | undefined;

/** `Touchable` and `Overlay` call this, so no screen has to. */
export function coverLastTap(): void {
  if (!lastTap || performance.now() - lastTap.at > ANSWER_MS) return;
  useCovered.setState({ spot: { left: lastTap.left, top: lastTap.top } });
}

/** Goes by position, since a busy phone finds a touch's target before it has drawn the cover. */
function isSecondTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  const { spot } = useCovered.getState();
  const distance = spot && Math.max(Math.abs(pageX - spot.left), Math.abs(pageY - spot.top));
  if (distance !== undefined && distance <= size.touch / 2) return true;
  lastTap = { left: pageX, top: pageY, at: performance.now() };
  return false;
}

/** Goes around the content of each window. Only the tapped spot is covered, so nobody waits. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={isSecondTap}>
      {children}
      <Cover />
    </View>
  );
}

function Cover() {
  const { spot } = useCovered();
  // The time runs from when the first tap's answer is drawn, however long that took.
  useEffect(() => {
    const timer = spot && setTimeout(uncover, duration.doubleTap);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View aria-hidden style={styles.bounds}>
      <View style={[styles.cover, spot]} onStartShouldSetResponder={() => true} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  bounds: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  cover: { position: 'absolute', width: size.touch, height: size.touch, margin: -size.touch / 2 },
});
