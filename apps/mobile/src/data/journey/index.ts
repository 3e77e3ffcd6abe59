export type { Connection, Trouble } from './connection';
export {
  useEditJourney,
  useJourney,
  useJourneyArrival,
  useJourneyPart,
  useReadJourney,
  useSetbacks,
  useSyncObstacle,
  useSyncStatus,
} from './hooks';
export { JourneyProvider, useConnection } from './provider';
