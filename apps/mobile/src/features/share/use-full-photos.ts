import { useEffect, useState } from 'react';
import { useDevicePhotos } from '@/data/photos';

interface FullPhotos {
  uris: Readonly<Record<string, string | undefined>>;
  state: 'ready' | 'loading' | 'unavailable';
  retry: () => void;
}

/** The full-size files of some photos. One that another device took may have to be fetched. */
export function useFullPhotos(photos: readonly { id: string }[]): FullPhotos {
  const { photoUris } = useDevicePhotos();
  const [uris, setUris] = useState<FullPhotos['uris']>({});
  const [failed, setFailed] = useState<readonly string[]>([]);
  const missing = photos.map(({ id }) => id).filter((id) => uris[id] === undefined);
  const wanted = missing.find((id) => !failed.includes(id));

  useEffect(() => {
    if (wanted === undefined) return;
    photoUris.find(wanted, 'full').then(
      (uri) => setUris((found) => ({ ...found, [wanted]: uri })),
      () => setFailed((ids) => [...ids, wanted]),
    );
  }, [photoUris, wanted]);

  const waiting = wanted === undefined ? 'unavailable' : 'loading';
  return { uris, state: missing.length === 0 ? 'ready' : waiting, retry: () => setFailed([]) };
}
