import type { ReactElement } from 'react';
import type { PhotoVariant } from '@/data/photos';
import { usePictureUri } from '@/data/remote';
import { PictureFrame, type FrameProps } from '@/ui/picture-frame';

interface ServerPictureProps extends FrameProps {
  photo: { id: string; url: string; thumbnailUrl: string; placeholder: string };
  variant?: PhotoVariant;
}

/** A post's or an article's picture. Once seen, it is there offline too. */
export function ServerPicture({
  photo,
  variant = 'thumbnail',
  ...frame
}: ServerPictureProps): ReactElement {
  const small = usePictureUri(photo.id, 'thumbnail', photo.thumbnailUrl);
  const wanted = usePictureUri(
    photo.id,
    variant,
    variant === 'full' ? photo.url : photo.thumbnailUrl,
  );
  return (
    <PictureFrame
      placeholder={photo.placeholder}
      thumbnail={small.uri}
      wanted={wanted.uri}
      unavailable={wanted.unavailable}
      {...frame}
    />
  );
}
