import { ApiError } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { idTaken } from '../../../http/errors.ts';
import { discardPhotos, assignPhotos } from '../../photos/index.ts';
import { addWritingTombstone } from '../../tombstones/index.ts';
import { lockMembers, requireWriter } from '../members/index.ts';
import { deliverPost } from '../timelines/index.ts';
import { countChange, type ModerationState } from '../visibility/index.ts';
import { Posts, type PostRow } from './entities.ts';
import { noSuchPost, requireSeenPost } from './queries.ts';

type NewPost = Omit<PostRow, 'encourageCount' | 'commentCount'>;

const recount = statement<[authorId: string, change: number]>(
  'UPDATE users SET post_count = post_count + $2 WHERE id = $1',
);

/** Does nothing when the author has made this post already. */
export async function createPost(tx: Sql, post: NewPost): Promise<void> {
  const { id, authorId, photos, state } = post;
  requireWriter((await lockMembers(tx, [authorId]))[0]);
  const earlier = await tx.manager.findOneBy(Posts, { id });
  if (earlier?.authorId === authorId) return;
  if (earlier) throw idTaken();

  const photoIds = photos.map((photo) => photo.id);
  await assignPhotos(tx, { ownerId: authorId, purpose: 'post', usedBy: id }, photoIds, 'photoIds');
  await tx.manager.insert(Posts, post);
  await deliverPost(tx, id);
  if (state === 'visible') await recount(tx, authorId, 1);
}

export async function deletePost(tx: Sql, userId: string, id: string, now: number): Promise<void> {
  await lockMembers(tx, [userId]);
  const { author } = await requireSeenPost(tx, userId, id);
  if (author.id !== userId) throw new ApiError('forbidden', 'Only its author can delete a post.');
  await removePost(tx, id, now);
}

/** For a caller that has the right to, and holds the author's lock. */
export async function removePost(tx: Sql, id: string, now: number): Promise<void> {
  const { authorId, state, photos } = await tx.manager.findOneByOrFail(Posts, { id });
  await tx.manager.delete(Posts, { id });
  await addWritingTombstone(tx, 'post', id, now);
  await discardPhotos(
    tx,
    photos.map((photo) => photo.id),
  );
  await recount(tx, authorId, countChange(state, 'deleted'));
}

/** Hides, restores or releases a post, and returns the state that it had. */
export async function setPostState(
  tx: Sql,
  id: string,
  state: ModerationState,
): Promise<ModerationState> {
  const find = async (): Promise<PostRow> => {
    const post = await tx.manager.findOneBy(Posts, { id });
    if (!post) throw noSuchPost();
    return post;
  };
  await lockMembers(tx, [(await find()).authorId]);
  const before = await find();
  await tx.manager.update(Posts, { id }, { state });
  await recount(tx, before.authorId, countChange(before.state, state));
  return before.state;
}
