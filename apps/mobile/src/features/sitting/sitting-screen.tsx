import { findItem } from '@tidy/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useStoredSitting } from '@/data/sitting';
import { useSetDone } from '@/features/journeys';
import { goBack } from '@/go-back';
import { Guide } from './guide';
import { SetUp } from './set-up';
import { useSittingActions } from './use-sitting-actions';

export function SittingScreen(): ReactElement | null {
  const { item: wanted } = useLocalSearchParams<{ item?: string }>();
  const journey = useJourney();
  const sitting = useStoredSitting().value;
  const actions = useSittingActions();
  const setDone = useSetDone();
  const [ending, setEnding] = useState(false);
  const placed = sitting ? findItem(journey, sitting.itemId) : undefined;
  const unfinished = placed && !placed.item.done ? placed.item : undefined;

  if (sitting && placed && sitting.itemId === (wanted ?? unfinished?.id)) {
    const { item } = placed;
    const leaveAfter = async (finish: () => Promise<boolean>, tick = false) => {
      if (ending) return;
      setEnding(true);
      if (!(await finish())) return setEnding(false);
      goBack('/');
      if (tick && !item.done) void setDone(item, true);
    };
    return (
      <Guide
        sitting={sitting}
        placed={placed}
        onEnd={(tick) => void leaveAfter(actions.end, tick)}
        onDiscard={() => void leaveAfter(actions.discard)}
      />
    );
  }

  // The screen is sliding away, and must not offer a new sitting meanwhile.
  if (ending) return null;
  return (
    <SetUp
      wanted={wanted}
      unfinished={unfinished}
      onBegin={(item, minutes) => {
        router.setParams({ item: item.id });
        void actions.begin(item, minutes);
      }}
    />
  );
}
