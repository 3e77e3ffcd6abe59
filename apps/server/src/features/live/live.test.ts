import { once } from 'node:events';
import { liveCloseCodes, openLive, type LiveEvent } from '@tidy/api/live';
import { expect, it, onTestFinished, vi } from 'vitest';
import { newMember } from '../../testing/community.ts';
import { write } from '../../testing/finishing.ts';
import { itemChange } from '../../testing/people.ts';
import { spawnServer } from '../../testing/server-process.ts';
import { onPostgres } from '../../testing/storage.ts';
import { tempFolder } from '../../testing/temp-folder.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { joined } from '../../testing/together.ts';
import { MAX_CONNECTIONS_PER_USER } from './sockets.ts';

const server = await startTestServer();

async function listening({ token }: { token: string }, baseUrl = server.url) {
  const events: LiveEvent[] = [];
  onTestFinished(openLive({ baseUrl, token, onEvent: (event) => events.push(event) }));
  /** Waits for news, and gives all since the last call. */
  async function hear() {
    await vi.waitUntil(() => events.length > 0, { timeout: 15_000 });
    return events.splice(0);
  }
  expect(await hear()).toEqual([{ type: 'ready' }]);
  return hear;
}

function greet(text: string, url = server.url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
  socket.addEventListener('open', () => socket.send(text));
  onTestFinished(() => socket.close());
  return {
    ready: once(socket, 'message'),
    closed: once(socket, 'close').then(([{ code }]) => code),
  };
}

it('tells the members on another server of a tick, and nobody else', async () => {
  const [ada, stranger] = [await newMember(server), await newMember(server)];
  const sam = await joined(server, ada, 'watcher');
  const { url } = await server.another();
  const [samHears, strangerHears] = [await listening(sam, url), await listening(stranger, url)];
  await write(server, ada, 'item', ada.item.id, { done: true });
  expect(await samHears()).toEqual([{ type: 'moved', journeyId: ada.journeyId }]);
  await write(server, stranger, 'item', stranger.item.id, { done: true });
  expect(await strangerHears()).toEqual([{ type: 'moved', journeyId: stranger.journeyId }]);
});

it('tells of a new role and of a removal, and then no more of that journey', async () => {
  const ada = await newMember(server);
  const sam = await joined(server, ada);
  const hears = await listening(sam);
  await sam.beMade('watcher');
  expect(await hears()).toEqual([{ type: 'journeys' }]);
  await sam.beRemoved();
  await write(server, ada, 'item', ada.item.id, { done: true });
  expect(await hears()).toEqual([{ type: 'journeys' }]);
  await write(server, ada, 'item', ada.item.id, { done: false });
  await write(server, sam, 'item', sam.item.id, { done: true });
  expect(await hears()).toEqual([{ type: 'moved', journeyId: sam.journeyId }]);
});

it('closes when its session ends', async () => {
  const ada = await newMember(server);
  const hears = await listening(ada);
  await ada.ok('DELETE /api/sessions/current');
  expect(await hears()).toEqual([{ type: 'signedOut' }]);
});

it.each([
  ['an unknown token', '{"token":"unknown"}', liveCloseCodes.signedOut],
  ['no JSON', 'Hello', liveCloseCodes.badGreeting],
  ['too much', 'a'.repeat(2000), 1009],
])('closes on a greeting with %s', async (_, text, code) => {
  expect(await greet(text).closed).toBe(code);
});

it('limits the connections of one user', async () => {
  const greeting = JSON.stringify({ token: (await newMember(server)).token });
  await Promise.all(Array.from({ length: MAX_CONNECTIONS_PER_USER }, () => greet(greeting).ready));
  expect(await greet(greeting).closed).toBe(liveCloseCodes.tooMany);
});

it('answers a request that offers another upgrade as usual', async () => {
  await server.call('GET /health').set({ Connection: 'Upgrade', Upgrade: 'h2c' }).expect(200);
});

it.runIf(onPostgres)(
  'reaches another process, which says goodbye when it stops',
  async () => {
    const ada = await newMember(server);
    const sam = await joined(server, ada);
    // That process runs on the real clock.
    await server.rows(
      `UPDATE sessions SET expires_at = now() + '1 day' WHERE user_id = $1`,
      ada.userId,
    );
    const other = spawnServer({
      DATABASE_URL: server.settings.databaseUrl ?? '',
      DATA_DIR: tempFolder(),
      ROLE: 'serve',
    });
    const { url } = await other.ready();
    const hears = await listening(ada, url);
    const { ready, closed } = greet(JSON.stringify({ token: ada.token }), url);
    await ready;
    await sam.syncShared([itemChange(server, ada.item.id, { done: true })]).expect(200);
    expect(await hears()).toEqual([{ type: 'moved', journeyId: ada.journeyId }]);

    expect((await other.stop('SIGTERM')).code).toBe(0);
    expect(await closed).toBe(liveCloseCodes.stopping);
  },
  120_000,
);
