import { statement, type Database } from '../../db/database.ts';
import { isPresent, postsSeenBy } from '../visibility/index.ts';
import { avatarKey, postPhotoKey } from './photo-files.ts';
import type { PurposeRules } from './purposes.ts';

// The same lock as an item photo takes, so that all of an owner's uploads meet the quota in turn.
const lockOwner = statement<[ownerId: string]>(
  'SELECT FROM journeys WHERE owner_id = $1 FOR NO KEY UPDATE',
);

const seenPost = statement<[viewerId: string, postId: string]>(
  `SELECT FROM ${postsSeenBy('$1')} WHERE post.id = $2`,
);

const presentMember = statement<[userId: string]>(
  `SELECT FROM users WHERE id = $1 AND ${isPresent('users')}`,
);

/** Such a photo is its owner's alone until something uses it, and is then seen along with that. */
function shownWith(
  seen: (viewerId: string, usedBy: string) => Promise<unknown[]>,
): Omit<PurposeRules<'post' | 'avatar'>, 'place'> {
  return {
    requireRoom: async () => {},
    async attach(tx, { ownerId }) {
      await lockOwner(tx, ownerId);
    },
    async isVisible({ ownerId, target: { usedBy } }, userId) {
      return usedBy === null ? ownerId === userId : (await seen(userId, usedBy)).length > 0;
    },
  };
}

export function postPhotos(db: Database): PurposeRules<'post'> {
  return {
    ...shownWith((viewerId, postId) => seenPost(db, viewerId, postId)),
    async place(ownerId, { id, purpose, phase = null }) {
      const target = { usedBy: null, phase };
      return { id, ownerId, purpose, target, key: postPhotoKey(ownerId, id) };
    },
  };
}

export function avatars(db: Database): PurposeRules<'avatar'> {
  return {
    ...shownWith((_viewerId, userId) => presentMember(db, userId)),
    async place(ownerId, { id, purpose }) {
      return { id, ownerId, purpose, target: { usedBy: null }, key: avatarKey(ownerId, id) };
    },
  };
}
