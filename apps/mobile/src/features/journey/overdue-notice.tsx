import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { addDays, overdueItems, setCategoryDueDate, setItemDueDate } from '@tidy/domain';
import type { Category, CategoryKind, Day, Edit, Journey } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useJourney, useJourneyPart, useJourneySummary, useMay } from '@/data/journey';
import { useToday } from '@/data/today';
import { Button, Notice, OpeningRow, RowGroup, spokenDay } from '@/ui';
import { openPlan } from './journey-links';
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

  // Items that follow their category's date move with it, and so go on following it.
  const postpone = (category: Category, to: Day): Edit[] => {
    const late = overdueItems({ ...journey, categories: [category] }, today);
    const apart = late.filter(
      (item) =>
        journey.pace !== 'weekEach' || item.dueDateEdited || item.dueDate !== category.dueDate,
    );
    return [
      ...(apart.length < late.length ? setCategoryDueDate(category, to) : []),
      ...apart.flatMap((item) => setItemDueDate(item, to)),
    ];
  };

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
            narrowed(journey, only).flatMap((category) => postpone(category, newDate)),
            t`Now due ${day}`,
          )
        }
      />
    </Notice>
  );
}
