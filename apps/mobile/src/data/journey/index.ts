export type { Trouble } from './connection';
export { useEditJourney, useJourney, useJourneyArrival, useSetbacks, useSyncStatus } from './hooks';
export { JourneyProvider } from './provider';
