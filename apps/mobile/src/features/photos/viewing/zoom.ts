import type { Size } from '@tidy/domain';
import { largestWithin } from '../largest-within';

/** Measured from the middle of the stage on which the photo is shown. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Where the photo's middle is, and how much larger it is than when it just fits. */
export interface Zoom extends Point {
  readonly scale: number;
}

export const WHOLE: Zoom = { x: 0, y: 0, scale: 1 };
const MOST_SCALE = 5;

/** Enlarges by `factor`, and carries the spot of the photo that lay under `from` to `to`. */
export function pinch(zoom: Zoom, from: Point, to: Point, factor: number): Zoom {
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MOST_SCALE);
  const grown = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * grown, y: to.y - (from.y - zoom.y) * grown };
}

/** Stops the photo's edges at the stage's, and centres it along a side that it does not fill. */
export function keepOnStage({ x, y, scale }: Zoom, photo: Size, stage: Size): Zoom {
  const fitted = largestWithin(stage, photo);
  function limit(shift: number, side: keyof Size): number {
    const spare = Math.max(0, (fitted[side] * scale - stage[side]) / 2);
    return spare && Math.min(Math.max(shift, -spare), spare);
  }
  return { scale, x: limit(x, 'width'), y: limit(y, 'height') };
}
