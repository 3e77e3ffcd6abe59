import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { addDays, overdueItems } from '@tidy/domain';
import type { Category, CategoryKind, Day, Journey } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useJourney, useJourneyPart, useJourneySummary, useMay } from '@/data/journey';
import { useToday } from '@/data/today';
import { Button, Notice, OpeningRow, RowGroup, spokenDay } from '@/ui';
import { openPlan } from './journey-links';
import { postponeLate } from './postpone-late';
import { useChange } from './use-change';

const DAYS_OF_GRACE = 7;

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
  return brief ? <LateLine count={count} /> : <LateItems only={only} count={count} today={today} />;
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

function LateItems({ only, count, today }: OverdueNoticeProps & { count: number; today: Day }) {
  const { t } = useLingui();
  const journey = useJourney();
  const change = useChange();
  const newDate = addDays(today, DAYS_OF_GRACE);
  const day = spokenDay(newDate, today);

  return (
    <Notice
      tone="late"
      icon="calendar"
      title={slipped(count)}
      body={t`That happens. Carry on, re-plan what is left, or give these another week.`}
    >
      <Button variant="secondary" label={t`Re-plan from today`} onPress={openPlan} />
      <Button
        variant="quiet"
        label={t`Move to ${day}`}
        onPress={() =>
          void change(
            narrowed(journey, only).flatMap((category) =>
              postponeLate(journey, category, today, newDate),
            ),
            t`Now due ${day}`,
          )
        }
      />
    </Notice>
  );
}
