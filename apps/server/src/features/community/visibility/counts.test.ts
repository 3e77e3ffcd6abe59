import { randomUUID } from 'node:crypto';
import type { Comment, Post } from '@tidy/api';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { idsOf, newMember, postBody, type TestMember } from '../../../testing/community.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { setCommentState } from '../comments/index.ts';
import { setPresence } from '../members/index.ts';
import { setPostState } from '../posts/index.ts';
import type { ModerationState } from './index.ts';

const server = await startTestServer();
const { db } = server;

interface Move {
  actor: TestMember;
  other: TestMember;
  postId: string;
  commentId: string;
  state: ModerationState;
}

const moves = {
  post: ({ actor }) => actor.send('POST /api/posts', '', postBody()),
  deletePost: ({ actor, postId }) => actor.send('DELETE /api/posts/:id', postId),
  comment: ({ actor, postId }) =>
    actor.send('POST /api/posts/:id/comments', postId, { id: randomUUID(), text: 'Nice' }),
  deleteComment: ({ actor, commentId }) => actor.send('DELETE /api/comments/:id', commentId),
  encourage: ({ actor, postId }) => actor.send('PUT /api/posts/:id/encouragement', postId),
  takeBack: ({ actor, postId }) => actor.send('DELETE /api/posts/:id/encouragement', postId),
  follow: ({ actor, other }) => actor.send('PUT /api/users/:id/follow', other.userId),
  unfollow: ({ actor, other }) => actor.send('DELETE /api/users/:id/follow', other.userId),
  moderatePost: ({ postId, state }) => db.transaction((tx) => setPostState(tx, postId, state)),
  moderateComment: ({ commentId, state }) =>
    db.transaction((tx) => setCommentState(tx, commentId, state, server.clock())),
  suspend: ({ actor, state }) =>
    db.transaction((tx) => setPresence(tx, actor.userId, { suspended: state === 'hidden' })),
  leave: ({ actor, state }) => {
    const deletedAt = state === 'hidden' ? new Date(server.clock()) : null;
    return db.transaction((tx) => setPresence(tx, actor.userId, { deletedAt }));
  },
} satisfies Record<string, (move: Move) => PromiseLike<unknown>>;

const step = fc.record({
  name: fc.constantFrom(...(Object.keys(moves) as (keyof typeof moves)[]), 'comment', 'encourage'),
  picks: fc.tuple(fc.nat(99), fc.nat(99), fc.nat(99)),
  state: fc.constantFrom('visible', 'held', 'hidden'),
});

async function expectCountsToMatch(viewer: TestMember, members: TestMember[]) {
  const feed = await viewer.feed({ scope: 'everyone' });
  const present = idsOf(
    await server.rows('SELECT id FROM users WHERE NOT suspended AND deleted_at IS NULL'),
  );
  for (const post of feed) {
    expect([viewer.userId, ...present]).toContain(post.author.id);
    const comments = await viewer.list<Comment>('GET /api/posts/:id/comments', post.id);
    expect(post.commentCount).toBe(comments.length);
    for (const { held, author } of [post, ...comments]) {
      expect(held && author.id !== viewer.userId).toBe(false);
    }
    const fans = await server.rows(
      'SELECT FROM encouragements WHERE post_id = $1 AND user_id = ANY($2)',
      post.id,
      present,
    );
    expect(post.encourageCount).toBe(fans.length);
  }

  for (const { userId } of members.filter((member) => member !== viewer)) {
    const reply = await viewer.send('GET /api/users/:id', userId);
    expect(reply.status).toBe(present.includes(userId) ? 200 : 404);
  }
  for (const userId of new Set([viewer.userId, ...present])) {
    const count = async (list: string) =>
      (await viewer.list(`GET /api/users/:id/${list}`, userId)).length;
    expect(await viewer.profile(userId)).toMatchObject({
      postCount: await count('posts'),
      followerCount: await count('followers'),
      followingCount: await count('following'),
    });
  }

  const followed = idsOf(await viewer.list('GET /api/users/:id/following', viewer.userId));
  const isFollowed = ({ author }: Post) => [viewer.userId, ...followed].includes(author.id);
  expect(await viewer.feed()).toEqual(feed.filter(isFollowed));

  const entries = await viewer.notifications();
  for (const { kind, actor, refId } of entries) {
    expect(present).toContain(actor?.id);
    expect(kind === 'follow' ? present : idsOf(feed)).toContain(refId);
  }
  expect(await viewer.ok('GET /api/notifications/unread')).toEqual({ count: entries.length });
}

it('keeps every count equal to what can be seen, after any mix of actions', async () => {
  const steps = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 25 });
  const property = fc.property(steps, async (bursts) => {
    await server.rows('DELETE FROM users');
    const members = await Promise.all([1, 2, 3].map(() => newMember(server)));
    for (const [nth, member] of members.entries()) {
      const { id } = await member.post();
      await members.at(nth - 1)?.comment(id);
    }

    for (const burst of bursts) {
      const posts = await server.rows('SELECT id FROM posts ORDER BY created_at');
      const comments = await server.rows('SELECT id FROM comments ORDER BY created_at');
      const outcomes = await Promise.allSettled(
        burst.map(({ name, picks: [who, whom, what], state }) =>
          moves[name]({
            actor: members[who % members.length],
            other: members[whom % members.length],
            postId: posts[what % posts.length]?.id ?? randomUUID(),
            commentId: comments[what % comments.length]?.id ?? randomUUID(),
            state,
          }),
        ),
      );
      const faults = outcomes.filter((outcome) =>
        outcome.status === 'rejected'
          ? outcome.reason.code !== 'not_found'
          : outcome.value instanceof Object && outcome.value.serverError,
      );
      expect(faults).toEqual([]);
    }
    for (const viewer of members) await expectCountsToMatch(viewer, members);
  });
  await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
}, 90_000);
