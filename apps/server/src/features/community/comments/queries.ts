import { ApiError } from '@tidy/api';
import { statement } from '../../../db/database.ts';
import { nextPage, type Position } from '../../../db/paging.ts';
import { memberJson, type MemberRow } from '../members/index.ts';
import { seesWriting } from '../visibility/index.ts';
import type { CommentRow } from './entities.ts';

export interface SeenComment extends Omit<CommentRow, 'authorId'> {
  author: MemberRow;
  canDelete: boolean;
}

const SEEN_COMMENTS = `SELECT comment.id, comment.post_id AS "postId", comment.text,
  comment.state, comment.created_at AS "createdAt", ${memberJson('commenter')} AS author,
  $1 IN (comment.author_id, post.author_id) AS "canDelete"
  FROM comments comment JOIN users commenter ON commenter.id = comment.author_id
  JOIN posts post ON post.id = comment.post_id JOIN users author ON author.id = post.author_id
  WHERE ${seesWriting('$1', 'comment', 'commenter')} AND ${seesWriting('$1', 'post', 'author')}`;

export const seenComment = statement<[viewerId: string, id: string], SeenComment>(
  `${SEEN_COMMENTS} AND comment.id = $2`,
);

export const commentsPage = statement<[viewerId: string, ...Position, postId: string], SeenComment>(
  `${SEEN_COMMENTS} AND post.id = $4
    AND ${nextPage('comment.created_at', 'comment.id', 'oldest')}`,
);

export function noSuchComment(): ApiError {
  return new ApiError('not_found', 'There is no such comment.');
}
