import { useLingui } from '@lingui/react/macro';
import { plannedFinish, type Day, type Journey } from '@tidy/domain';
import { adoptPlan, firstDayOf, isAdopted, planFrom, type PlanChoice } from '@tidy/domain/planner';
import { useMemo, useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { useToday } from '@/data/today';
import { SyncPill, useChange } from '@/features/journey';
import { Button, calendarDay, goBack, Header, Row, RowGroup, Screen, Stack, TopBar } from '@/ui';
import { ForecastNote } from './forecast-note';
import { PaceFields } from './pace-fields';
import { PauseNotice } from './pause-notice';
import { PauseSheet } from './pause-sheet';
import { PlanPreview } from './plan-preview';

export function PlanScreen(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const today = useToday();
  const change = useChange();
  const [picked, setPicked] = useState<PlanChoice>();
  const { pace, finishDate, weekdays } = picked ?? journey;
  const { plan, problem } = useMemo(
    () => planFrom(journey, { pace, finishDate, weekdays }, today),
    [journey, pace, finishDate, weekdays, today],
  );
  const adopted = plan !== undefined && isAdopted(journey, plan);
  const finish = plannedFinish(journey);
  const day = finish && calendarDay(finish, today);

  function replan(): void {
    if (plan) void change(adoptPlan(journey, plan), t`Your plan has new dates`);
  }

  return (
    <Screen
      title={t`Your plan`}
      topBar={
        <TopBar onBack={() => goBack('/')}>
          <SyncPill />
        </TopBar>
      }
      footer={
        finish && !adopted ? (
          <Button label={t`Use these dates`} disabled={!plan} onPress={replan} />
        ) : undefined
      }
    >
      <Header
        title={t`Your plan`}
        below={
          day
            ? t`As it stands, it ends on ${day}.`
            : t`Everything is done, so there is nothing to plan.`
        }
      />
      {finish && (
        <Stack gap="xl">
          <PauseNotice journey={journey} today={today} />
          <ForecastNote journey={journey} today={today} />
          <PaceFields
            choice={{ pace, finishDate, weekdays }}
            problem={problem}
            from={firstDayOf(journey, today)}
            onChange={setPicked}
          />
          {plan && <PlanPreview journey={journey} plan={plan} adopted={adopted} today={today} />}
          <PauseOffer journey={journey} today={today} />
        </Stack>
      )}
    </Screen>
  );
}

function PauseOffer({ journey, today }: { journey: Journey; today: Day }) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  if (journey.pause && journey.pause.until >= today) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon="bell-off"
          label={t`Take a pause`}
          detail={t`For a holiday, an illness or a busy spell`}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && <PauseSheet journey={journey} today={today} onClose={() => setOpen(false)} />}
    </>
  );
}
