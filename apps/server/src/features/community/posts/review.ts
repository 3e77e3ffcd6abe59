import type { Post } from '@tidy/api';
import { statement, type Sql } from '../../../db/database.ts';
import { presentPostedPhoto, type MediaLink } from '../../photos/index.ts';
import { memberJson } from '../members/index.ts';
import type { SeenPost } from './queries.ts';

const anyPosts = statement<[ids: string[]], Pick<SeenPost, 'id' | 'author' | 'text' | 'photos'>>(`
  SELECT post.id, ${memberJson('author')} AS author, post.text, post.photos
  FROM posts post JOIN users author ON author.id = post.author_id
  WHERE post.id = ANY($1) AND author.deleted_at IS NULL`);

/** For editors only: posts in any state, by id. With `reviewLinks`, their photos open too. */
export async function postsForReview(
  sql: Sql,
  ids: string[],
  link: MediaLink,
): Promise<Map<string, Pick<Post, 'text' | 'photos'> & { authorName: string }>> {
  const posts = await anyPosts(sql, ids);
  return new Map(
    posts.map(({ id, author, text, photos }) => [
      id,
      {
        authorName: author.displayName,
        text,
        photos: photos.map((photo) => presentPostedPhoto(author, photo, link)),
      },
    ]),
  );
}
