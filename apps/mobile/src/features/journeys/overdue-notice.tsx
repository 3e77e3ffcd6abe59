import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { overdueItems } from '@tidy/domain';
import type { Category, CategoryKind, Journey } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useJourneyPart, useJourneySummary, useMay } from '@/data/journeys';
import { useToday } from '@/data/today';
import { Button, Notice, OpeningRow, RowGroup } from '@/ui';
import { openPlan } from './journey-links';

interface OverdueNoticeProps {
  /** Narrows the notice to one category. */
  only?: CategoryKind;
  /** One line, for where something else has the user's attention. */
  brief?: boolean;
}

const narrowed = ({ categories }: Journey, only?: CategoryKind): Category[] =>
  categories.filter(({ kind }) => !only || kind === only);

export function OverdueNotice({ only, brief }: OverdueNoticeProps): ReactElement | null {
  const today = useToday();
  const count = useJourneyPart(
    (journey) => overdueItems({ ...journey, categories: narrowed(journey, only) }, today).length,
  );
  // An earlier journey is for looking back, so nothing in it is urged.
  const ended = Boolean(useJourneySummary()?.endedAt);
  if (!useMay().plan || ended || count === 0) return null;
  return brief ? <LateLine count={count} /> : <LateItems count={count} />;
}

const slipped = (count: number): string =>
  plural(count, { one: '# item slipped past its date', other: '# items slipped past their date' });

function LateLine({ count }: { count: number }) {
  const { t } = useLingui();
  return (
    <RowGroup>
      <OpeningRow
        icon="calendar"
        label={t`Re-plan from today`}
        detail={slipped(count)}
        onPress={openPlan}
      />
    </RowGroup>
  );
}

function LateItems({ count }: { count: number }) {
  const { t } = useLingui();
  return (
    <Notice
      tone="late"
      icon="calendar"
      title={slipped(count)}
      body={t`That happens. Carry on, or let your plan move to meet you.`}
    >
      <Button variant="secondary" label={t`Re-plan from today`} onPress={openPlan} />
    </Notice>
  );
}
