import { useLingui } from '@lingui/react/macro';
import { isPaused, type Day, type Journey } from '@tidy/domain';
import { comingPause, endPause } from '@tidy/domain/planner';
import type { ReactElement } from 'react';
import { useMay } from '@/data/journeys';
import { useChange } from '@/features/journeys';
import { calendarDay } from '@/formats/days';
import { Button, Notice } from '@/ui';

/** Shows a pause that is running or lies ahead. */
export function PauseNotice({
  journey,
  today,
}: {
  journey: Journey;
  today: Day;
}): ReactElement | null {
  const { t } = useLingui();
  const change = useChange();
  const may = useMay();
  const pause = comingPause(journey, today);
  if (!pause) return null;
  const first = calendarDay(pause.from, today);
  const last = calendarDay(pause.until, today);
  const running = isPaused(journey, today);
  return (
    <Notice
      icon="bell-off"
      title={running ? t`Paused until ${last}` : t`A pause from ${first} to ${last}`}
      body={
        may.plan
          ? t`What lies ahead has moved to make room, and no reminders come meanwhile.`
          : undefined
      }
    >
      {may.plan && (
        <Button
          variant="secondary"
          label={running ? t`End the pause` : t`Call it off`}
          onPress={() =>
            void change(endPause(journey, today), running ? t`Welcome back` : t`Pause called off`)
          }
        />
      )}
    </Notice>
  );
}
