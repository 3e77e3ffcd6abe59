import { applyWrites, type ReplicaState, type Write } from './state.ts';

/** Gathers writes that are stored together, and shows the state as they leave it. */
export class Transaction {
  readonly writes: Write[] = [];
  state: ReplicaState;

  constructor(state: ReplicaState) {
    this.state = state;
  }

  write(writes: readonly Write[]): void {
    if (writes.length === 0) return;
    for (const write of writes) this.writes.push(write);
    this.state = applyWrites(this.state, writes);
  }
}
