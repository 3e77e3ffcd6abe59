import { useLingui } from '@lingui/react/macro';
import { addDays, type Day } from '@tidy/domain';
import { pauseProblem, takePause } from '@tidy/domain/planner';
import { useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { useChange } from '@/features/journey';
import { Button, calendarDay, DateField, dayError, Sheet, Text } from '@/ui';
import { pauseProblemText } from './plan-words';

const PROPOSED_DAYS = 7;

interface PauseSheetProps {
  today: Day;
  onClose: () => void;
}

export function PauseSheet({ today, onClose }: PauseSheetProps): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const change = useChange();
  const [from, setFrom] = useState(today);
  const [until, setUntil] = useState(addDays(today, PROPOSED_DAYS - 1));
  const [tried, setTried] = useState(false);

  const unreadable = dayError(from) ?? dayError(until);
  const problem = unreadable ? null : pauseProblem({ from, until }, today);
  const text = problem ? pauseProblemText(problem) : undefined;
  const fromError = problem === 'beginsInPast' ? text : dayError(from);
  const untilError = problem === 'beginsInPast' ? undefined : (text ?? dayError(until));

  function save(): void {
    setTried(true);
    if (fromError || untilError) return;
    onClose();
    const day = calendarDay(addDays(until, 1), today);
    void change(takePause(journey, { from, until }), t`Your plan goes on from ${day}`);
  }

  return (
    <Sheet title={t`Take a pause`} onClose={onClose}>
      <Text color="soft">
        {t`What lies ahead moves to make room, and reminders stay quiet. Dates that you set yourself stay.`}
      </Text>
      <DateField
        label={t`First day`}
        error={tried ? fromError : undefined}
        value={from}
        onChange={setFrom}
        onSubmit={save}
      />
      <DateField
        label={t`Last day`}
        error={tried ? untilError : undefined}
        value={until}
        onChange={setUntil}
        onSubmit={save}
      />
      <Button label={t`Pause my plan`} onPress={save} />
    </Sheet>
  );
}
