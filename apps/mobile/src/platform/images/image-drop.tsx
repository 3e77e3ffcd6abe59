import type { ReactNode } from 'react';
import type { ChosenImage } from './chosen-image';

export type ImagesListener = (images: readonly ChosenImage[]) => void;

export interface DropZoneProps {
  onImages: ImagesListener;
  /** Is told whether files are being held over the zone. */
  children: (hovering: boolean) => ReactNode;
}

// On a phone, photos come from the camera and the library alone.

export function DropZone({ children }: DropZoneProps): ReactNode {
  return children(false);
}

/** Calls the listener with files that are pasted, or dropped outside every zone. */
export function onStrayImages(_listener: ImagesListener): () => void {
  return () => {};
}
