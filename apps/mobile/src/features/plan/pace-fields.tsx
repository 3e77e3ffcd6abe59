import { useLingui } from '@lingui/react/macro';
import { addDays, PACES, weekdayOf, type Day, type Pace } from '@tidy/domain';
import type { PlanChoice, PlanProblem } from '@tidy/domain/planner';
import { memo, type ReactElement } from 'react';
import { DateField, formatDay, Stack, Text } from '@/ui';
import { Chips, ToggleChips } from '@/ui/choices';
import { planProblemText } from './plan-words';

const A_MONDAY = '2024-01-01';
const WEEK = Array.from({ length: 7 }, (_, nth) => addDays(A_MONDAY, nth));
const DAYS_TO_PROPOSED_FINISH = 120;

interface PaceFieldsProps {
  choice: PlanChoice;
  problem: PlanProblem | undefined;
  /** The day from which a finish date is proposed. */
  from: Day;
  onChange: (choice: PlanChoice) => void;
}

export const PaceFields = memo(function PaceFields(props: PaceFieldsProps): ReactElement {
  const { choice, problem, from, onChange } = props;
  const { t } = useLingui();
  const names: Record<Pace, string> = {
    weekEach: t`A week each`,
    threeMonths: t`About three months`,
    sixMonths: t`About six months`,
    byDate: t`By a date`,
  };
  const error = problem && planProblemText(problem);
  const proposed = addDays(from, DAYS_TO_PROPOSED_FINISH);

  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="label" color="soft" aria-hidden>{t`Your pace`}</Text>
        <Chips
          label={t`Your pace`}
          options={PACES.map((value) => ({ value, label: names[value] }))}
          value={choice.pace}
          onChange={(pace) =>
            onChange({ ...choice, pace, finishDate: choice.finishDate ?? proposed })
          }
        />
      </Stack>
      {choice.pace === 'byDate' && (
        <DateField
          label={t`Finish date`}
          error={problem === 'noWeekdays' ? undefined : error}
          value={choice.finishDate ?? ''}
          onChange={(day) => onChange({ ...choice, finishDate: day })}
        />
      )}
      {choice.pace !== 'weekEach' && (
        <Stack gap="xs">
          <Text variant="label" color="soft" aria-hidden>{t`Days you can tidy`}</Text>
          <ToggleChips
            label={t`Days you can tidy`}
            options={WEEK.map((day) => ({
              value: weekdayOf(day),
              label: formatDay(day, 'shortWeekday'),
            }))}
            values={choice.weekdays}
            onChange={(weekdays) => onChange({ ...choice, weekdays })}
          />
          {problem === 'noWeekdays' && (
            <Text role="alert" variant="small" color="danger">
              {error}
            </Text>
          )}
        </Stack>
      )}
    </Stack>
  );
});
