export type { Connection, SyncObstacle } from './connection';
export {
  useEditJourney,
  useStoredRecords,
  useJourney,
  useJourneyLoadState,
  useJourneyPart,
  useReadJourney,
  useFailedChanges,
  useSyncObstacle,
  useWaitingCount,
} from './hooks';
export type { Journeys } from './journeys';
export { useJourneySummary, useMay, useMayDelete, usePeople, useRole } from './membership';
export {
  JourneyProvider,
  JourneyScope,
  NO_JOURNEY,
  useConnection,
  useJourneyList,
  useJourneys,
  useSessionJourneys,
} from './provider';
export { mayMake, NotAllowedError, type Rights } from './rights';
