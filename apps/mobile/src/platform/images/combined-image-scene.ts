import type { Size } from '@tidy/domain';
import type { Ref } from 'react';
import type { ColorName } from '@/ui/theme';

export interface Rect extends Size {
  readonly x: number;
  readonly y: number;
}

export interface BoxMark {
  readonly kind: 'box';
  readonly frame: Rect;
  readonly radius: number;
  readonly color: ColorName;
}

/** One line, centred in its frame and shrunk if it does not fit. */
export interface TextMark {
  readonly kind: 'text';
  readonly frame: Rect;
  readonly text: string;
  readonly font: 'title' | 'quote' | 'label';
  readonly fontSize: number;
  readonly color: ColorName;
}

/** The whole photo lies at `picture`, beneath its covers, and only `frame` shows. */
export interface PhotoMark {
  readonly kind: 'photo';
  readonly frame: Rect;
  readonly radius: number;
  readonly photoId: string;
  readonly picture: Rect;
  readonly covers: readonly Rect[];
}

export type Mark = BoxMark | TextMark | PhotoMark;

/** An image to draw, in its own pixels, from the back to the front. */
export interface Scene extends Size {
  readonly marks: readonly Mark[];
}

export interface CombinedImageHandle {
  /** The scene as a JPEG, for `capturedBytes` or `shareImage`. Rejects rather than leave a photo out. */
  capture: () => Promise<string>;
}

export interface CombinedImageProps {
  scene: Scene;
  /** By photo id. A photo without one leaves its place blank. */
  uris: Readonly<Record<string, string | undefined>>;
  /** On the screen. The captured image always has the scene's own size. */
  width: number;
  ref: Ref<CombinedImageHandle>;
}

export const photoMarks = ({ marks }: Scene): PhotoMark[] =>
  marks.filter((mark) => mark.kind === 'photo');
