import type { PostType } from '@tidy/domain';
import { statement } from '../../db/database.ts';
import { nextPage, type Position } from '../../db/paging.ts';
import { POST_COLUMNS, type SeenPost } from '../posts/index.ts';
import { postsSeenBy } from '../visibility/index.ts';

type Paging = [viewerId: string, ...Position];

/**
 * Walks one index and looks each entry's post up. The inner LIMIT keeps the planner to that, so a
 * page costs the same however many posts there are.
 */
function walk(table: string, postId: string, condition: string): string {
  return `SELECT seen.* FROM ${table} entry, LATERAL (
      SELECT ${POST_COLUMNS} FROM ${postsSeenBy('$1')} WHERE post.id = entry.${postId} LIMIT 1
    ) seen
    WHERE ${condition} AND ${nextPage('entry.created_at', `entry.${postId}`, 'newest')}`;
}

const feed = (table: string, postId: string, condition: string) => ({
  all: statement<Paging, SeenPost>(walk(table, postId, condition)),
  ofType: statement<[...Paging, type: PostType], SeenPost>(
    walk(table, postId, `${condition} AND entry.type = $4`),
  ),
});

export const feeds = {
  everyone: feed('posts', 'id', 'true'),
  following: feed('timelines', 'post_id', 'entry.reader_id = $1'),
};

export const postsByAuthor = statement<[...Paging, authorId: string], SeenPost>(
  walk('posts', 'id', 'entry.author_id = $4'),
);

export const ownPostsWithCopy = statement<[...Paging, photoId: string], SeenPost>(
  walk(
    'posts',
    'id',
    `entry.author_id = $1
      AND entry.photos @> jsonb_build_array(jsonb_build_object('copyOf', $4::text))`,
  ),
);
