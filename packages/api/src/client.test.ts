import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  ApiError,
  createClient,
  obstacleOf,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  sendImage,
  UnreachableError,
} from './index.ts';
import { fetchReply } from './transport.ts';

async function serverThat(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(`${request.method} ${request.url} ${request.headers.authorization}`);
    answer(response, requests.length);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return { requests, baseUrl, api: createClient({ baseUrl, token: () => 'secret' }) };
}

const json =
  (status, body, headers = {}) =>
  (response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));

it("throws the server's own refusal, and keeps a parameter inside its segment", async () => {
  const error = { code: 'invalid_input', message: 'id must be a UUID.', field: 'id' };
  const { api, requests } = await serverThat(json(400, { error }));
  const thrown = await api('GET /api/journeys/:id', { params: { id: '../me' } }).catch(
    (each) => each,
  );

  expect(thrown).toBeInstanceOf(ApiError);
  expect(thrown.body).toEqual({ error });
  expect(requests).toEqual(['GET /api/journeys/..%2Fme Bearer secret']);
});

it.each([200, 401, 502])("does not take a stranger's %i page for our server", async (status) => {
  const { api } = await serverThat((response) =>
    response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Hotel wifi</h1>'),
  );
  await expect(api('GET /api/me')).rejects.toBeInstanceOf(UnreachableError);
  await expect(api('DELETE /api/sessions/current')).rejects.toBeInstanceOf(UnreachableError);
});

it('takes an image for sent only when our server says so', async () => {
  const replies = [
    (response) => response.writeHead(204).end(),
    (response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Hotel wifi</h1>'),
    json(507, { error: { code: 'storage_full', message: 'The disk is full.' } }),
  ];
  const { baseUrl } = await serverThat((response, nth) => replies[nth - 1](response));
  const send = () => sendImage(baseUrl, new Uint8Array(8));

  await expect(send()).resolves.toBeUndefined();
  await expect(send()).rejects.toBeInstanceOf(UnreachableError);
  await expect(send()).rejects.toMatchObject({ code: 'storage_full' });
});

it('repeats a read that got no answer, and never a write', async () => {
  const { api, requests } = await serverThat((response, nth) =>
    nth === 2 ? json(200, { status: 'ok' })(response) : response.destroy(),
  );
  expect(await api('GET /health')).toEqual({ status: 'ok' });
  const body = { email: 'ada@example.com' };
  await expect(api('POST /api/sign-in', { body })).rejects.toBeInstanceOf(UnreachableError);
  expect(requests).toHaveLength(3);
});

it('gives up on a reply that stalls after its headers', async () => {
  const { baseUrl } = await serverThat((response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).write('{"cursor":'),
  );
  await expect(fetchReply(baseUrl, { timeout: 100 })).rejects.toBeInstanceOf(UnreachableError);
});

it.each(['a'.repeat(190_000), '本'.repeat(63_000)].map((text) => [text[0], text]))(
  'gives 190 kB of "%s" the time to pass an uplink of 32 kbit/s',
  async (_, bio) => {
    vi.useFakeTimers();
    const slowFetch = vi.spyOn(globalThis, 'fetch').mockImplementation(async (_url, request) => {
      await vi.advanceTimersByTimeAsync(Buffer.byteLength(request.body) / 4);
      request.signal.throwIfAborted();
      const error = { code: 'invalid_input', message: 'It arrived.' };
      return Response.json({ error }, { status: 400 });
    });
    onTestFinished(() => {
      slowFetch.mockRestore();
      vi.useRealTimers();
    });
    const api = createClient({ baseUrl: 'http://localhost' });
    await expect(api('PATCH /api/me', { body: { bio } })).rejects.toThrow('It arrived.');
  },
);

const refusal = (status, code) => json(status, { error: { code, message: 'Its own words.' } });
const fromProtocol = (version) => json(200, { state: 1 }, { [PROTOCOL_HEADER]: version });

it.each([
  ['no answer', 'offline', (response) => response.destroy()],
  ['a 500', 'trouble', refusal(500, 'internal')],
  ["a proxy's page", 'trouble', (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>')],
  ['an unknown 5xx code', 'trouble', refusal(503, 'migrating')],
  ['an unknown 4xx code', 'refused', refusal(403, 'frozen')],
  ['a full disk', 'refused', refusal(507, 'storage_full')],
  ['a 426', 'outdated', refusal(426, 'app_too_old')],
  ['another shape from a newer server', 'outdated', fromProtocol(PROTOCOL_VERSION + 1)],
  ['another shape from an older server', 'trouble', fromProtocol(PROTOCOL_VERSION - 1)],
  ["a stranger's JSON", 'trouble', json(200, { state: 1 })],
])('takes %s for %s', async (_, obstacle, answer) => {
  const { api } = await serverThat(answer);
  const request = { params: { id: 'j' }, body: { cursor: null, changes: [] } };
  expect(await api('POST /api/journeys/:id/sync', request).catch(obstacleOf)).toBe(obstacle);
});

const ada = { id: 'u', displayName: 'Ada', avatarPhotoId: null, avatarUrl: null, editor: false };

it('reads a role that it does not know as a watcher, and keeps a field that it does not know', async () => {
  const guest = { ...ada, role: 'coach', joinedAt: '' };
  const journey = { id: 'j', name: null, role: 'coach', owner: ada, guests: [guest], rooms: 3 };
  const items = [{ ...journey, overallPercent: 0, createdAt: '', endedAt: null }];
  const { api } = await serverThat(json(200, { items }));
  expect((await api('GET /api/journeys')).items).toMatchObject([
    { role: 'watcher', guests: [{ role: 'watcher' }], rooms: 3 },
  ]);
});
