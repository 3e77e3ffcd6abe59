import { buildJourney, type Journey, type JourneyRecord } from '@tidy/domain';
import { ChildIndex } from '../children.ts';
import { applyChange, type Change, type FindRecord } from '../merge.ts';
import { queueOf, type ReplicaState } from './state.ts';

type RecordsById = ReplicaState['records'];

/** Records with changes laid on top. The records beneath stay as they are. */
export class Overlay {
  readonly #beneath: RecordsById;
  readonly #altered: Map<string, JourneyRecord>;
  #children: ChildIndex | undefined;

  constructor(beneath: RecordsById, altered: RecordsById = new Map()) {
    this.#beneath = beneath;
    this.#altered = new Map(altered);
  }

  readonly find: FindRecord = (id) => this.#altered.get(id) ?? this.#beneath.get(id);

  /** A copy that takes further changes without altering this one. */
  readonly fork = (): Overlay => new Overlay(this.#beneath, this.#altered);

  records(): JourneyRecord[] {
    const records = [...this.#beneath.values()].map((each) => this.#altered.get(each.id) ?? each);
    for (const record of this.#altered.values()) {
      if (!this.#beneath.has(record.id)) records.push(record);
    }
    return records;
  }

  livingChildren(id: string): string[] {
    return (this.#children ??= new ChildIndex(this.records())).of(id);
  }

  apply(change: Change): void {
    for (const record of applyChange(this.find, change)) {
      this.#children?.replace(this.find(record.id), record);
      this.#altered.set(record.id, record);
    }
  }
}

export interface Projection extends Pick<Overlay, 'find' | 'fork'> {
  /** Deleted ones included. */
  readonly records: readonly JourneyRecord[];
  readonly journey: Journey | null;
}

function build(state: ReplicaState): Projection {
  const overlay = new Overlay(state.records);
  for (const { change } of queueOf(state)) overlay.apply(change);
  const records = overlay.records();
  return { find: overlay.find, fork: overlay.fork, records, journey: buildJourney(records) };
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
