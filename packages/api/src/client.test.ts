import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { ApiError, createClient, sendImage, UnreachableError } from './index.ts';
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

const json = (status, body) => (response) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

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
