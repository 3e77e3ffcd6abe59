import { expect, it, vi } from 'vitest';
import { DAY, HOUR } from '../durations.ts';
import { startTestServer } from '../testing/test-server.ts';
import { rateLimit } from './rate-limit.ts';

const { db, rows } = await startTestServer();

it('holds one limit across servers, however their requests interleave', async () => {
  const limit = { name: 'tries', count: 10, per: HOUR, cause: 'Too many.' };
  const servers = [rateLimit(db, limit), rateLimit(db, limit), rateLimit(db, limit)];
  const tries = servers.flatMap((count) => Array.from({ length: 8 }, () => count('ada')));
  const outcomes = await Promise.allSettled(tries);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
  await expect(rateLimit(db, limit)('ada')).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(rateLimit(db, limit)('ben')).resolves.toBeUndefined();
});

it('counts anew once the window is over', async () => {
  const limit = { name: 'visits', count: 2, per: HOUR, cause: 'Too many.' };
  const count = rateLimit(db, limit);
  await Promise.all([count('ada'), count('ada')]);
  await rows('UPDATE rate_limits SET expire = expire - $1', HOUR + 1);
  await Promise.all([count('ada'), count('ada')]);
  await expect(count('ada')).rejects.toThrow('Too many. Try again in 60 minutes.');
});

it('refuses a flood without asking the database again', async () => {
  const count = rateLimit(db, { name: 'floods', count: 1, per: HOUR, cause: 'Too many.' });
  await count('ada');
  for (let nth = 0; nth < 5; nth++) await expect(count('ada')).rejects.toThrow('60 minutes');
  expect(await rows(`SELECT points FROM rate_limits WHERE key = 'floods:ada'`)).toEqual([
    { points: 2 },
  ]);
});

it('lifts a refusal from the time when the clock was a year ahead', async () => {
  const count = rateLimit(db, { name: 'jumps', count: 1, per: HOUR, cause: 'Too many.' });
  const nextYear = Date.now() + 365 * DAY;
  using clock = vi.spyOn(Date, 'now').mockReturnValue(nextYear);
  await count('ada');
  await expect(count('ada')).rejects.toThrow('60 minutes');
  clock.mockRestore();
  await expect(count('ada')).resolves.toBeUndefined();
});
