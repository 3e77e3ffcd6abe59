import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { itemChange, newTidier } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { Turns } from '../../turns.ts';
import { allRows } from './read-rows.ts';
import { MOST_WAITING, requireShortQueue, SYNCS } from './request-limits.ts';

const server = await startTestServer();
const boxes = ({ item: { subCategoryId } }, length, notes = '') =>
  Array.from({ length }, () =>
    itemChange(server, randomUUID(), { subCategoryId, title: 'Box', notes }),
  );

it('slows one member who syncs too often, and nobody else', async () => {
  // The limiter reads the system's time, and its window must not end on a slow machine.
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const [eager, other] = [await newTidier(server), await newTidier(server)];
  const { cursor } = (await eager.sync([])).body;
  for (let count = 1; count < SYNCS.count; count += 1) await eager.sync([], cursor).expect(200);
  await eager
    .sync([], cursor)
    .expect(429)
    .expect('Retry-After', /^\d\d?$/);
  await other.sync([]).expect(200);
  vi.setSystemTime(Date.now() + SYNCS.per);
  await eager.sync([], cursor).expect(200);
});

it('ends a page early when its notes are long, and the pages hold every record once', async () => {
  const tidier = await newTidier(server);
  const before = (await tidier.sync([])).body.records.length;
  for (const length of [100, 100])
    await tidier.sync(boxes(tidier, length, '👍🏽'.repeat(1000))).expect(200);
  const { body: first } = await tidier.sync([]);
  const { body: second } = await tidier.sync([], first.cursor);
  expect([first.more, second.more]).toEqual([true, false]);
  expect(first.records.length + second.records.length).toBe(before + 200);
});

it('reads a journey that changes between its statements as it is at the end', async () => {
  const tidier = await newTidier(server);
  await tidier.sync(boxes(tidier, 300)).expect(200);
  let statements = 0;
  async function query(config) {
    statements += 1;
    if (statements === 2)
      await tidier.sync([itemChange(server, tidier.item.id, { done: true })]).expect(200);
    return server.db.query(config);
  }
  const entries = await allRows({ ...server.db, query }, tidier.journeyId);
  expect(entries.at(-1).record).toMatchObject({ id: tidier.item.id, fields: { done: true } });
  expect(entries).toEqual(await allRows(server.db, tidier.journeyId));
});

it('answers parallel reads in turn, also after ones that were refused or never read', async () => {
  const { token, journeyId, view } = await newTidier(server);
  await server.call('GET /api/journeys/:id', { token, params: { id: randomUUID() } }).expect(404);
  await server.http.head(`/api/journeys/${journeyId}`).auth(token, { type: 'bearer' });
  const views = await Promise.all(Array.from({ length: 20 }, () => view()));
  expect(views.filter(({ id }) => id === journeyId)).toHaveLength(20);
});

it("runs one key's work in order, lets other keys pass, and refuses a long queue", async () => {
  const turns = new Turns();
  const done = [];
  const end = await turns.begin('a');
  const waiting = Array.from({ length: MOST_WAITING }, (_, nth) =>
    turns.take('a', async () => done.push(nth)),
  );
  await turns.take('b', async () => done.push('b'));
  expect(() => requireShortQueue(turns, 'a')).toThrow('Too many of your requests are waiting.');
  end();
  await Promise.all(waiting);
  expect(done).toEqual(['b', ...waiting.keys()]);
});
