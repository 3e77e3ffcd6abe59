import type { SittingUnderWay } from '@tidy/domain/sitting';
import { useJourneyValue, type JourneyValue } from './use-journey-value';

/** The unfinished sitting, which belongs to this device and outlives a restart. */
export function useStoredSitting(): JourneyValue<SittingUnderWay> {
  return useJourneyValue('sitting');
}
