import { expect, it } from 'vitest';
import { DAY } from '../../durations.ts';
import { signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer();

it('removes read entries after 180 days, however many, but no unread one and no milestone', async () => {
  const { userId } = await signIn(server);
  const add = (topic, kind, read, days, count = 1) =>
    server.rows(
      `INSERT INTO notifications (id, user_id, kind, topic, read, created_at)
      SELECT gen_random_uuid(), $1, $2, concat($3::text, ' ', nth), $4, $5
      FROM generate_series(1, $6::int) nth`,
      userId,
      kind,
      topic,
      read,
      new Date(server.clock() - days * DAY),
      count,
    );
  await add('old', 'reminder', true, 180, 1001);
  await add('recent', 'reminder', true, 179);
  await add('unread', 'news', false, 400);
  await add('books', 'milestone', true, 400);

  await server.runJob('purge-expired');
  const left = await server.rows('SELECT topic FROM notifications ORDER BY topic');
  expect(left.map(({ topic }) => topic)).toEqual(['books 1', 'recent 1', 'unread 1']);
});
