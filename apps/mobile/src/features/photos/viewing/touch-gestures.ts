import type { GestureResponderEvent, ViewProps } from 'react-native';
import { duration, size } from '@/ui';
import type { Point } from './zoom';

/** Points are measured from the view's top left corner. A drag is a pinch with a factor of 1. */
export type Gesture =
  | { kind: 'pinch'; from: Point; to: Point; factor: number }
  | { kind: 'double-tap'; at: Point }
  | { kind: 'swipe'; direction: number };

interface Grip extends Point {
  readonly fingers: number;
  readonly spread: number;
}

/** A finger that taps also slides a little. */
const TAP_SLIP = 10;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * Reads gestures from React Native's touch events, which a browser's mouse and fingers give too.
 * It remembers the touches so far, so a view makes one and keeps it.
 */
export function createGestureReader(): (onGesture: (gesture: Gesture) => void) => ViewProps {
  let corner: Point = { x: 0, y: 0 };
  let grip: Grip | undefined;
  /** Where a lone finger came down. A second finger rules out a tap or a swipe. */
  let start: Point | undefined;
  let lastTap: (Point & { time: number }) | undefined;

  const pointOf = ({ pageX, pageY }: { pageX: number; pageY: number }): Point => ({
    x: pageX - corner.x,
    y: pageY - corner.y,
  });

  function takeGrip({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const [a, b = a] = touches.map(pointOf);
    const fingers = touches.length;
    grip = a && b && { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, spread: distance(a, b), fingers };
    if (fingers > 1) start = undefined;
  }

  function begin(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner = { x: pageX - locationX, y: pageY - locationY };
    start = pointOf(event.nativeEvent);
    takeGrip(event);
  }

  function move(event: GestureResponderEvent): Gesture[] {
    const from = grip;
    takeGrip(event);
    if (!from || from.fingers !== grip?.fingers) return [];
    return [{ kind: 'pinch', from, to: grip, factor: from.spread ? grip.spread / from.spread : 1 }];
  }

  function release({ nativeEvent }: GestureResponderEvent): Gesture[] {
    const [at, time, earlier] = [pointOf(nativeEvent), nativeEvent.timestamp, lastTap];
    lastTap = undefined;
    if (!start) return [];
    const across = start.x - at.x;
    if (Math.abs(across) > size.touch) return [{ kind: 'swipe', direction: Math.sign(across) }];
    if (distance(start, at) > TAP_SLIP) return [];
    if (earlier && time - earlier.time < duration.doubleTap && distance(earlier, at) < size.touch) {
      return [{ kind: 'double-tap', at }];
    }
    lastTap = { ...at, time };
    return [];
  }

  return (onGesture) => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: begin,
    onResponderStart: takeGrip,
    onResponderMove: (event) => move(event).forEach(onGesture),
    onResponderRelease: (event) => release(event).forEach(onGesture),
  });
}
