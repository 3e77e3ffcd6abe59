export const PHOTO_PHASES = ['before', 'after'] as const;
export type PhotoPhase = (typeof PHOTO_PHASES)[number];

export const MAX_PHOTOS_PER_PHASE = 4;

/** Every stored image is a JPEG of this quality, with no side longer than this. */
export const PHOTO_QUALITY = 80;
export const PHOTO_LONGEST_SIDE = 2048;
export const THUMBNAIL_LONGEST_SIDE = 480;

/** What a chosen or uploaded file may be at most. */
export const MAX_IMAGE_BYTES = 25_000_000;
export const MAX_IMAGE_PIXELS = 100_000_000;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Shrinks a size until its longest side fits, and never enlarges it. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
