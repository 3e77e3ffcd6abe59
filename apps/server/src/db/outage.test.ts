import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { itemChange, newTidier } from '../testing/people.ts';
import { onPostgres } from '../testing/storage.ts';
import { startTestServer } from '../testing/test-server.ts';
import { isConnectionFault, isOutage } from './outage.ts';
import { openPostgres } from './postgres.ts';

const timeout = 1500;
const server = await startTestServer({ timeout });

it('answers 503 while the database is busy, and takes the same change afterwards', async () => {
  const tidier = await newTidier(server);
  const tick = [itemChange(server, tidier.item.id, { done: true })];
  await server.db.transaction(async (tx) => {
    await tx.query({ text: 'SELECT FROM journeys FOR UPDATE' });
    expect((await tidier.sync(tick).expect(503)).body.error.code).toBe('unavailable');
  });
  await tidier.sync(tick).expect(200);
  expect((await tidier.clothes())[0]?.done).toBe(true);
});

it.runIf(onPostgres)('outlives a connection that is cut during a transaction', async () => {
  const cut = server.db.transaction((tx) =>
    tx.manager.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );
  await expect(cut).rejects.toSatisfy(isConnectionFault);
  await server.call('GET /ready').expect(200);
});

it.runIf(onPostgres)(
  'takes a connection that was cut between two statements for an outage',
  async () => {
    const cut = server.db.transaction(async (tx) => {
      const [{ pid }] = await tx.manager.query('SELECT pg_backend_pid() AS pid');
      await server.rows('SELECT pg_terminate_backend($1, 1000)', pid);
      await server.rows('SELECT 1');
      await tx.manager.query('SELECT 1');
    });
    await expect(cut).rejects.toSatisfy(isConnectionFault);
  },
);

it.runIf(onPostgres)('gives up on a stalled Postgres, and reuses no half transaction', async () => {
  const url = new URL(String(server.settings.databaseUrl));
  const { hostname, port } = url;
  let stalled = false;
  const relay = createServer((client) => {
    const upstream = connect(Number(port), hostname);
    client.on('close', () => upstream.destroy()).pipe(upstream);
    upstream.on('data', (data) => stalled || client.write(data)).on('end', () => client.end());
    for (const socket of [client, upstream]) socket.on('error', () => socket.destroy());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String((relay.address() as AddressInfo).port);
  const db = await openPostgres(url.href, { entities: [], timeout });
  onTestFinished(() => db.close().then(() => void relay.close()));

  const halfDone = db.transaction(async (tx) => {
    stalled = true;
    await tx.query({ text: 'CREATE TABLE half ()' });
  });
  await expect(halfDone).rejects.toSatisfy(isOutage);
  stalled = false;
  expect((await db.query({ text: `SELECT to_regclass('half')` })).rows).toEqual([
    { to_regclass: null },
  ]);
});
