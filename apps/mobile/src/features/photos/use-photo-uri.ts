import { useEffect, useState } from 'react';
import { useDevicePhotos, type PhotoVariant } from '@/data/photos';
import { onConnectivityChange } from '@/device/connectivity';

type PhotoUri =
  | { readonly state: 'ready'; readonly uri: string }
  | { readonly state: 'loading' | 'unavailable'; readonly uri?: undefined };

const LOOK_AGAIN_MS = 15_000;

/** A photo's file on this device, which is fetched and kept when it is missing. */
export function usePhotoUri(id: string, variant: PhotoVariant): PhotoUri {
  const { photoUris } = useDevicePhotos();
  const key = `${id} ${variant}`;
  const [outcome, setOutcome] = useState<{ key: string; uri?: string }>();
  const settled = outcome?.key === key ? outcome : undefined;
  const uri = photoUris.known(id, variant) ?? settled?.uri;
  const missing = uri === undefined;

  useEffect(() => {
    if (!missing) return undefined;
    let wanted = true;
    const look = (): void =>
      void photoUris.find(id, variant).then(
        (found) => wanted && setOutcome({ key, uri: found }),
        () => wanted && setOutcome({ key }),
      );
    look();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    const stopWatching = onConnectivityChange(look);
    return () => {
      wanted = false;
      clearInterval(timer);
      stopWatching();
    };
  }, [photoUris, id, variant, key, missing]);

  if (uri !== undefined) return { state: 'ready', uri };
  return { state: settled ? 'unavailable' : 'loading' };
}
