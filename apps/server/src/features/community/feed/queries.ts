import type { PostType } from '@tidy/domain';
import { statement } from '../../../db/database.ts';
import { nextPage, type Position } from '../../../db/paging.ts';
import { postColumns } from '../posts/index.ts';
import { seesWriting } from '../visibility/index.ts';

/**
 * A `SeenPost` as JSON text. The text is the key of the presenter's cache, and is parsed only on a
 * miss.
 */
export interface FeedRow {
  seen: string;
}

type Paging = [viewerId: string, ...Position];

/**
 * What a feed is read from: the `table` of its entries, the column `postId` that names an entry's
 * post, and the FROM item `posts` in which that post is found.
 */
interface Source {
  table: string;
  postId: string;
  posts: string;
}

const POSTS: Source = { table: 'posts', postId: 'id', posts: '(SELECT entry.*)' };
const TIMELINES: Source = { table: 'timelines', postId: 'post_id', posts: 'posts' };

/**
 * Walks one index and looks up what each entry lacks. The inner LIMIT keeps the planner to that,
 * so a page costs the same however many posts there are.
 */
function walk({ table, postId, posts }: Source, condition: string): string {
  return `SELECT to_json(seen)::text AS seen FROM ${table} entry, LATERAL (
      SELECT ${postColumns('$1', 'post', 'author')}
      FROM ${posts} post JOIN users author ON author.id = post.author_id
      WHERE post.id = entry.${postId} AND ${seesWriting('$1', 'post', 'author')} LIMIT 1
    ) seen
    WHERE ${condition} AND ${nextPage('entry.created_at', `entry.${postId}`, 'newest')}`;
}

const feed = (source: Source, condition: string) => ({
  all: statement<Paging, FeedRow>(walk(source, condition)),
  ofType: statement<[...Paging, type: PostType], FeedRow>(
    walk(source, `${condition} AND entry.type = $4`),
  ),
});

export const feeds = {
  everyone: feed(POSTS, 'true'),
  // The subquery hides the reader's id from the planner, which would otherwise plan the statement
  // anew for each page of some readers.
  following: feed(TIMELINES, 'entry.reader_id = (SELECT $1::uuid)'),
};

export const postsByAuthor = statement<[...Paging, authorId: string], FeedRow>(
  walk(POSTS, 'entry.author_id = $4'),
);

// Word for word as in the index `posts_by_copy`. OFFSET 0 keeps the planner from choosing another.
const ORIGINALS = `'$[*].copyOf ? (@ != null)'`;
const WITH_COPY = `(SELECT * FROM posts
  WHERE photos @? ${ORIGINALS} AND jsonb_path_query_array(photos, ${ORIGINALS}) ? $4 OFFSET 0)`;

export const ownPostsWithCopy = statement<[...Paging, photoId: string], FeedRow>(
  walk({ ...POSTS, table: WITH_COPY }, 'entry.author_id = $1'),
);
