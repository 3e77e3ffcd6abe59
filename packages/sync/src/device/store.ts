import {
  applyWrites,
  emptyState,
  rowsOf,
  type ReplicaState,
  type ReplicaStorage,
  type Write,
} from './state.ts';
import { Transaction } from './transaction.ts';

export interface Store {
  readonly state: () => ReplicaState;
  /**
   * Runs steps one at a time. A step's writes show at once, and are taken back if storing them
   * fails. If another tab wrote first, the step runs again on what that tab left.
   */
  readonly transact: <Result>(step: (transaction: Transaction) => Result) => Promise<Result>;
  readonly reload: () => Promise<void>;
}

export async function openStore(storage: ReplicaStorage, onChange: () => void): Promise<Store> {
  let revision = 0;
  let stored = emptyState;
  /** Part of `stored` that the disk lacks. It goes there with the next commit. */
  let owed: Write[] = [];
  let shown = emptyState;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function show(state: ReplicaState): void {
    if (state === shown) return;
    shown = state;
    onChange();
  }

  async function load(): Promise<void> {
    const loaded = await storage.load();
    if (loaded.revision === revision) return;
    revision = loaded.revision;
    if (revision === 0) {
      // The browser has cleared the store under the open app, which now holds the only copy.
      owed = rowsOf(stored);
    } else {
      owed = [];
      stored = applyWrites(emptyState, loaded.rows);
    }
  }

  async function commit<Result>(step: (transaction: Transaction) => Result): Promise<Result> {
    const transaction = new Transaction(stored);
    const result = step(transaction);
    if (transaction.writes.length === 0) return result;
    // The write starts first, so that the disk works while the screen draws.
    const committing = storage.commit(revision, [...owed, ...transaction.writes]);
    show(transaction.state);
    if (await committing) {
      revision += 1;
      owed = [];
      stored = transaction.state;
      return result;
    }
    await load();
    return commit(step);
  }

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work).finally(() => show(stored));
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  await load();
  shown = stored;
  return {
    state: () => shown,
    transact: (step) => inTurn(() => commit(step)),
    reload: () => inTurn(load),
  };
}
