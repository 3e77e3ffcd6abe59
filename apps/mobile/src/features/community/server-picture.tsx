import { useState, type ReactElement } from 'react';
import type { PhotoVariant } from '@/data/photos';
import { ServerImage } from '@/platform/images/server-image';
import { Frame, type FrameProps } from '@/ui/picture-frame';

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
  const { id, url, thumbnailUrl, placeholder } = photo;
  // It names the photo, because a list reuses its rows for others.
  const [thumbnail, setThumbnail] = useState<{ id: string; loaded: boolean }>();
  const loaded = thumbnail?.id === id ? thumbnail.loaded : undefined;
  return (
    <Frame
      placeholder={placeholder}
      filled={loaded === true}
      unavailable={loaded === false}
      {...frame}
    >
      <ServerImage
        id={id}
        variant="thumbnail"
        url={thumbnailUrl}
        fit={frame.fit}
        onSettled={(outcome) => setThumbnail({ id, loaded: outcome })}
      />
      {variant === 'full' && <ServerImage id={id} variant="full" url={url} fit={frame.fit} />}
    </Frame>
  );
}
