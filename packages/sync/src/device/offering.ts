import { creationFields, recordTypes, fieldOf, parentIdOf, type JourneyRecord } from '@tidy/domain';
import { isDeletion, type Change } from '../merge.ts';
import {
  progressOf,
  progressWrite,
  queueOf,
  queueWrite,
  type ReplicaState,
  type Write,
} from './state.ts';
import { textsIn } from './texts.ts';

function changeOf(record: JourneyRecord, fields: readonly string[], at: number): Change {
  const set = Object.fromEntries(fields.map((field) => [field, fieldOf(record, field)]));
  return { type: record.type, id: record.id, at, set };
}

/**
 * A record that a device made is created again, no later than any of its fields was set. One that
 * only the server can make is just named, so that the reply tells whether it is still there.
 */
function creationOf(record: JourneyRecord): Change[] {
  const fields = creationFields(record.type);
  if (!fields) return recordTypes[record.type].creation ? [changeOf(record, [], 0)] : [];
  if (!fields.every((field) => field in record.stamps)) return [];
  return [changeOf(record, fields, Math.min(...Object.values(record.stamps)))];
}

/** One change for each stamp of a record, with the fields that carry it. */
function historyOf(record: JourneyRecord): Change[] {
  const stamps = Object.entries(record.stamps);
  return [...new Set(Object.values(record.stamps))].map((at) =>
    changeOf(
      record,
      stamps.flatMap(([field, stamp]) => (stamp === at ? [field] : [])),
      at,
    ),
  );
}

/** The restored server may hold text that this device never saw. Either side that loses is offered back. */
function withUnknownBase(change: Change): Change {
  const texts = isDeletion(change) ? [] : textsIn(change);
  if (texts.length === 0) return change;
  return { ...change, base: Object.fromEntries(texts.map(({ field }) => [field, null])) };
}

/**
 * For a server that was restored from a backup: queues all that the device holds, with the
 * original stamps and ahead of what is already waiting, and pulls from the start.
 */
export function offerEverything(state: ReplicaState, newId: () => string): Write[] {
  const depthOf = (record: JourneyRecord | undefined): number =>
    record ? 1 + depthOf(state.records.get(parentIdOf(record) ?? '')) : 0;
  const records = [...state.records.values()].sort((a, b) => depthOf(a) - depthOf(b));
  // Deletions come last, because a child that arrives after one would bring its parent back.
  const history = records.flatMap(historyOf).map(withUnknownBase);
  const changes = [
    ...records.flatMap(creationOf),
    ...history.filter((change) => !isDeletion(change)),
    ...history.filter(isDeletion),
  ];

  const first = (queueOf(state)[0]?.position ?? 0) - changes.length;
  const { clockOffset } = progressOf(state);
  return [
    progressWrite(state, { cursor: null }),
    ...changes.map((change, nth) =>
      queueWrite({
        key: newId(),
        position: first + nth,
        change,
        madeAt: change.at - clockOffset,
        seen: -1,
        implied: true,
      }),
    ),
  ];
}
