import type { ReactElement } from 'react';
import { type PhotoVariant } from '@/data/photos';
import { PictureFrame, type FrameProps } from '@/ui/picture-frame';
import { usePhotoUri } from './use-photo-uri';

export interface PictureProps extends FrameProps {
  photo: { id: string; placeholder: string };
  /** Lists take the thumbnail. A full picture shows its thumbnail until it is there. */
  variant?: PhotoVariant;
  /** The server serves no deleted photo, so failing to fetch one says nothing of the connection. */
  deleted?: boolean;
}

/** One of the user's own photos. */
export function Picture({
  photo,
  variant = 'thumbnail',
  deleted,
  ...frame
}: PictureProps): ReactElement {
  const small = usePhotoUri(photo.id, 'thumbnail');
  const wanted = usePhotoUri(photo.id, variant);
  return (
    <PictureFrame
      placeholder={photo.placeholder}
      thumbnail={small.uri}
      wanted={wanted.uri}
      unavailable={!deleted && wanted.state === 'unavailable'}
      {...frame}
    />
  );
}
