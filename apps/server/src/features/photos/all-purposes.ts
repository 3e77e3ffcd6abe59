import type { Context } from '../../context.ts';
import { avatars, postPhotos } from './community-photos.ts';
import { contentPictures } from './content-pictures.ts';
import { journeyPhotos } from './journey-photos.ts';
import type { Purposes } from './purposes.ts';

export function allPurposes(context: Context): Purposes {
  const { db } = context;
  return {
    ...journeyPhotos(db),
    post: postPhotos(db),
    avatar: avatars(db),
    content: contentPictures(context),
  };
}
