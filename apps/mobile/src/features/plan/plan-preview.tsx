import { plural, t } from '@lingui/core/macro';
import { type Category, type Day, type Journey } from '@tidy/domain';
import { openCount, type Plan } from '@tidy/domain/planner';
import type { ReactElement } from 'react';
import { categoryLooks, categoryName } from '@/features/journeys';
import { calendarDay } from '@/formats/days';
import { Row, RowGroup, Section, Text } from '@/ui';
import { datesAhead } from './dates-ahead';

interface PlanPreviewProps {
  journey: Journey;
  plan: Plan;
  /** Whether the journey already follows this plan. */
  adopted: boolean;
  /** How many open items have a date of the user's own that lies ahead. */
  keptCount: number;
  today: Day;
}

function detailOf(category: Category, newDate: Day, today: Day): string | undefined {
  if (category.dueDateEdited) return newDate < today ? t`Set by you, and now past` : t`Set by you`;
  const day = calendarDay(category.dueDate, today);
  return newDate === category.dueDate ? undefined : t`Instead of ${day}`;
}

export function PlanPreview(props: PlanPreviewProps): ReactElement {
  const { journey, plan, adopted, keptCount, today } = props;
  return (
    <Section title={adopted ? t`Your dates` : t`If you re-plan from today`}>
      <RowGroup>
        {datesAhead(journey, plan).map(({ category, newDate }) => {
          const { kind } = category;
          return (
            <Row
              key={kind}
              icon={categoryLooks[kind].icon}
              color={kind}
              label={categoryName(kind)}
              detail={detailOf(category, newDate, today)}
              value={calendarDay(newDate, today)}
            />
          );
        })}
      </RowGroup>
      {plan.pace !== 'weekEach' && (
        <Text variant="small" color="soft">
          {plural(openCount(journey), {
            one: '# item is left.',
            other: '# items are left, spread over your tidying days.',
          })}
        </Text>
      )}
      {keptCount > 0 && (
        <Text variant="small" color="soft">
          {plural(keptCount, {
            one: '# item keeps the date that you gave it.',
            other: '# items keep the dates that you gave them.',
          })}
        </Text>
      )}
    </Section>
  );
}
