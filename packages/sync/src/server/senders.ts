import {
  deletesAddition,
  fieldOf,
  followsFromTicks,
  mayDelete,
  mayEdit,
  type JourneyRecord,
  type Role,
} from '@tidy/domain';
import { mergeFields, type Change } from '../merge.ts';
import type { PendingWrite } from './pending-write.ts';

/** Who a request is from. */
export interface Sender {
  readonly role: Role;
  /** Without one, ticks name nobody. */
  readonly userId: string | null;
}

/**
 * Names the sender on a tick that wins. Only the owner can name someone else, as their devices
 * do after a restore. A guest's tick that tries to stays without a name.
 */
export function withDoneBy(
  pending: PendingWrite,
  change: Change,
  { role, userId }: Sender,
): Change {
  if (change.type !== 'item' || userId === null) return change;
  if (role === 'owner' && 'doneBy' in change.set) return change;
  const { doneBy = userId, ...set } = change.set;
  const before = pending.find(change.id);
  const ticks = set.done && (!before || mergeFields(before, { done: true }, change.at) !== before);
  return { ...change, set: ticks && doneBy === userId ? { ...set, doneBy } : set };
}

/** The fields that a change has won. What it repeats or loses harms nobody, and needs no right. */
function wonFields(before: JourneyRecord | undefined, after: JourneyRecord): object {
  const won = Object.keys(after.stamps).filter(
    (field) =>
      !before ||
      after.stamps[field] !== before.stamps[field] ||
      fieldOf(after, field) !== fieldOf(before, field),
  );
  return Object.fromEntries(won.map((field) => [field, fieldOf(after, field)]));
}

/** Whether the sender may turn a record into `after`. */
export function mayWrite(
  pending: PendingWrite,
  { role, userId }: Sender,
  after: JourneyRecord,
): boolean {
  const before = pending.find(after.id);
  if (role === 'owner' || after === before) return true;
  const set = wonFields(before, after);
  if (mayEdit(role, { type: after.type, set }, !before)) return true;
  if (deletesAddition({ type: after.type, set })) {
    return mayDelete(role, userId, fieldOf(after, 'addedBy'));
  }
  if (role !== 'helper' || after.type !== 'category') return false;
  return followsFromTicks(pending.categories(), after.id, set);
}
