import { beforeEach, expect, it, vi } from 'vitest';
import { newTidier } from '../testing/people.ts';
import { startTestServer } from '../testing/test-server.ts';
import { heedingClockJumps, watchClockJob } from './clock-jumps.ts';

const server = await startTestServer();
const watch = watchClockJob(server);
beforeEach(async () => {
  await server.rows('DELETE FROM clock_marks');
  await watch.run();
});

/** The database's clock cannot be set, so its marks move the other way. */
const moveClock = (by: string) => server.rows('UPDATE clock_marks SET at = at - $1::interval', by);

async function erasesAfter(time: string) {
  const run = vi.fn(async () => {});
  await moveClock(time);
  await heedingClockJumps(server, { name: 'erase', cron: '', erasesByAge: true, run }).run();
  return run.mock.calls.length > 0;
}

it('believes a month at once, and a year only after a day', async () => {
  expect(await erasesAfter('31 days')).toBe(true);
  expect(await erasesAfter('1 year')).toBe(false);
  expect(await erasesAfter('23 hours')).toBe(false);
  expect(await erasesAfter('2 hours')).toBe(true);
});

it('lets no reminder or limit wait for a time that the clock has come back from', async () => {
  await newTidier(server);
  expect(await erasesAfter('1 year')).toBe(false);
  await server.rows(`UPDATE users SET remind_at = now() + '1 year'`);
  await server.rows(`UPDATE sign_ins SET created_at = now() + '1 year'`);

  expect(await erasesAfter('-1 year')).toBe(true);
  const stuck = await server.rows(`
    SELECT FROM users WHERE remind_at > now()
    UNION ALL SELECT FROM sign_ins UNION ALL SELECT FROM rate_limits`);
  expect(stuck).toEqual([]);
});
