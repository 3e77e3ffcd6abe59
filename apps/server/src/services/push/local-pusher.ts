import { hash } from 'node:crypto';
import type { Pusher } from './pusher.ts';

/** Prints pushes. A token lets anyone push, so only a fingerprint of it is printed. */
export function createLocalPusher(print: (line: string) => void): Pusher {
  return {
    async send({ to, ...shown }) {
      print(`Push for ${hash('sha256', to.token).slice(0, 8)}: ${JSON.stringify(shown)}`);
      return { status: 'sent' };
    },
    async close() {},
  };
}
