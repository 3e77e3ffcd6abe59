import { useLingui } from '@lingui/react/macro';
import { addDays, weekdayOf } from '@tidy/domain';
import type { PlanChoice } from '@tidy/domain/planner';
import type { ReactElement } from 'react';
import { formatDay } from '@/formats/days';
import { Stack, Text } from '@/ui';
import { ToggleChips } from '@/ui/forms/choices';

const A_MONDAY = '2024-01-01';
const WEEK = Array.from({ length: 7 }, (_, nth) => addDays(A_MONDAY, nth));

interface WeekdaysFieldProps {
  weekdays: PlanChoice['weekdays'];
  error: string | undefined;
  onChange: (change: Pick<PlanChoice, 'weekdays'>) => void;
}

export function WeekdaysField(props: WeekdaysFieldProps): ReactElement {
  const { weekdays, error, onChange } = props;
  const { t } = useLingui();
  return (
    <Stack gap="xs">
      <Text variant="label" color="soft" aria-hidden>{t`Days you can tidy`}</Text>
      <ToggleChips
        label={t`Days you can tidy`}
        options={WEEK.map((day) => ({
          value: weekdayOf(day),
          label: formatDay(day, 'shortWeekday'),
        }))}
        values={weekdays}
        onChange={(chosen) => onChange({ weekdays: chosen })}
      />
      {error && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}
