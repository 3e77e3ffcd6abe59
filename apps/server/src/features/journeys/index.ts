export { createJourney } from './actions.ts';
export { JourneyRecords, Journeys, SyncEpoch } from './entities.ts';
export { eraseLongDeleted } from './erasure.ts';
export { Ledgers } from './ledgers.ts';
export { findMembership, membershipsOf, requireMembership } from './policy.ts';
export { findOwnJourney, type OwnJourney } from './queries.ts';
export { journeyRoutes } from './routes.ts';
