import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readSettings } from '../../../config/settings.ts';
import { DAY } from '../../../durations.ts';
import { newMember, postBody } from '../../../testing/community.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer({ env: { SLOW_BURSTS: 'on' } });

it('slows bursts unless told otherwise', () => {
  expect(readSettings({}).slowBursts).toBe(true);
});

it.each([
  { days: 6, posts: 5, comments: 30 },
  { days: 8, posts: 10, comments: 60 },
])(
  'takes $posts posts and $comments comments at once from an account of $days days',
  async ({ days, posts, comments }) => {
    const eager = await newMember(server);
    const { id } = await (await newMember(server)).post();
    server.advance(days * DAY);
    const replies = await Promise.all([
      ...Array.from({ length: posts + 2 }, () => eager.send('POST /api/posts', '', postBody())),
      ...Array.from({ length: comments + 2 }, () =>
        eager.send('POST /api/posts/:id/comments', id, { id: randomUUID(), text: 'More' }),
      ),
    ]);

    expect((await eager.profile()).postCount).toBe(posts);
    expect((await eager.read(id)).commentCount).toBe(comments);
    const waits = replies
      .filter(({ status }) => status === 429)
      .map((reply) => Number(reply.get('Retry-After')));
    expect(waits.map((seconds) => seconds > 0 && seconds <= 360)).toEqual([true, true, true, true]);
  },
);
