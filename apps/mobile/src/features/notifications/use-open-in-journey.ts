import { t } from '@lingui/core/macro';
import { useConnection, useJourneys } from '@/data/journeys';
import { showFirst } from '@/data/together/show-first';
import { showToast } from '@/ui';

/** Its function switches to the journey, if one is named, and then calls `open`. */
export function useOpenInJourney(): (journeyId: string | undefined, open: () => void) => void {
  const journeys = useJourneys();
  const shownId = useConnection().journeyId;
  return (journeyId, open) => {
    if (journeyId === undefined || journeyId === shownId) return open();
    void showFirst(journeys, journeyId).then((shown) => {
      if (!shown) showToast(t`That is in a journey which cannot be opened just now`);
      return open();
    });
  };
}
