import { randomUUID } from 'node:crypto';
import { MAX_GOALS } from '@tidy/domain';
import { expect, it } from 'vitest';
import { newMember } from '../../../testing/community.ts';
import { itemChange } from '../../../testing/people.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer();
const ben = await newMember(server, 'Ben');

it('shows a badge while a category is completed, and makes one milestone of it', async () => {
  const ada = await newMember(server);
  const items = await ada.clothes();
  const tick = (ticked: { id: string }[], done: boolean) =>
    ada.sync(ticked.map(({ id }) => itemChange(server, id, { done }))).expect(200);

  await tick(items, true);
  expect(await ben.profile(ada.userId)).toMatchObject({ badges: ['clothing'], overallPercent: 20 });
  await ada.ok('PUT /api/notifications/read');
  await tick([ada.item], false);
  expect(await ben.profile(ada.userId)).toMatchObject({ badges: [], overallPercent: 0 });
  expect(await ada.notifications()).toEqual([]);
  expect((await ada.view()).categories[1].status).toBe('active');
  await tick([ada.item], true);
  expect(await ada.notifications()).toMatchObject([
    { kind: 'milestone', payload: { categoryKind: 'clothing' }, read: true },
  ]);
});

it('keeps goals, and shows private ones to their owner alone', async () => {
  const ada = await newMember(server);
  const goal = { id: randomUUID(), text: 'Host a dinner' };
  await ada.ok('POST /api/goals', '', goal);
  await ada.ok('PATCH /api/goals/:id', goal.id, { achieved: true });
  await ada.ok('POST /api/goals', '', goal);
  expect(await ben.refusal('POST /api/goals', '', goal)).toBe('409 id_taken');
  await ada.ok('PATCH /api/me', '', { idealLifeGoal: 'Calm' });
  const shown = { idealLifeGoal: 'Calm', goals: [{ ...goal, achieved: true }] };
  expect(await ben.profile(ada.userId)).toMatchObject(shown);

  await ada.ok('PATCH /api/me', '', { goalsPrivate: true });
  expect(await ben.profile(ada.userId)).toMatchObject({ idealLifeGoal: null, goals: [] });
  expect(await ada.profile()).toMatchObject(shown);
  await ada.ok('DELETE /api/goals/:id', goal.id);
  expect((await ada.profile()).goals).toEqual([]);
});

it('holds the limit on goals when they arrive at once', async () => {
  const ada = await newMember(server);
  const add = () => ada.send('POST /api/goals', '', { id: randomUUID(), text: 'More' });
  const replies = await Promise.all(Array.from({ length: MAX_GOALS + 2 }, add));
  expect(replies.filter(({ body }) => body.error?.code === 'no_room')).toHaveLength(2);
  expect((await ada.profile()).goals).toHaveLength(MAX_GOALS);
});

it('counts a follow once, also when two follow each other at once, and never oneself', async () => {
  const [ada, cat] = [await newMember(server), await newMember(server)];
  const FOLLOW = 'PUT /api/users/:id/follow';
  await Promise.all([1, 2].flatMap(() => [ada.ok(FOLLOW, cat.userId), cat.ok(FOLLOW, ada.userId)]));
  expect(await ada.refusal(FOLLOW, ada.userId)).toBe('400 invalid_input');
  expect(await ada.profile(cat.userId)).toMatchObject({
    following: true,
    followerCount: 1,
    followingCount: 1,
  });
  expect(await ada.notifications()).toMatchObject([{ kind: 'follow', refId: cat.userId }]);
});
