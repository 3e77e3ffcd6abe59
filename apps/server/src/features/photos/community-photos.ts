import { statement, type Database } from '../../db/database.ts';
import { isPresent, seesMember, seesWriting } from '../community/visibility/index.ts';
import { lockOwnJourneys } from '../journeys/index.ts';
import { avatarKey, postPhotoKey } from './photo-files.ts';
import type { PurposeRules } from './purposes.ts';

/** `$2` is the post or member that uses a photo, and `present` is about the photo's owner. */
const userOfPhoto = (text: string) =>
  statement<[viewerId: string, usedBy: string], { present: boolean }>(text);

const seenPost = userOfPhoto(
  `SELECT ${isPresent('author')} AS present
  FROM posts post JOIN users author ON author.id = post.author_id
  WHERE post.id = $2 AND ${seesWriting('$1', 'post', 'author')}`,
);

const seenMember = userOfPhoto(
  `SELECT ${isPresent('users')} AS present FROM users WHERE id = $2 AND ${seesMember('$1', 'users')}`,
);

/**
 * Rules for a post's photo or an avatar. Only its owner sees it until a post or profile uses it.
 * From then on, whoever sees that sees the photo.
 */
function shownWith(
  db: Database,
  seen: typeof seenPost,
): Omit<PurposeRules<'post' | 'avatar'>, 'place'> {
  return {
    requireRoom: async () => {},
    async attach(tx, { ownerId }) {
      // The same lock as an item photo takes, so that an owner's uploads meet the quota in turn.
      await lockOwnJourneys(tx, ownerId);
    },
    async isVisible({ ownerId, target: { usedBy } }, userId, asOwner = false) {
      if (usedBy === null) return ownerId === userId;
      return (await seen(db, userId, usedBy)).some(({ present }) => present || asOwner);
    },
  };
}

export function postPhotos(db: Database): PurposeRules<'post'> {
  return {
    ...shownWith(db, seenPost),
    async place(ownerId, { id, purpose, phase = null, copyOf }) {
      const target = { usedBy: null, phase, copyOf };
      return { id, ownerId, purpose, target, key: postPhotoKey(ownerId, id) };
    },
  };
}

export function avatars(db: Database): PurposeRules<'avatar'> {
  return {
    ...shownWith(db, seenMember),
    async place(ownerId, { id, purpose }) {
      return { id, ownerId, purpose, target: { usedBy: null }, key: avatarKey(ownerId, id) };
    },
  };
}
