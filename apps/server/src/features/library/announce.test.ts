import { expect, it } from 'vitest';
import { HOUR } from '../../durations.ts';
import { newEditor, WITH_EDITOR } from '../../testing/editorial.ts';
import { startTestServer } from '../../testing/test-server.ts';

const server = await startTestServer(WITH_EDITOR);

it('tells many members of news in steps, and goes on after a failure', async () => {
  await server.rows(`
    INSERT INTO users (id, email, goals_private, time_zone, reminder_hour, notify_prefs,
      rules_accepted, onboarded, created_at)
    SELECT gen_random_uuid(), nth, false, 'UTC', 9, '{}', false, true, now()
    FROM generate_series(1, 2500) nth`);
  const editor = await newEditor(server);
  const at = new Date(server.clock() + HOUR).toISOString();
  await editor.publish(await editor.write({ kind: 'news' }), at);
  server.advance(HOUR);
  const told = async () => (await server.rows('SELECT FROM notifications')).length;

  const [last] = await server.rows('SELECT id FROM users WHERE onboarded ORDER BY id DESC LIMIT 1');
  await server.rows(
    `ALTER TABLE notifications ADD CONSTRAINT out CHECK (user_id <> '${last?.id}')`,
  );
  await expect(server.runJob('announce-news')).rejects.toThrow('"out"');
  expect(await told()).toBe(2000);

  await server.rows('ALTER TABLE notifications DROP CONSTRAINT out');
  await server.runJob('announce-news');
  expect(await told()).toBe(2500);
});
