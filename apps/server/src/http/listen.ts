import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';
import { isIPv6 } from 'node:net';
import type { Duplex } from 'node:stream';
import { StartupError } from '../config/startup-error.ts';
import { SECOND } from '../durations.ts';
import { errorCode, errorReason } from '../error-facts.ts';
import { declineUpgrade } from './decline-upgrade.ts';
import { SILENCE_TIMEOUT, TIME_LIMITS } from './time-limits.ts';

const SHUTDOWN_GRACE = 20 * SECOND;
const LOCAL_HOSTS = ['127.0.0.1', '0.0.0.0', '::'];

/** Takes over the connections that ask for another protocol than HTTP. */
export interface Upgrades {
  wants(request: IncomingMessage): boolean;
  accept(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  close(): Promise<void>;
}

export interface Listener {
  url: string;
  /** Requests that arrive before this call wait for it. */
  serve(handler: RequestListener, upgrades?: Upgrades): void;
  /** Lets running requests finish, within a grace period. */
  close(): Promise<void>;
}

/** Takes the port before anything slow starts, so that a taken one is reported at once. */
export async function listen(
  host: string,
  port: number,
  prefix: '' | 'METRICS_' = '',
): Promise<Listener> {
  const ready = Promise.withResolvers<RequestListener>();
  // The response that each connection is working on. A set of responses would be simpler, but
  // adding to it and deleting from it at every request keeps finished ones in memory for longer.
  const underWay = new Map<Duplex, ServerResponse | null>();
  let handle: RequestListener = (...exchange) =>
    void ready.promise.then((handler) => handler(...exchange));
  let upgrades: Upgrades | undefined;
  const isWanted = (request: IncomingMessage): boolean =>
    server.listening && upgrades?.wants(request) === true;
  // Any other offer to upgrade, such as the h2c of Java's client, is an ordinary request.
  const options = { ...TIME_LIMITS, shouldUpgradeCallback: isWanted };
  const server: Server = createServer(options, (request, response) => {
    const { socket } = request;
    underWay.set(socket, response);
    response.on('close', () => {
      if (underWay.get(socket) === response) underWay.set(socket, null);
      // A connection that was kept alive would hold up the shutdown, and bring further requests.
      if (!server.listening) server.closeIdleConnections();
    });
    handle(request, response);
  });
  server.on('connection', (socket) => socket.on('close', () => underWay.delete(socket)));
  server.on('upgrade', (request, socket, head) => {
    if (!isWanted(request)) return declineUpgrade(server, request, socket, head);
    socket.on('error', () => socket.destroy());
    upgrades?.accept(request, socket, head);
  });
  server.setTimeout(SILENCE_TIMEOUT);
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set another ${prefix}PORT.`
        : `Cannot listen on ${prefix}HOST ${host} and ${prefix}PORT ${port}: ${errorReason(error)}`,
    );
  });

  const address = server.address();
  const boundPort = typeof address === 'object' && address ? address.port : port;
  return {
    url: originOf(host, boundPort),
    serve(handler, given) {
      upgrades = given;
      handle = handler;
      ready.resolve(handler);
    },
    async close() {
      for (const response of underWay.values()) if (response) response.shouldKeepAlive = false;
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
      await Promise.all([once(server.close(), 'close'), upgrades?.close()]);
      clearTimeout(deadline);
    },
  };
}

export function originOf(host: string, port: number): string {
  if (LOCAL_HOSTS.includes(host)) return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
