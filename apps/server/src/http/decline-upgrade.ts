import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

/**
 * Hands the connection back to the server, to read the request again without its offer. Node
 * before 22.21 and 24.9 ignores `shouldUpgradeCallback`, and gives up every such connection.
 */
export function declineUpgrade(
  server: Server,
  { method, url, httpVersion, headersDistinct }: IncomingMessage,
  socket: Duplex,
  rest: Buffer,
): void {
  const headers = Object.entries(headersDistinct).flatMap(([name, values = []]) =>
    name === 'upgrade' ? [] : values.map((value) => `${name}: ${value}`),
  );
  const head = [`${method} ${url} HTTP/${httpVersion}`, ...headers, '', ''].join('\r\n');
  socket.unshift(Buffer.concat([Buffer.from(head, 'latin1'), rest]));
  server.emit('connection', socket);
}
