import { plural, t } from '@lingui/core/macro';
import { daysBetween, type Day, type Journey } from '@tidy/domain';
import { forecast, openCount, type Plan } from '@tidy/domain/planner';
import { useMemo, type ReactElement } from 'react';
import { Notice } from '@/ui';
import { datesAhead } from './dates-ahead';

/** A plan that needs more than this many times the user's usual speed gets a warning. */
const BELIEVABLE = 2;

interface StretchNoteProps {
  journey: Journey;
  plan: Plan;
  today: Day;
}

/** Warns before the user adopts dates that would only slip again. */
export function StretchNote({ journey, plan, today }: StretchNoteProps): ReactElement | null {
  const outlook = useMemo(() => forecast(journey, today), [journey, today]);
  const days = datesAhead(journey, plan).map(({ newDate }) => daysBetween(today, newDate));
  const perWeek = Math.round(openCount(journey) / Math.max(1, Math.max(...days) / 7));
  if (!outlook || perWeek <= BELIEVABLE * outlook.itemsPerWeek) return null;
  return (
    <Notice
      title={plural(perWeek, {
        one: 'These dates ask for about # item a week',
        other: 'These dates ask for about # items a week',
      })}
      body={t`That is a good deal more than lately. A longer plan may be easier to keep.`}
    />
  );
}
