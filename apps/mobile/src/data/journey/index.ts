export type { Trouble } from './connection';
export {
  useEditJourney,
  useJourney,
  useJourneyArrival,
  useReadJourney,
  useSetbacks,
  useSyncStatus,
} from './hooks';
export { JourneyProvider } from './provider';
