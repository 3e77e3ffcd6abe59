export {
  buryAccount,
  buryGuest,
  buryWriting,
  isBuried,
  isBuriedSql,
  isGuestBuried,
  purgeTombstones,
  Tombstones,
  unburyGuest,
} from './tombstones.ts';
