import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { fullDisk } from './full-disk.ts';
import { generatedRequests } from './generated-requests.ts';
import { heavyMember } from './heavy-member.ts';
import { kills } from './kills.ts';
import { month } from './month.ts';
import { largeBodies } from './large-bodies.ts';
import { behindPgBouncer } from './pgbouncer.ts';
import { postgresOutages } from './postgres-outages.ts';
import { seededRandom } from './random.ts';
import type { Scenario, Sizes } from './scenario.ts';
import { soak } from './soak.ts';
import { Skipped, Stage, type DatabaseKind } from './stage.ts';
import { twoServers } from './two-servers.ts';

const FULL: Sizes = {
  kills: 100,
  photoMegabytes: 1000,
  reminded: 100,
  requests: 20_000,
  soakSeconds: 600,
  shareOfLimits: 1,
  judgesTimes: true,
};
const SHORT: Sizes = {
  kills: 2,
  photoMegabytes: 20,
  reminded: 5,
  requests: 800,
  soakSeconds: 0,
  shareOfLimits: 0.04,
  judgesTimes: false,
};
const LONGEST_RUN_MS = 40 * 60_000;

const onBoth = (
  name: string,
  scenario: (kind: DatabaseKind) => Scenario,
): Record<string, Scenario> => ({
  [`${name}-embedded`]: scenario('embedded'),
  [`${name}-postgres`]: scenario('Postgres'),
});

/** The lanes run side by side. No scenario shares anything with another but the processor. */
const lanes = [
  ...Object.entries({ ...onBoth('kills', kills), ...onBoth('soak', soak), month }).map((one) => [
    one,
  ]),
  Object.entries({
    'postgres-outages': postgresOutages,
    'two-servers': twoServers,
    'pgbouncer-session': behindPgBouncer('session'),
    'pgbouncer-transaction': behindPgBouncer('transaction'),
  }),
  Object.entries({ ...onBoth('full-disk', fullDisk), ...onBoth('requests', generatedRequests) }),
];

/** These measure times, so they run after the lanes, one at a time. */
const timed = Object.entries({ 'bounds-bodies': largeBodies, 'bounds-member': heavyMember });

const { values: options, positionals: asked } = parseArgs({
  allowPositionals: true,
  options: { short: { type: 'boolean' }, seed: { type: 'string' }, kills: { type: 'string' } },
});
const usual = options.short ? SHORT : FULL;
const sizes = { ...usual, kills: Number(options.kills ?? usual.kills) };
if (!(Number.isInteger(sizes.kills) && sizes.kills > 0)) throw new Error('--kills takes a count.');
const seed = options.seed ?? (options.short ? 'short' : randomUUID().slice(0, 8));
const names = [...lanes.flat(), ...timed].map(([name]) => name);
if (!asked.every((start) => names.some((name) => name.startsWith(start)))) {
  throw new Error(`Name any of: ${names.join(', ')}.`);
}

function isWanted(name: string): boolean {
  // A short soak could not tell a leak from a cache that fills.
  if (name.startsWith('soak') && sizes.soakSeconds === 0) return false;
  return asked.length === 0 || asked.some((start) => name.startsWith(start));
}

const print = (line: string): void => void process.stdout.write(`${line}\n`);
const tally = { passed: 0, failed: 0, skipped: 0 };
const stages: Stage[] = [];

async function play(name: string, scenario: Scenario): Promise<void> {
  const stage = new Stage();
  stages.push(stage);
  try {
    print(
      `passed  ${name}: ${await scenario({ stage, sizes, random: seededRandom(`${seed} ${name}`) })}`,
    );
    tally.passed += 1;
  } catch (error) {
    if (error instanceof Skipped) {
      print(`skipped ${name}: ${error.message}`);
      tally.skipped += 1;
    } else {
      const errors = stage
        .loggedErrors()
        .slice(0, 20)
        .map((line) => line.slice(0, 600));
      print(
        [
          `FAILED  ${name}: ${error instanceof Error ? error.stack : String(error)}`,
          ...errors,
        ].join('\n'),
      );
      tally.failed += 1;
    }
  } finally {
    await stage.clear();
  }
}

async function abandon(reason: string): Promise<void> {
  print(reason);
  await Promise.all(stages.map((stage) => stage.clear()));
  process.exit(1);
}

setTimeout(() => void abandon('The run took too long.'), LONGEST_RUN_MS);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void abandon('Stopped.'));

print(`Seed ${seed}`);
await Promise.all(
  lanes.map(async (lane) => {
    for (const [name, scenario] of lane) if (isWanted(name)) await play(name, scenario);
  }),
);
for (const [name, scenario] of timed) if (isWanted(name)) await play(name, scenario);
print(`stress: ${tally.passed} passed, ${tally.failed} failed, ${tally.skipped} skipped`);
// The writers of a scenario that failed may still be trying.
process.exit(tally.failed > 0 ? 1 : 0);
