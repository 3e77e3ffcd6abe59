import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fileName, type PhotoVariant } from '@/data/photos';
import { useOffline } from '@/data/reach';
import { useSession } from '@/data/session';

export interface ServerImageProps {
  /** The picture is cached by its id, since its URL expires. */
  id: string;
  variant: PhotoVariant;
  url: string;
  fit?: 'cover' | 'contain';
  onSettled?: (loaded: boolean) => void;
}

/** Fills its parent with a picture from the server, which is there offline once it has been seen. */
export function ServerImage(props: ServerImageProps): ReactElement | null {
  const { id, variant, url, fit, onSettled } = props;
  const session = useSession();
  const offline = useOffline();
  const [failedUrl, setFailedUrl] = useState<string>();
  // expo-image tries again only when it is mounted anew, so one that failed leaves while offline.
  if (!session || (offline && failedUrl === url)) return null;
  // The app has one cache, and no account may be shown what another has fetched.
  const cacheKey = `${session.user.id}.${fileName(id, variant)}`;

  function settle(loaded: boolean): void {
    setFailedUrl(loaded ? undefined : url);
    onSettled?.(loaded);
  }

  return (
    <Image
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      contentFit={fit}
      onLoad={() => settle(true)}
      onError={() => settle(false)}
      style={StyleSheet.absoluteFill}
    />
  );
}
