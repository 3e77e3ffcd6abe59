import type { Size } from '@tidy/domain';
import { useState } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { createGestureReader, type Gesture } from './touch-gestures';
import { keepOnStage, pinch, WHOLE, type Point, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MIDDLE: Point = { x: 0, y: 0 };

interface Zooming {
  zoomed: boolean;
  /** For the view that takes the touches. */
  stage: ViewProps;
  /** For the view inside it that holds the picture. */
  transform: ViewStyle['transform'];
  toggle: () => void;
  moveBy: (shift: Point) => void;
  reset: () => void;
}

/** A swipe moves an enlarged photo, so `onSwipe` hears of it only while the photo is whole. */
export function useZoom(photo: Size, onSwipe: (direction: number) => void): Zooming {
  const [{ x, y, scale }, setZoom] = useState(WHOLE);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [readGestures] = useState(createGestureReader);
  const zoomed = scale > 1;

  const change = (next: (zoom: Zoom) => Zoom): void =>
    setZoom((zoom) => keepOnStage(next(zoom), photo, room));
  const toggleAt = (spot: Point): void =>
    change((zoom) => (zoom.scale > 1 ? WHOLE : pinch(zoom, spot, spot, DOUBLE_TAP_SCALE)));
  const fromMiddle = (point: Point): Point => ({
    x: point.x - room.width / 2,
    y: point.y - room.height / 2,
  });

  function follow(gesture: Gesture): void {
    if (gesture.kind === 'pinch') {
      change((zoom) =>
        pinch(zoom, fromMiddle(gesture.from), fromMiddle(gesture.to), gesture.factor),
      );
    } else if (gesture.kind === 'double-tap') toggleAt(fromMiddle(gesture.at));
    else if (!zoomed) onSwipe(gesture.direction);
  }

  return {
    zoomed,
    stage: { ...readGestures(follow), onLayout: ({ nativeEvent }) => setRoom(nativeEvent.layout) },
    transform: [{ translateX: x }, { translateY: y }, { scale }],
    toggle: () => toggleAt(MIDDLE),
    moveBy: (shift) => change((zoom) => pinch(zoom, MIDDLE, shift, 1)),
    reset: () => setZoom(WHOLE),
  };
}
