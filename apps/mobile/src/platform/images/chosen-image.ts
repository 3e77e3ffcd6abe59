import type { Size } from '@tidy/domain';
import type { Bytes } from '../storage/file-store';

/** A file that the user picked, pasted or dropped. It may be anything, and is gone soon. */
export interface ChosenImage {
  readonly name: string;
  readonly byteLength: number;
  /** Set on phones, whose decoders read from the disk. */
  readonly uri?: string;
  readonly bytes: () => Promise<Bytes>;
}

export type ImageSource = 'camera' | 'library';

export interface PickRequest {
  readonly source: ImageSource;
  /** How many images may be chosen. */
  readonly most: number;
  /** The screen to come back to if the system closes the app behind the picker. */
  readonly screen: { pathname: string; params: Record<string, string | string[] | undefined> };
}

/** The images, none when the user backed out, or what stood in the way. */
export type Picked = readonly ChosenImage[] | 'denied' | 'unavailable';

export type ImageFormat = 'jpg' | 'png' | 'webp' | 'heic' | 'avif';

/** A chosen image that has passed the checks. */
export interface CheckedImage {
  readonly chosen: ChosenImage;
  readonly bytes: Bytes;
  readonly format: ImageFormat;
  /** As it is stored, before any turning. */
  readonly size: Size;
}

/** Upright JPEGs on white. The size is the full one's. */
export interface RenderedImage extends Size {
  readonly full: Bytes;
  readonly thumbnail: Bytes;
}

/** The browser needs a decoder that it has not stored yet, and cannot fetch it. */
export class DecoderMissingError extends Error {}
