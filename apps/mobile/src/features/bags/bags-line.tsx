import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { waitingBags } from '@tidy/domain/bags';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { useToday } from '@/data/today';
import { Icon, Row, RowGroup } from '@/ui';
import { leaveByPhrase } from './bag-words';

/** The way to the bags, with how many wait and the soonest of their days. */
export function BagsLine(): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const waiting = waitingBags(useJourney());
  const [first] = waiting;
  const count = plural(waiting.length, { one: '# bag', other: '# bags' });
  return (
    <RowGroup>
      <Row
        icon="package"
        label={t`Out the door`}
        detail={first && `${count} · ${leaveByPhrase(first, today)}`}
        trailing={<Icon name="chevron-right" color="soft" />}
        onPress={() => router.navigate('/bags')}
      />
    </RowGroup>
  );
}
