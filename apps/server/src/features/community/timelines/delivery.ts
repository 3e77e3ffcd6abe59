import { statement } from '../../../db/database.ts';

// Callers hold the author's lock, so a post and a follow at the same moment cannot miss each other.
// Posts are delivered in any state, since what can be seen is decided on reading.

export const deliverPost = statement<[postId: string]>(`
  INSERT INTO timelines (reader_id, post_id, type, created_at)
  SELECT reader.id, post.id, post.type, post.created_at FROM posts post, LATERAL (
    SELECT post.author_id AS id
    UNION ALL SELECT follower_id FROM follows WHERE followee_id = post.author_id
  ) reader WHERE post.id = $1`);

export const deliverAuthor = statement<[readerId: string, authorId: string]>(`
  INSERT INTO timelines (reader_id, post_id, type, created_at)
  SELECT $1, id, type, created_at FROM posts WHERE author_id = $2`);

export const withdrawAuthor = statement<[readerId: string, authorId: string]>(`
  DELETE FROM timelines
  WHERE reader_id = $1 AND post_id IN (SELECT id FROM posts WHERE author_id = $2)`);
