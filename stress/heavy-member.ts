import assert from 'node:assert/strict';
import { createMember, type Member } from '../scripts/harness/member.ts';
import type { RunningServer } from '../scripts/harness/running-server.ts';
import { fillJourney } from './full-journey.ts';
import type { Scenario } from './scenario.ts';
import { serverWithSmallHeap } from './small-heap.ts';

const READS = 20;
const SYNCS = 10;
const TICK_EVERY_MS = 100;
const LONGEST_P95_MS = 250;

/** Counts the bytes and keeps none, so that this process stays free to time the other member. */
async function download(url: string, { token }: Member): Promise<number> {
  const reply = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  assert.equal(reply.status, 200);
  let size = 0;
  await reply.body?.pipeTo(
    new WritableStream<Uint8Array>({ write: ({ length }) => void (size += length) }),
  );
  return size;
}

/** Downloads that are given up, midway or while they wait, must not keep the member's turn. */
async function giveUpDownloads(url: string, { token }: Member): Promise<void> {
  const leaving = new AbortController();
  const options = { headers: { Authorization: `Bearer ${token}` }, signal: leaving.signal };
  await Promise.any([fetch(url, options), fetch(url, options)]);
  leaving.abort();
}

async function timeTick(member: Member, id: string, done: boolean): Promise<number> {
  const began = performance.now();
  await member.edit([{ type: 'item', id, set: { done } }]);
  return Math.round(performance.now() - began);
}

/** Gives the longest time. */
async function tickAtOnce(member: Member, ids: string[]): Promise<number> {
  return Math.max(...(await Promise.all(ids.map((id) => timeTick(member, id, true)))));
}

/** Syncs, reads and exports, all at once, and says what it did. */
async function workHard(server: RunningServer, member: Member, itemIds: string[]): Promise<string> {
  const { url } = await member.api('POST /api/me/export');
  const journeyUrl = `${server.url}/api/journeys/${member.journeyId}`;
  for (const each of [url, journeyUrl]) await giveUpDownloads(each, member);
  const [longest, size] = await Promise.all([
    tickAtOnce(member, itemIds.slice(0, SYNCS)),
    ...Array.from({ length: READS }, () => download(journeyUrl, member)),
    download(url, member),
  ]);
  return `an export, ${READS} reads of ${Math.round(size / 1e6)} MB and ${SYNCS} syncs of up to ${longest} ms`;
}

/** One member at every limit reads, exports and syncs, while another ticks an item on and off. */
export const heavyMember: Scenario = async ({ stage, sizes }) => {
  const server = await serverWithSmallHeap(stage);
  const [heavy, other] = [await createMember(server), await createMember(server)];
  const id = (await other.category('clothing')).subCategories[0]?.items[0]?.id ?? '';
  const itemIds = await fillJourney(heavy, sizes.shareOfLimits);

  // Ticks go by the clock. If each waited for the last, a long stall would count only once.
  const ticks: Promise<number>[] = [];
  const ticking = setInterval(
    () => ticks.push(timeTick(other, id, ticks.length % 2 === 0).catch(() => NaN)),
    TICK_EVERY_MS,
  );
  const work = await workHard(server, heavy, itemIds).finally(() => clearInterval(ticking));

  const times = (await Promise.all(ticks)).toSorted((a, b) => a - b);
  assert.ok(!times.includes(NaN), "A tick of the other member's failed.");
  const p95 = times[Math.floor(times.length * 0.95)] ?? 0;
  const saw = `beside ${work}, ${times.length} ticks had a p95 of ${p95} ms, and the slowest took ${times.at(-1)} ms`;
  if (sizes.judgesTimes) assert.ok(p95 < LONGEST_P95_MS, saw);
  return saw;
};
