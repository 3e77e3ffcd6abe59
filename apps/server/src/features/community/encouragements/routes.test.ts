import { expect, it } from 'vitest';
import { newMember } from '../../../testing/community.ts';
import { startTestServer } from '../../../testing/test-server.ts';

const server = await startTestServer();
const GIVE = 'PUT /api/posts/:id/encouragement';
const TAKE_BACK = 'DELETE /api/posts/:id/encouragement';

it('returns to its count after two taps, and leaves the author exactly one notification', async () => {
  const [ada, ben] = [await newMember(server, 'Ada'), await newMember(server, 'Ben')];
  const { id, text } = await ada.post();
  expect(await ben.ok(GIVE, id)).toEqual({ encouraged: true, encourageCount: 1 });
  expect(await ben.read(id)).toMatchObject({ encouraged: true, encourageCount: 1 });
  expect(await ben.ok(TAKE_BACK, id)).toEqual({ encouraged: false, encourageCount: 0 });
  expect(await ben.ok(TAKE_BACK, id)).toEqual({ encouraged: false, encourageCount: 0 });
  await ada.ok(GIVE, id);
  expect(await ada.notifications()).toMatchObject([
    { kind: 'encourage', refId: id, actor: { displayName: 'Ben' }, excerpt: text, read: false },
  ]);
});

it('replaces the earlier notification with a new encouragement, but not with a repeat', async () => {
  const [ada, ben] = [await newMember(server), await newMember(server)];
  const { id } = await ada.post();
  const stored = () => server.rows('SELECT read FROM notifications WHERE post_id = $1', id);
  await ben.ok(GIVE, id);
  await ada.ok('PUT /api/notifications/read');
  await ben.ok(GIVE, id);
  expect(await stored()).toEqual([{ read: true }]);
  await ben.ok(TAKE_BACK, id);
  await ben.ok(GIVE, id);
  expect(await stored()).toEqual([{ read: false }]);
});

it('counts exactly 100 when 100 members encourage at once, each of them twice', async () => {
  const ada = await newMember(server);
  const { id } = await ada.post();
  const crowd = await server.rows(`
    INSERT INTO users (id, email, display_name, goals_private, time_zone, reminder_hour,
      notify_prefs, rules_accepted, onboarded, created_at)
    SELECT gen_random_uuid(), n || '@example.com', 'Member ' || n, false, 'UTC', 9, '{}', false,
      true, now()
    FROM generate_series(1, 100) n RETURNING id`);
  const everyone = (name: string) =>
    Promise.all(
      [...crowd, ...crowd].map((member) =>
        server.call(name, { token: `test-${member.id}`, params: { id } }).expect(200),
      ),
    );

  await everyone(GIVE);
  expect((await ada.read(id)).encourageCount).toBe(100);
  expect(await ada.notifications()).toHaveLength(100);
  await everyone(TAKE_BACK);
  expect((await ada.read(id)).encourageCount).toBe(0);
});
