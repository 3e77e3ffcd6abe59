import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';
import { migrate } from './data-source.ts';
import { startJobQueue } from './job-queue.ts';

const { db, rows, log, logLines } = await startTestServer();

describe('the migrations', () => {
  it('build exactly what the entities describe', async () => {
    const { upQueries } = await db.manager.dataSource.driver.createSchemaBuilder().log();
    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });

  it('refuse the database of a newer release', async () => {
    await rows(`INSERT INTO migrations (timestamp, name) VALUES (9999999999999, 'Future')`);
    await expect(migrate(db.manager.dataSource)).rejects.toThrow('belongs to a newer release');
  });
});

it('keeps 50 parallel transactions apart, and jobs queued meanwhile out of them', async () => {
  const { boss: queue } = await startJobQueue(db, [], log);
  onTestFinished(() => queue.stop());
  await queue.createQueue('meanwhile');
  await rows('CREATE TABLE counter AS SELECT 0 AS n');

  const countUp = (fails: boolean) =>
    db.transaction(async (tx) => {
      const [{ n }] = await tx.manager.query('SELECT n FROM counter FOR UPDATE');
      await new Promise(setImmediate);
      await tx.query({ text: 'UPDATE counter SET n = $1', values: [n + 1] });
      if (fails) throw new Error('Changed my mind');
    });
  await Promise.allSettled(
    Array.from({ length: 50 }, (_, nth) => [
      countUp(nth % 5 === 0),
      queue.send('meanwhile'),
    ]).flat(),
  );

  expect(await rows('SELECT n FROM counter')).toEqual([{ n: 40 }]);
  expect(await queue.findJobs('meanwhile')).toHaveLength(50);
});

it('goes on after a script that fails in the middle of its own transaction', async () => {
  await expect(rows('BEGIN; SELECT 1 / 0; COMMIT')).rejects.toThrow('division by zero');
  expect(await rows('SELECT 1 AS n')).toEqual([{ n: 1 }]);
});

it('schedules jobs, runs them and logs one that fails', async () => {
  const run = vi.fn().mockRejectedValue(new Error('Out of dusters'));
  const jobs = [{ name: 'dust', cron: '0 0 1 1 *', run }];
  const { boss: first } = await startJobQueue(db, jobs, log);
  expect(await first.getSchedules()).toMatchObject([{ name: 'dust', cron: '0 0 1 1 *' }]);
  await first.offWork('dust');
  await first.send('dust');
  await first.stop();

  const second = await startJobQueue(db, jobs, log);
  onTestFinished(() => second.stop());
  await vi.waitFor(() => expect(logLines.join('')).toContain('Out of dusters'), 20_000);
});
