import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { addDays, overdueItems, setCategoryDueDate, setItemDueDate } from '@tidy/domain';
import type { Category, CategoryKind, Day, Edit, Journey } from '@tidy/domain';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { useToday } from '@/data/today';
import { Button, Notice, spokenDay } from '@/ui';
import { useChange } from './use-change';

const DAYS_OF_GRACE = 7;

interface OverdueNoticeProps {
  /** Narrows the notice to one category. */
  only?: CategoryKind;
}

export function OverdueNotice({ only }: OverdueNoticeProps): ReactElement {
  // Counting reads every item, so it waits until a tick has been drawn.
  return <LateItems journey={useDeferredValue(useJourney())} only={only} />;
}

const LateItems = memo(function LateItems(props: OverdueNoticeProps & { journey: Journey }) {
  const { journey, only } = props;
  const { t } = useLingui();
  const today = useToday();
  const change = useChange();
  const categories = journey.categories.filter(({ kind }) => !only || kind === only);
  const count = overdueItems({ ...journey, categories }, today).length;
  if (count === 0) return null;

  const newDate = addDays(today, DAYS_OF_GRACE);
  const day = spokenDay(newDate, today);

  // Items that follow their category's date move with it, and so go on following it.
  const postpone = (category: Category, to: Day): Edit[] => {
    const late = overdueItems({ ...journey, categories: [category] }, today);
    const apart = late.filter((item) => item.dueDateEdited || item.dueDate !== category.dueDate);
    return [
      ...(apart.length < late.length ? setCategoryDueDate(category, to) : []),
      ...apart.flatMap((item) => setItemDueDate(item, to)),
    ];
  };

  return (
    <Notice
      tone="late"
      icon="calendar"
      title={t`${plural(count, {
        one: '# item slipped past its date',
        other: '# items slipped past their date',
      })}`}
      body={t`That happens. Carry on, or give yourself another week.`}
    >
      <Button
        variant="secondary"
        label={t`Move to ${day}`}
        onPress={() =>
          void change(
            categories.flatMap((category) => postpone(category, newDate)),
            t`Now due ${day}`,
          )
        }
      />
    </Notice>
  );
});
