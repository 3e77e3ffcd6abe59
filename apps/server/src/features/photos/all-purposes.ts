import type { Context } from '../../context.ts';
import type { Ledgers } from '../journeys/index.ts';
import { avatars, postPhotos } from './community-photos.ts';
import { contentPictures } from './content-pictures.ts';
import { itemPhotos } from './item-photos.ts';
import type { Purposes } from './purposes.ts';

export function allPurposes(context: Context, ledgers: Ledgers): Purposes {
  const { db } = context;
  return {
    item: itemPhotos(db, ledgers),
    post: postPhotos(db),
    avatar: avatars(db),
    content: contentPictures(context),
  };
}
