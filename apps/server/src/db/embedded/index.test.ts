import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { onPostgres } from '../../testing/storage.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createUpkeep } from './upkeep.ts';

describe.skipIf(onPostgres)('the embedded database', async () => {
  const { db, rows } = await startTestServer();

  it('syncs to disk before it confirms a write', async () => {
    await rows('CREATE TABLE kept (n integer)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    onTestFinished(() => {
      fsync.mockRestore();
      syncBuiltinESMExports();
    });
    await rows('INSERT INTO kept VALUES (1)');
    expect(fsync).toHaveBeenCalled();
  });

  it('answers requests in the middle of its upkeep', async () => {
    const vacuumed = new Set();
    const round = { over: false };
    void createUpkeep(db)().finally(() => (round.over = true));
    while (!round.over) {
      const [row] = await rows('SELECT sum(vacuum_count)::int AS n FROM pg_stat_all_tables');
      vacuumed.add(row?.n);
      await setImmediate();
    }
    expect(vacuumed.size).toBeGreaterThan(10);
  });

  it('stays in proportion to its data while rows are rewritten', async () => {
    const upkeep = createUpkeep(db);
    const size = async () => (await rows(`SELECT pg_relation_size('churn')::int AS n`))[0]?.n;
    const checkpoint = () => rows('SELECT redo_lsn FROM pg_control_checkpoint()');
    await rows(`CREATE TABLE churn AS SELECT n, repeat('a', 1000) FROM generate_series(1, 9000) n`);
    const before = { size: await size(), checkpoint: await checkpoint() };

    for (let round = 0; round < 4; round += 1) {
      await rows('UPDATE churn SET n = n + 1');
      await upkeep();
    }
    expect(await size()).toBeLessThan(2.5 * before.size);
    const last = await checkpoint();
    expect(last).not.toEqual(before.checkpoint);
    await upkeep();
    expect(await checkpoint()).toEqual(last);
  });
});
