import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useJourneyList, useJourneys } from '@/data/journeys';
import { showJourneyOfItem } from '@/data/together/show-item';
import { NoLongerAvailable } from '@/features/journeys';
import { Screen, useColors } from '@/ui';

/** For a link to an item that the shown journey lacks. It may be in another of the user's. */
export function ItemElsewhere({ id }: { id: string }): ReactElement {
  const { t } = useLingui();
  const journeys = useJourneys();
  const several = useJourneyList(({ items }) => items.length > 1);
  const [looking, setLooking] = useState(true);
  const { accent } = useColors();
  useEffect(() => {
    const stop = () => setLooking(false);
    showJourneyOfItem(journeys, id).then(stop, stop);
  }, [journeys, id]);

  if (!looking || !several) return <NoLongerAvailable />;
  return (
    <Screen title={t`Loading`} centered>
      <ActivityIndicator aria-label={t`Loading`} size="large" color={accent} />
    </Screen>
  );
}
