import { useLingui } from '@lingui/react/macro';
import { addDays, PACES, type Day, type Pace } from '@tidy/domain';
import type { PlanChoice, PlanProblem } from '@tidy/domain/planner';
import type { ReactElement } from 'react';
import { DateField, Stack, Text } from '@/ui';
import { Chips } from '@/ui/forms/choices';
import { planProblemText } from './plan-words';
import { WeekdaysField } from './weekdays-field';

const DAYS_TO_PROPOSED_FINISH = 120;

interface PaceFieldsProps {
  choice: PlanChoice;
  problem: PlanProblem | undefined;
  /** The day from which a finish date is proposed. */
  from: Day;
  /** Gets the answers that have changed, and maybe others. */
  onChange: (change: Partial<PlanChoice>) => void;
}

export function PaceFields(props: PaceFieldsProps): ReactElement {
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
        <WeekdaysField
          weekdays={choice.weekdays}
          error={problem === 'noWeekdays' ? error : undefined}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
