import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { newMember } from '../../testing/community.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { notifyNews } from '../notifications/index.ts';

const server = await startTestServer();

it('sorts entries into interactions and highlights, and counts the unread', async () => {
  const [ada, ben] = [await newMember(server), await newMember(server)];
  const { id } = await ada.post();
  await ben.ok('PUT /api/posts/:id/encouragement', id);
  for (let nth = 0; nth < 5; nth++) await ben.comment(id);
  await ben.ok('PUT /api/users/:id/follow', ada.userId);
  const news = { id: randomUUID(), title: 'Spring is here' };
  for (const later of [1, 2]) await notifyNews(server.db, news, server.clock() + later);
  const unread = async () => (await ada.ok('GET /api/notifications/unread')).count;

  expect((await ada.notifications())[0]).toMatchObject({
    kind: 'news',
    refId: news.id,
    payload: { title: news.title },
  });
  expect(await ada.list('GET /api/notifications/interactions')).toMatchObject(
    ['follow', 'comment', 'comment', 'comment', 'comment'].map((kind) => ({ kind })),
  );
  const highlights = await ada.list('GET /api/notifications/highlights');
  expect(highlights).toMatchObject([{ kind: 'encourage' }]);
  expect(await unread()).toBe(8);

  await ada.ok('PUT /api/notifications/:id/read', highlights[0]?.id);
  expect(await ada.list('GET /api/notifications/highlights')).toEqual([]);
  expect(await unread()).toBe(7);
  await ada.ok('PUT /api/notifications/read');
  expect(await unread()).toBe(0);
  expect(await ben.ok('GET /api/notifications/unread')).toEqual({ count: 1 });
});
