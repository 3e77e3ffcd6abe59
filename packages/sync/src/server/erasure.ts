import { isDeleted, isPrivateType, parentIdOf, type JourneyRecord } from '@tidy/domain';
import { recordIn, recordsOf, type Ledger, type LedgerEntry } from './ledger.ts';

/** Its id is derived, so erasing it would keep it from ever being added again. */
const isUnusedPiece = ({ type, fields, stamps }: JourneyRecord): boolean =>
  type === 'item' &&
  'templateKey' in stamps &&
  stamps.title === stamps.templateKey &&
  fields.notes === '' &&
  !fields.home;

/**
 * The entries that erase those of the `expired` records which are still deleted, and all beneath
 * them. The ids stay, so that a device which was away learns of it and cannot bring them back.
 */
export function eraseExpired(ledger: Ledger, expired: ReadonlySet<string>): LedgerEntry[] {
  const isDue = (record: JourneyRecord | undefined): boolean => {
    if (!record) return false;
    if (expired.has(record.id) && isDeleted(record)) return true;
    const parentId = parentIdOf(record);
    return parentId !== null && isDue(recordIn(ledger, parentId));
  };
  return recordsOf(ledger)
    .filter((record) => isDue(record) && !isUnusedPiece(record))
    .map(({ id, type }, nth) => ({
      id,
      version: ledger.version + nth + 1,
      record: null,
      wasPrivate: isPrivateType(type),
    }));
}
