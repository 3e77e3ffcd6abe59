import type { Rect } from '@/platform/images/combined-image-scene';

/** A box over part of a photo, in fractions of that photo, so that it follows it anywhere. */
export type Cover = Rect;

export type Adjustment = (cover: Cover, across: number, down: number) => Cover;

const SMALLEST = 0.04;
/** How far a button or a key takes a cover. */
export const STEP = 0.04;

const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

export const moveCover: Adjustment = (cover, across, down) => ({
  ...cover,
  x: clamp(cover.x + across, 0, 1 - cover.width),
  y: clamp(cover.y + down, 0, 1 - cover.height),
});

export const resizeCover: Adjustment = (cover, across, down) => ({
  ...cover,
  width: clamp(cover.width + across, SMALLEST, 1 - cover.x),
  height: clamp(cover.height + down, SMALLEST, 1 - cover.y),
});

/** Each starts a little off the one before, which it would otherwise hide. */
export function newCover(existing: number): Cover {
  const shift = (existing % 5) * 2 * STEP;
  return moveCover({ x: 0.35, y: 0.4, width: 0.3, height: 0.2 }, shift, shift);
}

/** Where a cover lies when its photo is drawn at `picture`. Rounded outwards, so no edge is faint. */
export function coverOn(picture: Rect, cover: Cover): Rect {
  const left = picture.x + cover.x * picture.width;
  const top = picture.y + cover.y * picture.height;
  const [x, y] = [Math.floor(left), Math.floor(top)];
  return {
    x,
    y,
    width: Math.ceil(left + cover.width * picture.width) - x,
    height: Math.ceil(top + cover.height * picture.height) - y,
  };
}
