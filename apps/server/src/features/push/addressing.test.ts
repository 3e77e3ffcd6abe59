import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../durations.ts';
import { newMember } from '../../testing/community.ts';
import { addPhone } from '../../testing/devices.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer({ env: { SLOW_BURSTS: 'on' } });

async function scene() {
  const [ada, ben] = [await newMember(server, 'Ada'), await newMember(server, 'Ben')];
  const phone = await addPhone(server, ada);
  let seen = 0;
  /** The pushes that have come since the last look. */
  async function pushesAfter(minutes = 0) {
    server.advance(minutes * MINUTE);
    const fresh = (await phone.received()).slice(seen);
    seen += fresh.length;
    return fresh;
  }
  return { ada, ben, post: await ada.post(), pushesAfter };
}

it('pushes three of a flood of comments, and then one for all the rest', async () => {
  const { ada, ben, post, pushesAfter } = await scene();
  for (let nth = 1; nth < 25; nth++) await ben.comment(post.id, `No. ${nth}`);
  expect((await pushesAfter()).map(({ body }) => body).toSorted()).toEqual([
    'No. 1',
    'No. 2',
    'No. 3',
  ]);
  const last = await (await newMember(server, 'Cleo')).comment(post.id);
  expect(await pushesAfter()).toEqual([]);

  server.advance(15 * MINUTE);
  await Promise.all(['android', 'web'].map(async (platform) => server.runJob(`push-${platform}`)));
  expect(await pushesAfter()).toMatchObject([
    {
      title: '22 more responses in the community',
      body: 'From Cleo and 1 other member',
      data: { kind: 'comment', refId: post.id, commentId: last.id },
    },
  ]);
  expect(await ada.notifications()).toHaveLength(25);

  expect(await pushesAfter(15)).toEqual([]);
  await ben.comment(post.id, 'Quiet again');
  expect(await pushesAfter()).toMatchObject([{ body: 'Quiet again' }]);
});

it("gathers what one member does across posts, and holds up nobody else's", async () => {
  const { ada, ben, post, pushesAfter } = await scene();
  for (let nth = 0; nth < 4; nth++) {
    await ben.ok('PUT /api/posts/:id/encouragement', (await ada.post()).id);
  }
  await ben.ok('PUT /api/users/:id/follow', ada.userId);
  expect(await pushesAfter()).toHaveLength(3);
  await (await newMember(server)).comment(post.id, 'Lovely');
  expect(await pushesAfter()).toMatchObject([{ body: 'Lovely' }]);
  expect(await pushesAfter(15)).toMatchObject([{ body: 'From Ben', data: { refId: null } }]);
});

it('gives no more pushes to someone who deletes each comment, and counts only what stands', async () => {
  const { ben, post, pushesAfter } = await scene();
  let pushed = 0;
  for (let nth = 0; nth < 6; nth++) {
    const { id } = await ben.comment(post.id, `No. ${nth}`);
    pushed += (await pushesAfter()).length;
    if (nth !== 4) await ben.ok('DELETE /api/comments/:id', id);
  }
  expect(pushed).toBe(3);
  expect(await pushesAfter(15)).toMatchObject([{ body: 'No. 4' }]);
});

it('gathers nothing that was read meanwhile, and then forgets it all', async () => {
  const { ada, ben, post, pushesAfter } = await scene();
  for (let nth = 0; nth < 5; nth++) await ben.comment(post.id);
  await pushesAfter();
  await ada.ok('PUT /api/notifications/read');
  expect(await pushesAfter(15)).toEqual([]);
  server.advance(HOUR);
  await server.runJob('purge-expired');
  expect(await server.rows('TABLE recent_interactions')).toEqual([]);
});
