import { isPaused, type Day } from '@tidy/domain';
import { useJourneyPart } from '@/data/journey';

export function usePaused(today: Day): boolean {
  return useJourneyPart((journey) => isPaused(journey, today));
}
