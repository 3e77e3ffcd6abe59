export {
  addTombstones,
  addAccountTombstones,
  addGuestTombstone,
  addWritingTombstone,
  hasTombstone,
  hasTombstoneSql,
  hasGuestTombstone,
  listTombstones,
  purgeTombstones,
  Tombstones,
  removeGuestTombstone,
  type Tombstone,
} from './tombstones.ts';
export { deletionsPath, readDeletions, saveDeletions } from './deletions-file.ts';
