import { isPaused, type Day } from '@tidy/domain';
import { useJourneyPart } from '@/data/journeys';

export function usePaused(today: Day): boolean {
  return useJourneyPart((journey) => isPaused(journey, today));
}
