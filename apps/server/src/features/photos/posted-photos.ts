import { randomUUID } from 'node:crypto';
import type { Post } from '@tidy/api';
import type { Context } from '../../context.ts';
import { allPurposes } from './all-purposes.ts';
import type { Photo } from './entities.ts';
import { postPhotoKey, readFiles, thumbnailKey } from './photo-files.ts';
import { grantFor, type MediaLink, type Owner } from './presenter.ts';
import { rulesOf } from './purposes.ts';
import { photoById } from './queries.ts';
import { createUploads } from './uploads.ts';
import { notOwnPhoto } from './usage.ts';

type ShownPhoto = Post['photos'][number];

export interface PostedPhoto extends Omit<ShownPhoto, 'url' | 'thumbnailUrl'> {
  copyOf: string | null;
}

/** Gives an unused upload for each id: the photo itself if it is one, and otherwise a copy. */
export async function preparePostPhotos(
  context: Context,
  ownerId: string,
  ids: string[],
): Promise<PostedPhoto[]> {
  const { db, media, clock } = context;
  const purposes = allPurposes(context);
  const uploads = createUploads(context, purposes);

  async function requireOwn(id: string): Promise<Photo> {
    const [photo] = await photoById(db, id);
    const isOwn = photo?.ownerId === ownerId && photo.state === 'stored';
    if (isOwn && (await rulesOf(purposes, photo).isVisible(photo, ownerId))) return photo;
    throw notOwnPhoto('photoIds');
  }

  async function prepare(source: Photo): Promise<PostedPhoto> {
    const { target, width, height, bytes, placeholder } = source;
    // Only an item's photo or a post's has a phase, so the farewell album can never be posted.
    if (!('phase' in target)) throw notOwnPhoto('photoIds');
    const shown = { width, height, placeholder, phase: target.phase };
    if ('usedBy' in target && target.usedBy === null) {
      return { ...shown, id: source.id, copyOf: target.copyOf ?? null };
    }
    const files = await readFiles(media, source.key);
    if (!files) throw notOwnPhoto('photoIds');
    const id = randomUUID();
    const request = { id, purpose: 'post', phase: target.phase } as const;
    const key = await uploads.announce(ownerId, request, clock());
    await uploads.keep(key, { ...files, facts: { width, height, bytes, placeholder } });
    return { ...shown, id, copyOf: source.id };
  }

  const sources = await Promise.all([...new Set(ids)].map(requireOwn));
  return Promise.all(sources.map(prepare));
}

export function presentPostedPhoto(
  owner: Owner,
  { id, width, height, placeholder, phase }: PostedPhoto,
  link: MediaLink,
): ShownPhoto {
  const key = grantFor(owner, postPhotoKey(owner.id, id));
  const urls = { url: link(key), thumbnailUrl: link(thumbnailKey(key)) };
  return { id, ...urls, width, height, placeholder, phase };
}
