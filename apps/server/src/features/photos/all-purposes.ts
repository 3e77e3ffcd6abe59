import type { Database } from '../../db/database.ts';
import type { Ledgers } from '../journeys/index.ts';
import { avatars, postPhotos } from './community-photos.ts';
import { itemPhotos } from './item-photos.ts';
import type { Purposes } from './purposes.ts';

export function allPurposes(db: Database, ledgers: Ledgers): Purposes {
  return { item: itemPhotos(db, ledgers), post: postPhotos(db), avatar: avatars(db) };
}
