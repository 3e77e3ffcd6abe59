import { LIVE_BEAT_MS, liveCloseCodes, type LiveMessage } from '@tidy/api/live';
import { type } from 'arktype';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../../context.ts';
import { SECOND } from '../../durations.ts';
import type { Authenticate } from '../../http/handlers.ts';
import type { Upgrades } from '../../http/listen.ts';
import { startWatch } from './watch.ts';

export const MAX_CONNECTIONS_PER_USER = 10;
const MAX_CONNECTIONS = 10_000;
const GREETING_TIME = 10 * SECOND;
const MAX_MESSAGE_BYTES = 1024;

/** How long a device may take to agree to a close. */
const CLOSING_TIME = SECOND;

const greeting = type('string.json.parse').to({ token: 'string' });

function tell(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

function close(socket: WebSocket, why: keyof typeof liveCloseCodes): void {
  socket.close(liveCloseCodes[why], why);
  setTimeout(() => socket.terminate(), CLOSING_TIME).unref();
}

export function serveSockets(
  context: Context,
  authenticate: Authenticate,
): Omit<Upgrades, 'wants'> {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const watch = startWatch(context);
  const connectionsOf = new Map<string, number>();
  const silent = new WeakSet<WebSocket>();

  const beats = setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
      // A browser answers pings without showing them to the page.
      tell(socket, { type: 'beat' });
    }
  }, LIVE_BEAT_MS);

  function count(userId: string, by: 1 | -1): number {
    const total = (connectionsOf.get(userId) ?? 0) + by;
    if (total > 0) connectionsOf.set(userId, total);
    else connectionsOf.delete(userId);
    return total;
  }

  async function admit(socket: WebSocket, text: string): Promise<void> {
    const said = greeting(text);
    if (said instanceof type.errors) return close(socket, 'badGreeting');
    const caller = await authenticate(said.token, context.clock());
    if (!(caller instanceof Object)) return close(socket, 'signedOut');
    if (socket.readyState !== socket.OPEN) return;
    socket.once('close', () => count(caller.userId, -1));
    if (count(caller.userId, 1) > MAX_CONNECTIONS_PER_USER) return close(socket, 'tooMany');
    const unwatch = watch.add({
      sessionId: caller.sessionId,
      tell: (message) => tell(socket, message),
      signOut: () => close(socket, 'signedOut'),
    });
    socket.once('close', unwatch);
  }

  function welcome(socket: WebSocket): void {
    socket.on('error', (err) => context.log.debug({ err }, 'A connection failed'));
    if (server.clients.size > MAX_CONNECTIONS) return close(socket, 'tooMany');
    const deadline = setTimeout(() => close(socket, 'badGreeting'), GREETING_TIME);
    socket.once('close', () => clearTimeout(deadline));
    socket.on('pong', () => silent.delete(socket));
    socket.once('message', (data) => {
      clearTimeout(deadline);
      socket.once('message', () => close(socket, 'badGreeting'));
      const text = Buffer.isBuffer(data) ? data.toString() : '';
      admit(socket, text).catch(() => close(socket, 'unavailable'));
    });
  }

  return {
    accept: (request, socket, head) => server.handleUpgrade(request, socket, head, welcome),
    async close() {
      clearInterval(beats);
      server.close();
      for (const socket of server.clients) close(socket, 'stopping');
      await watch.stop();
    },
  };
}
