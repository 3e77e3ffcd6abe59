import { once } from 'node:events';
import { createServer } from 'node:net';

/** For a program that cannot pick one by itself. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const address = probe.address();
  await once(probe.close(), 'close');
  if (address === null || typeof address === 'string') throw new Error('No port is free.');
  return address.port;
}
