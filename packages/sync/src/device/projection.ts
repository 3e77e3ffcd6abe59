import { buildJourney, type Journey, type JourneyRecord } from '@tidy/domain';
import { applyChange, type Change, type FindRecord } from '../merge.ts';
import { queueOf, type ReplicaState } from './state.ts';

/** Records with changes laid on top. The records beneath stay as they are. */
export class Overlay {
  readonly altered = new Map<string, JourneyRecord>();
  readonly #beneath: FindRecord;

  constructor(beneath: FindRecord) {
    this.#beneath = beneath;
  }

  readonly find: FindRecord = (id) => this.altered.get(id) ?? this.#beneath(id);

  apply(change: Change): void {
    for (const record of applyChange(this.find, change)) this.altered.set(record.id, record);
  }
}

export interface Projection {
  readonly find: FindRecord;
  readonly journey: Journey | null;
}

function build(state: ReplicaState): Projection {
  const overlay = new Overlay((id) => state.records.get(id));
  for (const { change } of queueOf(state)) overlay.apply(change);
  const records = [...state.records.values()].map((each) => overlay.altered.get(each.id) ?? each);
  for (const record of overlay.altered.values()) {
    if (!state.records.has(record.id)) records.push(record);
  }
  return { find: overlay.find, journey: buildJourney(records) };
}

const built = new WeakMap<
  ReplicaState['queue'],
  { records: ReplicaState['records']; projection: Projection }
>();

/** What the screen shows: the server's records with the queued changes on top. */
export function project(state: ReplicaState): Projection {
  const known = built.get(state.queue);
  if (known?.records === state.records) return known.projection;
  const projection = build(state);
  built.set(state.queue, { records: state.records, projection });
  return projection;
}
