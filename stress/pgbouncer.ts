import assert from 'node:assert/strict';
import { join } from 'node:path';
import { findPgBouncer, startPgBouncer, type PoolMode } from '../scripts/pgbouncer.ts';
import { runCommand } from './command.ts';
import type { Scenario } from './scenario.ts';
import { Skipped } from './stage.ts';
import { eventually } from './wait.ts';
import { WriteLoad } from './write-load.ts';

const WRITERS = 12;
const CHANGES = 36;

/** A server's whole life behind PgBouncer: migrating, serving, its jobs, and every command. */
export const behindPgBouncer =
  (mode: PoolMode): Scenario =>
  async ({ stage }) => {
    if (!findPgBouncer()) throw new Skipped('PgBouncer was not found');
    const pooler = await startPgBouncer((await stage.postgres()).url, mode);
    stage.afterwards(pooler.stop);
    const settings = { DATA_DIR: await stage.folder(), DATABASE_URL: pooler.url };
    const archive = join(await stage.folder(), 'tidy.tar.gz');
    async function succeed(...words: string[]): Promise<void> {
      const { passed, output } = await runCommand(settings, ...words);
      assert(passed, output);
    }

    const server = await stage.server(settings);
    const load = await WriteLoad.prepare(server, WRITERS);
    load.start(server);
    await Promise.all([
      succeed('check'),
      succeed('backup', `${archive}.meanwhile`),
      eventually(() => assert(load.changeCount >= CHANGES, 'Too few writes succeed.')),
    ]);
    await load.stop();
    await load.verify(server);
    await server.readLine('Push for ');
    await succeed('backup', archive);
    assert.deepEqual(stage.loggedErrors(), []);
    await server.stop();

    const idle = await stage.server({ ...settings, ROLE: 'serve' });
    const { output } = await runCommand(settings, 'restore', archive, '--replace');
    assert.match(output, /Stop every server/);
    await idle.stop();
    await succeed('restore', archive, '--replace');
    return `none of ${load.changeCount} changes refused, and check, backup and restore work`;
  };
