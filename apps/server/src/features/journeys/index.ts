export { createJourney } from './actions.ts';
export { Guests, JourneyRecords, Journeys, SyncEpoch } from './entities.ts';
export { eraseLongDeleted } from './erasure.ts';
export { JourneyStore, updateLocked } from './journey-store.ts';
export {
  findMembership,
  journeysOfSql,
  membershipsOf,
  noSuchJourney,
  remindingJourneysSql,
  requireMembership,
  requireOwner,
  type Membership,
} from './policy.ts';
export { findOwnJourney, lockHead, lockOwnJourneys, type OwnJourney } from './queries.ts';
export { loadJourney, loadRecord, loadRows } from './read-rows.ts';
export { journeyRoutes } from './routes.ts';
