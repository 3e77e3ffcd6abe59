import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Bag, Day } from '@tidy/domain';
import { waitingBags } from '@tidy/domain/bags';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useJourneyPart } from '@/data/journeys';
import { useToday } from '@/data/today';
import { OpeningRow, RowGroup } from '@/ui';
import { leaveByPhrase } from './bag-words';

function summary(waiting: Bag[], today: Day): string | undefined {
  const count = plural(waiting.length, { one: '# bag', other: '# bags' });
  return waiting[0] && `${count} · ${leaveByPhrase(waiting[0], today)}`;
}

interface BagsLineProps {
  /** Which of the waiting bags it speaks of. All of them, if left out. */
  counts?: (bag: Bag, today: Day) => boolean;
}

/** The way to the bags, with how many wait and the soonest of their days. */
export function BagsLine({ counts }: BagsLineProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const detail = useJourneyPart((journey) => {
    const bags = waitingBags(journey).filter((bag) => counts?.(bag, today) ?? true);
    return summary(bags, today);
  });
  return (
    <RowGroup>
      <OpeningRow
        icon="package"
        label={t`Out the door`}
        detail={detail}
        onPress={() => router.navigate('/bags')}
      />
    </RowGroup>
  );
}
