import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { size } from './theme';
import { DOUBLE_TAP_MS } from './use-single-tap';

interface Spot {
  left: number;
  top: number;
}

/** A slow device takes a while to answer a tap. */
const ANSWER_MS = 1000;

const useCovered = create<{ spot?: Spot }>(() => ({}));
let lastTap: { spot: Spot; at: number } | undefined;
let uncovering: ReturnType<typeof setTimeout> | undefined;

function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
  lastTap = { spot: { left: pageX, top: pageY }, at: performance.now() };
  return false;
}

function coverLastTap(): void {
  if (!lastTap || performance.now() - lastTap.at > ANSWER_MS) return;
  useCovered.setState({ spot: lastTap.spot });
  lastTap = undefined;
  clearTimeout(uncovering);
  uncovering = setTimeout(() => useCovered.setState({ spot: undefined }), DOUBLE_TAP_MS);
}

/** For what appears, leaves or turns into `step` under a finger: a second tap there does nothing. */
export function useSwallowsSecondTap(step: string): void {
  useLayoutEffect(() => {
    coverLastTap();
    return coverLastTap;
  }, [step]);
}

/** Goes around the content of each window. Only the tapped spot is covered, so nobody waits. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <View style={styles.window} onStartShouldSetResponderCapture={noteTap}>
        {children}
      </View>
      <Cover />
    </>
  );
}

function Cover() {
  const { spot } = useCovered();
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
