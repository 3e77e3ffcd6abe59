import { expect, it } from 'vitest';
import { HOUR } from '../durations.ts';
import { startTestServer } from '../testing/test-server.ts';
import { rateLimit } from './rate-limit.ts';

const { db } = await startTestServer();

it('holds one limit across servers, however their requests interleave', async () => {
  const limit = { name: 'tries', count: 10, per: HOUR, cause: 'Too many.' };
  const servers = [rateLimit(db, limit), rateLimit(db, limit), rateLimit(db, limit)];
  const tries = servers.flatMap((count) => Array.from({ length: 8 }, () => count('ada')));
  const outcomes = await Promise.allSettled(tries);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
  await expect(rateLimit(db, limit)('ada')).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(rateLimit(db, limit)('ben')).resolves.toBeUndefined();
});
