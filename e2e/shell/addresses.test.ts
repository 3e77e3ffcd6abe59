import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { freePort } from '../../scripts/free-port.ts';
import { signIn } from '../../scripts/harness/browser.ts';
import { startServer } from '../../scripts/harness/running-server.ts';
import { expect, test as base } from '../testing/fixtures.ts';
import { aPhoto, choosePhotos, firstItem } from '../testing/photos.ts';

const test = base.extend({
  server: async ({ browserName: _ }, provide) => {
    const PORT = String(await freePort());
    const server = await startServer({ PORT, PUBLIC_URL: `http://localhost:${PORT}` });
    await provide(server);
    await server.stop();
  },
});

async function expectUploadFrom(origin: string, { page, server, member }) {
  async function readMail(email: string) {
    const mail = await server.readMail(email);
    return { ...mail, link: mail.link.replace(server.url, origin) };
  }
  await signIn(page, { ...server, readMail }, member.email);
  await page.goto(`${origin}/items/${(await firstItem(member)).id}`);
  await choosePhotos(page, 'before', [await aPhoto()]);
  await expect.poll(async () => (await firstItem(member)).photos).toHaveLength(1);
}

test('a photo uploads under another name than PUBLIC_URL', async ({ page, server, member }) => {
  await expectUploadFrom(server.url.replace('localhost', '127.0.0.1'), { page, server, member });
});

test('a photo uploads through a proxy that tells the server nothing', async ({
  page,
  server,
  member,
}) => {
  const { host, port } = new URL(server.url);
  const proxy = createServer((incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const onward = request({
      host: '127.0.0.1',
      port,
      method,
      path,
      headers: { ...headers, host },
    });
    onward.on('response', (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    );
    incoming.pipe(onward.on('error', () => outgoing.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  try {
    await expectUploadFrom(`http://127.0.0.1:${proxy.address().port}`, { page, server, member });
  } finally {
    proxy.close().closeAllConnections();
  }
});
