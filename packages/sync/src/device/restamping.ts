import { latestStamp } from '../merge.ts';
import { queueOf, queueWrite, serverTime, type ReplicaState, type Write } from './state.ts';

/**
 * Gives the changes that are stamped ahead of the server the time at which they were really made,
 * still in order and above what they overwrote. The others may have arrived already, and would
 * win a second time with a new stamp.
 */
export function restamp(state: ReplicaState, serverNow: number): Write[] {
  const latest = new Map<string, number>();
  const writes: Write[] = [];
  // A new child stamps its parents too, so order matters even between different records.
  let previous = 0;
  for (const queued of queueOf(state)) {
    const { change, madeAt } = queued;
    const fields = Object.keys(change.set).map((field) => `${change.id} ${field}`);
    const limit = latestStamp(state.records.get(change.id), change.set, serverNow);
    let { at } = change;
    if (at > limit) {
      const earlier = fields.map((field) => latest.get(field) ?? -1);
      const seen = Math.max(queued.seen > limit ? -1 : queued.seen, ...earlier);
      at = Math.max(Math.min(serverTime(state, madeAt), serverNow), seen + 1, previous);
      previous = Math.min(at, serverNow);
      writes.push(queueWrite({ ...queued, seen, change: { ...change, at } }));
    }
    for (const field of fields) latest.set(field, at);
  }
  return writes;
}
