import { hash } from 'node:crypto';
import type { Pusher, PushMessage } from './pusher.ts';

const RECORDED = 1000;

export interface LocalPusher extends Pusher {
  /** The latest messages, oldest first. */
  readonly sent: readonly PushMessage[];
}

/** Prints and records pushes. A token lets anyone push, so only a fingerprint of it is printed. */
export function createLocalPusher(print: (line: string) => void): LocalPusher {
  const sent: PushMessage[] = [];
  return {
    sent,
    async send(message) {
      if (sent.push(message) > RECORDED) sent.shift();
      const { to, ...shown } = message;
      print(`Push for ${hash('sha256', to.token).slice(0, 8)}: ${JSON.stringify(shown)}`);
      return { status: 'sent' };
    },
    async close() {},
  };
}
