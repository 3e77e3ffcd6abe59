import { fieldOf, isDeleted } from '@tidy/domain';
import { isDeletion, type Change } from '../merge.ts';
import type { PendingWrite } from './pending-write.ts';

/**
 * Whether a deletion would take away something that its device had not seen: other text, a move
 * to another list, or a new child. One without a `base` means all of it, whatever it holds.
 */
export function deletesUnseenWork(pending: PendingWrite, change: Change): boolean {
  const record = pending.find(change.id);
  if (!record || isDeleted(record) || !isDeletion(change) || !change.base) return false;
  const { children, ...fields } = change.base;
  const seen = new Set(children?.split(' '));
  return (
    Object.entries(fields).some(([field, value]) => fieldOf(record, field) !== value) ||
    pending.livingChildren(record.id).some((id) => !seen.has(id))
  );
}
