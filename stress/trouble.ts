import assert from 'node:assert/strict';
import type { RunningServer } from '../scripts/harness/running-server.ts';
import { eventually } from './wait.ts';
import type { WriteLoad } from './write-load.ts';

const REFUSALS_TO_SEE = 12;

export interface Trouble {
  begin: () => unknown;
  /** Runs while writes are being refused. */
  meanwhile?: () => Promise<void>;
  end: () => unknown;
  statuses: number[];
}

export async function statusOf({ url }: RunningServer, path: string): Promise<number> {
  const reply = await fetch(url + path);
  await reply.arrayBuffer();
  return reply.status;
}

/** Demands clear refusals during the trouble, and that the same process takes writes after it. */
export async function writeThrough(
  server: RunningServer,
  load: WriteLoad,
  trouble: Trouble,
): Promise<number> {
  const untilWritten = (): Promise<void> => {
    const before = load.addresses.length;
    return eventually(() => assert(load.addresses.length > before, 'No write succeeds.'));
  };
  load.start(server);
  await untilWritten();
  await trouble.begin();
  try {
    await Promise.all([
      eventually(() => assert(load.failureCount >= REFUSALS_TO_SEE, 'No write was refused.')),
      trouble.meanwhile?.(),
    ]);
    assert.equal(await statusOf(server, '/health'), 200);
  } finally {
    await trouble.end();
  }
  await untilWritten();
  const refusals = await load.stop(...trouble.statuses);
  assert.equal(await statusOf(server, '/ready'), 200);
  await load.verify(server);
  return refusals;
}
