import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import type { Scenario } from './scenario.ts';
import { statusOf, writeThrough, type Trouble } from './trouble.ts';
import { eventually } from './wait.ts';
import { WriteLoad } from './write-load.ts';

/** More than the pool has connections, so that some wait for one. */
const WRITERS = 14;

/** Each of Postgres's children leads a process group of its own, so each needs its own signal. */
function signalFamily(parent: number | undefined, signal: 'SIGSTOP' | 'SIGCONT'): void {
  assert(parent);
  process.kill(parent, signal);
  const children = execFileSync('pgrep', ['-P', String(parent)], { encoding: 'utf8' });
  for (const child of children.trim().split('\n')) process.kill(Number(child), signal);
}

export const postgresOutages: Scenario = async ({ stage }) => {
  const postgres = await stage.postgres();
  const server = await stage.server({ DATABASE_URL: postgres.url });
  const load = await WriteLoad.prepare(server, WRITERS);

  const outages: Record<string, Pick<Trouble, 'begin' | 'end'>> = {
    stopped: { begin: () => postgres.halt('SIGINT'), end: postgres.restart },
    stalled: {
      begin: () => signalFamily(postgres.pid(), 'SIGSTOP'),
      end: () => signalFamily(postgres.pid(), 'SIGCONT'),
    },
    crashed: { begin: () => postgres.halt('SIGQUIT'), end: postgres.restart },
  };
  const meanwhile = async (): Promise<void> => assert.equal(await statusOf(server, '/ready'), 503);
  const seen: string[] = [];
  for (const [name, outage] of Object.entries(outages)) {
    const refusals = await writeThrough(server, load, { ...outage, meanwhile, statuses: [503] });
    seen.push(`${refusals} while ${name}`);
  }

  let printed = '';
  await eventually(() => {
    printed += server.takeLines().join('\n');
    assert(printed.includes(String(load.comments.at(-1))), 'Pushes did not resume.');
  });
  return `only 503s (${seen.join(', ')}), and none of ${load.changeCount} changes lost`;
};
