import { fetchImage } from '@tidy/api';
import { useEffect, useState } from 'react';
import { openPhotoFiles } from '@/platform/storage/photo-files';
import { fileName, type PhotoVariant } from '../photos';
import { useOffline } from '../reach';
import { useSession, type Session } from '../session';
import { accountStore } from '../storage/account-store';
import { storedJson } from '../storage/stored-json';
import { openSeenPictures, type PictureSizes, type SeenPictures } from './seen-pictures';

let opened: { token: string; pictures: SeenPictures } | undefined;

function seenPictures({ token, user }: Session): SeenPictures {
  if (opened?.token === token) return opened.pictures;
  const storedSizes = storedJson<PictureSizes>(accountStore(user.id), 'seen-pictures');
  const files = openPhotoFiles(user.id, 'seen');
  opened = { token, pictures: openSeenPictures(files, storedSizes, fetchImage) };
  return opened.pictures;
}

/** A browser's `ServerImage`, kept by its id. A fresh URL or a connection tries again. */
export function usePictureUri(
  id: string,
  variant: PhotoVariant,
  url: string,
): { uri: string | undefined; unavailable: boolean } {
  const session = useSession();
  const pictures = session && seenPictures(session);
  const name = fileName(id, variant);
  const offline = useOffline();
  const [outcome, setOutcome] = useState<{ name: string; uri?: string }>();

  useEffect(() => {
    let wanted = true;
    pictures?.find(name, url).then(
      (uri) => wanted && setOutcome({ name, uri }),
      () => wanted && setOutcome({ name }),
    );
    return () => void (wanted = false);
  }, [pictures, name, url, offline]);

  const settled = outcome?.name === name;
  const uri = pictures?.known(name) ?? (settled ? outcome.uri : undefined);
  return { uri, unavailable: settled && uri === undefined };
}
