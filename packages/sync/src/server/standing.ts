import type { JourneyRecord } from '@tidy/domain';
import { isAlive } from '../merge.ts';
import { recordIn, recordsOf, type Ledger } from './ledger.ts';

/** Whether neither the record nor any above it is deleted. */
export function isStanding(ledger: Ledger, id: string): boolean {
  return isAlive((each) => recordIn(ledger, each), id);
}

/** What stands again after a write to `writtenIds`, such as all beneath a list that is back. */
export function resurfaced(
  before: Ledger,
  after: Ledger,
  writtenIds: readonly string[],
): JourneyRecord[] {
  const isBack = (id: string): boolean =>
    before.entries.has(id) && !isStanding(before, id) && isStanding(after, id);
  return writtenIds.some(isBack) ? recordsOf(after).filter(({ id }) => isBack(id)) : [];
}
