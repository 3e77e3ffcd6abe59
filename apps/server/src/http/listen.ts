import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6 } from 'node:net';
import { SECOND } from '../durations.ts';
import { errorCode, errorReason, StartupError } from '../startup-error.ts';

const SHUTDOWN_GRACE = 5 * SECOND;
const LOCAL_HOSTS = ['127.0.0.1', '0.0.0.0', '::'];

export interface Listener {
  url: string;
  /** Requests that arrive before this call wait for it. */
  serve(handler: RequestListener): void;
  /** Lets running requests finish, within a grace period. */
  close(): Promise<void>;
}

/** Takes the port before anything slow starts, so that a taken one is reported at once. */
export async function listen(host: string, port: number): Promise<Listener> {
  const ready = Promise.withResolvers<RequestListener>();
  const server = createServer((request, response) => {
    void ready.promise.then((handler) => handler(request, response));
  });
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set another PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${errorReason(error)}`,
    );
  });

  const address = server.address();
  const boundPort = typeof address === 'object' && address ? address.port : port;
  return {
    url: `http://${hostInUrl(host)}:${boundPort}`,
    serve: ready.resolve,
    async close() {
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
      await once(server.close(), 'close');
      clearTimeout(deadline);
    },
  };
}

function hostInUrl(host: string): string {
  if (LOCAL_HOSTS.includes(host)) return 'localhost';
  return isIPv6(host) ? `[${host}]` : host;
}
