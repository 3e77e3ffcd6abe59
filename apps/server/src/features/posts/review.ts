import type { Post } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import type { MediaLink } from '../photos/index.ts';
import type { ModerationState } from '../visibility/index.ts';
import { presentPost } from './presenter.ts';
import { POST_COLUMNS, type SeenPost } from './queries.ts';

const anyPosts = statement<[viewerId: null, ids: string[]], SeenPost>(`
  SELECT ${POST_COLUMNS} FROM posts post JOIN users author ON author.id = post.author_id
  WHERE post.id = ANY($2) AND author.deleted_at IS NULL`);

/** For editors only: posts in any state. With `reviewLinks`, their photos can be opened too. */
export async function postsForReview(
  sql: Sql,
  ids: string[],
  link: MediaLink,
): Promise<(Post & { state: ModerationState })[]> {
  const posts = await anyPosts(sql, null, ids);
  return posts.map((post) => ({ ...presentPost(post, link), state: post.state }));
}
