import type { SyncReply, SyncRequest, TurnBackCode } from '../protocol.ts';
import type { BatchSize } from './batch-size.ts';
import type { Surroundings } from './editing.ts';
import { isCurrent, nextOutgoing, takeReply } from './exchange.ts';
import { offerEverything } from './offering.ts';
import { restamp } from './restamping.ts';
import type { Store } from './store.ts';

/** Carries a request to the server. One that is turned back rejects with an error with its `code`. */
export type Send = (request: SyncRequest) => Promise<SyncReply>;

/** One retry mends a wrong clock or a stale cursor, so needing more means that something else is wrong. */
const MAX_TURN_BACKS = 4;

function turnBackCode(error: unknown): TurnBackCode | null {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return code === 'clock_ahead' || code === 'stale_cursor' ? code : null;
}

/** Sends and pulls until both sides have all, or rejects with the queue intact. */
export async function syncFully(
  store: Store,
  send: Send,
  device: Surroundings,
  size: BatchSize,
): Promise<void> {
  let turnBacks = 0;
  let askingTheTime = false;
  let finished = false;
  while (!finished) {
    const room = askingTheTime ? 0 : size.length;
    const outgoing = await store.transact((transaction) => nextOutgoing(transaction, room));
    try {
      const sentAt = device.now();
      const reply = await send(outgoing.request);
      const receivedAt = device.now();
      size.passed(receivedAt - sentAt);
      const mustRestamp: boolean = askingTheTime;
      finished = await store.transact((transaction) => {
        if (!isCurrent(transaction.state, outgoing)) return false;
        takeReply(transaction, outgoing, { reply, receivedAt }, device);
        if (mustRestamp) transaction.write(restamp(transaction.state, reply.now));
        return !reply.more && transaction.state.queue.size === 0;
      });
      askingTheTime = false;
    } catch (error) {
      const code = turnBackCode(error);
      if (code === null) size.failed(outgoing.length);
      turnBacks += 1;
      if (code === null || turnBacks > MAX_TURN_BACKS) throw error;
      askingTheTime = code === 'clock_ahead';
      if (code === 'stale_cursor') {
        await store.transact((transaction) => {
          if (!isCurrent(transaction.state, outgoing)) return;
          transaction.write(offerEverything(transaction.state, device.newId));
        });
      }
    }
  }
}
