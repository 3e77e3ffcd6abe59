export type { Connection, Trouble } from './connection';
export {
  useEditJourney,
  useJourney,
  useJourneyArrival,
  useReadJourney,
  useSetbacks,
  useSyncStatus,
} from './hooks';
export { JourneyProvider, useConnection } from './provider';
