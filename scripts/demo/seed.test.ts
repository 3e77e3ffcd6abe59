import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../harness/running-server.ts';
import { EDITOR } from './cast.ts';
import { seed } from './seed.ts';

test('the sample has a half-finished journey, a labelled community and work for the editor', async () => {
  const server = await startServer({ EDITOR_EMAILS: EDITOR });
  onTestFinished(server.stop);
  const { tidier, editor } = await seed(server, new Date());

  const { categories, bags, sittings } = await tidier.journey();
  expect(bags.filter(({ goneAt }) => !goneAt)).toMatchObject([{ label: 'Paperbacks' }]);
  expect(sittings).toHaveLength(categories.reduce((sum, { doneCount }) => sum + doneCount, 0));
  expect(categories.map(({ status }) => status)).toEqual([
    'completed',
    'completed',
    'active',
    'locked',
    'locked',
  ]);

  const { items: posts } = await tidier.api('GET /api/feed', { query: { scope: 'everyone' } });
  expect(posts).toHaveLength(5);
  expect(posts[0].photos.map(({ phase }) => phase)).toEqual(['before', 'after']);
  for (const { author } of posts) {
    expect(await tidier.api('GET /api/users/:id', { params: { id: author.id } })).toMatchObject({
      displayName: expect.stringMatching(/^Sample /),
      bio: expect.stringMatching(/A made-up member/),
    });
  }

  expect((await tidier.api('GET /api/notifications/interactions')).items).toHaveLength(5);
  expect((await editor.api('GET /api/editor/cases', { query: {} })).items).toHaveLength(1);
}, 90_000);
