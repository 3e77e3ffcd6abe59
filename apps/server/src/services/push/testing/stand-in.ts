import { generateKeyPairSync, verify, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { createSecureServer, type Http2ServerRequest, type Http2ServerResponse } from 'node:http2';
import type { AddressInfo, Server, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';
import type { Device, PushMessage } from '../pusher.ts';

export type Reply =
  { status: number; json?: object; headers?: Record<string, string> } | 'stall' | 'die';

export interface Received {
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

type Answer = (request: Received) => Reply;
type Listener = (
  request: IncomingMessage | Http2ServerRequest,
  response: ServerResponse | Http2ServerResponse,
) => void;

const HOST = '127.0.0.1';

async function serve(create: (listener: Listener) => Server, answer: Answer) {
  const requests: Received[] = [];
  const sockets: Socket[] = [];
  const hangUp = () => sockets.forEach((socket) => socket.destroy());
  async function respond(...[request, response]: Parameters<Listener>) {
    const received = {
      path: request.url ?? '',
      headers: request.headers,
      body: await buffer(request),
    };
    requests.push(received);
    const reply = answer(received);
    if (reply === 'die') hangUp();
    if (typeof reply === 'string') return;
    response.statusCode = reply.status;
    if (reply.json) response.setHeader('Content-Type', 'application/json');
    for (const [name, value] of Object.entries(reply.headers ?? {}))
      response.setHeader(name, value);
    response.end(reply.json ? JSON.stringify(reply.json) : '');
  }
  const server = create((request, response) => void respond(request, response));
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, HOST), 'listening');
  const stop = () => {
    server.close();
    hangUp();
  };
  onTestFinished(stop);
  return { requests, sockets, stop, port: (server.address() as AddressInfo).port };
}

/** Its `transport` sends every request here, whatever host it names, and passes that name along. */
export async function httpStandIn(answer: Answer, timeout = 20_000) {
  const standIn = await serve((listener) => createServer(listener), answer);
  const toStandIn = (url: URL | string, request?: RequestInit) => {
    const { host, pathname } = new URL(url);
    return fetch(`http://${HOST}:${standIn.port}/${host}${pathname}`, request);
  };
  return { ...standIn, transport: { fetch: toStandIn, timeout } };
}

/** HTTP/2 over TLS, with a certificate of its own. */
export async function http2StandIn(answer: Answer) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] }],
  });
  const standIn = await serve((listener) => createSecureServer({ cert, key }, listener), answer);
  return { ...standIn, connection: { address: HOST, port: standIn.port, ca: [cert] } };
}

export function newSigningKey(type: 'ec' | 'rsa') {
  const { publicKey, privateKey } =
    type === 'ec'
      ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
      : generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { publicKey, pem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString() };
}

/** The header and claims of a JWT, as one object. Null unless this key signed it. */
export function readJwt(jwt: string, key: KeyObject): object | null {
  const [header = '', claims = '', signature = ''] = jwt.split('.');
  const signed = Buffer.from(`${header}.${claims}`);
  const decode = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  return verify(
    'sha256',
    signed,
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  )
    ? { ...decode(header), ...decode(claims) }
    : null;
}

export function reminderTo(to: Device): PushMessage {
  const notificationId = '5f0c6a1e-7b52-4c0d-9a33-0e6f1d2c3b4a';
  return {
    to,
    title: 'One step',
    body: '“Socks” is next',
    data: { kind: 'reminder', refId: null, notificationId },
  };
}
