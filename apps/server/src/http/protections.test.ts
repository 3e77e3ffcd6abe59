import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { expect, it, onTestFinished, vi } from 'vitest';
import { newTidier } from '../testing/people.ts';
import { onPostgres } from '../testing/storage.ts';
import { startTestServer } from '../testing/test-server.ts';
import { JSON_BODY_TIMEOUT } from './time-limits.ts';

const server = await startTestServer();
const { http } = server;

async function sendPart(start: string) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  socket.write(start);
  return socket;
}

it.skipIf(onPostgres)('hangs up on headers that never end', async () => {
  const socket = await sendPart('GET /health HTTP/1.1\r\nHost: tidy.test\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408 /);
});

it('answers a JSON body that never ends with 408, and hangs up', async () => {
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const socket = await sendPart(
    'POST /api/sign-in HTTP/1.1\r\nHost: tidy.test\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
  );
  const [timeUp] = await vi.waitUntil(() =>
    timers.mock.calls.find(([, delay]) => delay === JSON_BODY_TIMEOUT),
  );
  timeUp();
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408 .*"code":"too_slow"/s);
  await http.get('/health').expect(200);
});

it('waits for a large JSON body that is still arriving at 32 kbit/s', async () => {
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const socket = await sendPart(
    'POST /api/sign-in HTTP/1.1\r\nHost: tidy.test\r\nConnection: close\r\nContent-Type: application/json\r\nContent-Length: 190002\r\n\r\n{',
  );
  const [timeUp] = await vi.waitUntil(() =>
    timers.mock.calls.find(([, delay]) => delay === JSON_BODY_TIMEOUT),
  );
  await new Promise((resolve) => socket.write(' '.repeat(120_000), resolve));
  // By the time that it has answered these, the server has read what was sent before them.
  for (let nth = 0; nth < 3; nth += 1) await http.get('/health');
  timeUp();
  socket.write(`${' '.repeat(70_000)}}`);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*"field":"email"/s);
});

it('holds a compressed body to the limit of its full size', async () => {
  const packed = gzipSync(JSON.stringify({ email: 'a'.repeat(2 ** 21) }));
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const reply = await fetch(`${server.url}/api/sign-in`, { method: 'POST', headers, body: packed });
  expect(reply.status).toBe(413);
});

it.each(['/health', '/api/me'])('lets no page run, embed or keep the JSON of %s', async (path) => {
  expect((await http.get(path)).headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'same-origin',
    'cache-control': 'no-store',
  });
});

it.each(['/nothing.js', '/api/docs'])('guards the reply to %s', async (path) => {
  expect((await http.get(path)).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
    'cross-origin-opener-policy': 'same-origin',
    'permissions-policy': expect.stringContaining('geolocation=()'),
    'cache-control': 'no-store',
  });
});

it('compresses a first sync for a client that can read it, and not the next', async () => {
  const robin = await newTidier(server);
  const first = await robin.sync([]).expect(200).expect('Content-Encoding', 'gzip');
  expect(Number(first.headers['content-length'])).toBeLessThan(first.text.length / 3);

  const plain = await robin.sync([]).set('Accept-Encoding', 'identity').expect(200, first.body);
  const next = await robin.sync([], first.body.cursor).expect('Content-Type', /json/);
  for (const { headers } of [plain, next]) expect(headers).not.toHaveProperty('content-encoding');
});

it('logs a signed request by its route, and nothing of its URL', async () => {
  const { token, item } = await newTidier(server);
  const body = { id: crypto.randomUUID(), purpose: 'item', itemId: item.id, phase: 'before' };
  const url = new URL((await server.call('POST /api/uploads', { token, body })).body.url);
  await http
    .put(url.pathname + url.search)
    .send('no image')
    .expect(400);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"PUT /api/media","status":400');
  for (const name of ['key', 'signature']) expect(log).not.toContain(url.searchParams.get(name));
});
