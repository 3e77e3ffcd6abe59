import type { Comment } from '@tidy/api';
import { statement, type Sql } from '../../db/database.ts';
import type { MediaLink } from '../photos/index.ts';
import type { ModerationState } from '../visibility/index.ts';
import { presentComment } from './presenter.ts';
import { COMMENT_COLUMNS, type SeenComment } from './queries.ts';

const anyComments = statement<[viewerId: null, ids: string[]], SeenComment>(`
  SELECT ${COMMENT_COLUMNS} FROM comments comment
  JOIN users commenter ON commenter.id = comment.author_id
  JOIN posts post ON post.id = comment.post_id
  WHERE comment.id = ANY($2) AND commenter.deleted_at IS NULL`);

/** For editors only: comments in any state. */
export async function commentsForReview(
  sql: Sql,
  ids: string[],
  link: MediaLink,
): Promise<(Comment & { state: ModerationState })[]> {
  const comments = await anyComments(sql, null, ids);
  return comments.map((comment) => ({ ...presentComment(comment, link), state: comment.state }));
}
