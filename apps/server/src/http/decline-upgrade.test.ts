import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { declineUpgrade } from './decline-upgrade.ts';

it.each([5, 500_000])('answers an offer of h2c with its body of %i bytes', async (size) => {
  const server = createServer((asked, response) => {
    const { url, headers } = asked;
    void text(asked).then(({ length }) =>
      response.end(`${url} ${headers.authorization} ${length}`),
    );
  });
  server.on('upgrade', (...offer) => declineUpgrade(server, ...offer));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const reply = await request(server)
    .post('/notes?a=1')
    .set({ Connection: 'Upgrade, HTTP2-Settings', Upgrade: 'h2c', Authorization: 'Bearer x' })
    .send('n'.repeat(size));
  expect(reply.text).toBe(`/notes?a=1 Bearer x ${size}`);
});
