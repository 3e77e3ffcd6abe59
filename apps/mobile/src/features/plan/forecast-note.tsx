import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Day, Journey } from '@tidy/domain';
import { forecast } from '@tidy/domain/planner';
import { useMemo, type ReactElement } from 'react';
import { calendarDay } from '@/formats/days';
import { Notice } from '@/ui';

export function ForecastNote({
  journey,
  today,
}: {
  journey: Journey;
  today: Day;
}): ReactElement | null {
  const { t } = useLingui();
  const outlook = useMemo(() => forecast(journey, today), [journey, today]);
  if (!outlook?.finishDate) return null;
  const day = calendarDay(outlook.finishDate, today);
  const perWeek = Math.round(outlook.itemsPerWeek);
  return (
    <Notice
      icon="clock"
      title={t`At your own pace, you finish around ${day}`}
      body={plural(perWeek, {
        one: 'Lately you have done about # item a week.',
        other: 'Lately you have done about # items a week.',
      })}
    />
  );
}
