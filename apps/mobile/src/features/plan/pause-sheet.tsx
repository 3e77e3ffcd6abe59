import { useLingui } from '@lingui/react/macro';
import { addDays, type Day } from '@tidy/domain';
import { pauseProblem, takePause } from '@tidy/domain/planner';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useEditForm } from '@/features/edit-forms';
import { calendarDay } from '@/formats/days';
import { dayError } from '@/formats/input-errors';
import { DateField, FormSheet, Text } from '@/ui';
import { pauseProblemText } from './plan-words';

const PROPOSED_DAYS = 7;

function pauseErrors(
  pause: { from: Day; until: Day },
  today: Day,
): { from?: string; until?: string } {
  const [from, until] = [dayError(pause.from), dayError(pause.until)];
  const problem = (from ?? until) ? null : pauseProblem(pause, today);
  if (!problem) return { from, until };
  return { [problem === 'beginsInPast' ? 'from' : 'until']: pauseProblemText(problem) };
}

interface PauseSheetProps {
  today: Day;
  onClose: () => void;
}

export function PauseSheet({ today, onClose }: PauseSheetProps): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const form = useEditForm({
    stored: { from: today, until: addDays(today, PROPOSED_DAYS - 1) },
    check: (pause) => pauseErrors(pause, today),
    toEdits: (pause) => takePause(journey, pause),
    confirmation({ until }) {
      const day = calendarDay(addDays(until, 1), today);
      return t`Your plan goes on from ${day}`;
    },
    onSent: onClose,
  });

  return (
    <FormSheet form={form} submitLabel={t`Pause my plan`} title={t`Take a pause`} onClose={onClose}>
      <Text color="soft">
        {t`What lies ahead moves to make room, and reminders stay quiet. Dates that you set yourself stay.`}
      </Text>
      <DateField label={t`First day`} {...form.field('from')} onSubmit={form.submit} />
      <DateField label={t`Last day`} {...form.field('until')} onSubmit={form.submit} />
    </FormSheet>
  );
}
