export {
  addTombstones,
  buryAccount,
  buryGuest,
  buryWriting,
  isBuried,
  isBuriedSql,
  isGuestBuried,
  listTombstones,
  purgeTombstones,
  Tombstones,
  unburyGuest,
  type Tombstone,
} from './tombstones.ts';
export { deletionsPath, readDeletions, saveDeletions } from './deletions-file.ts';
