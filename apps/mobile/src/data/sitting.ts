import type { SittingUnderWay } from '@tidy/domain/sitting';
import type { TextStore } from '@/platform/storage/text-store';
import { storedJson } from './storage/stored-json';
import { useJourneyValue, type JourneyValue } from './use-journey-value';

const SITTING = 'sitting';

export const hasSitting = (store: TextStore): boolean => storedJson(store, SITTING).read() !== null;

/** The unfinished sitting, which belongs to this device and outlives a restart. */
export function useStoredSitting(): JourneyValue<SittingUnderWay> {
  return useJourneyValue(SITTING);
}
