import { useLingui } from '@lingui/react/macro';
import { plannedFinish, type Day } from '@tidy/domain';
import {
  comingPause,
  firstDayOf,
  isAdopted,
  ownDates,
  planFrom,
  type PlanChoice,
} from '@tidy/domain/planner';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { useToday } from '@/data/today';
import { SyncPill } from '@/features/journey';
import { calendarDay, goBack, Header, Row, RowGroup, Screen, Stack, TopBar } from '@/ui';
import { ForecastNote } from './forecast-note';
import { PaceFields } from './pace-fields';
import { PauseNotice } from './pause-notice';
import { PauseSheet } from './pause-sheet';
import { PlanPreview } from './plan-preview';
import { ReplanButton } from './replan-button';
import { StretchNote } from './stretch-note';

export function PlanScreen(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const today = useToday();
  const [picked, setPicked] = useState<Partial<PlanChoice>>();
  const pick = useCallback(
    (answers: Partial<PlanChoice>) => setPicked((was) => ({ ...was, ...answers })),
    [],
  );
  const { pace, finishDate, weekdays } = { ...journey, ...picked };
  const choice = useMemo(() => ({ pace, finishDate, weekdays }), [pace, finishDate, weekdays]);
  const { plan, problem } = useMemo(
    () => planFrom(journey, choice, today),
    [journey, choice, today],
  );
  const adopted = useMemo(() => plan !== undefined && isAdopted(journey, plan), [journey, plan]);
  const finish = plannedFinish(journey);
  const { passed, ahead } = useMemo(() => ownDates(journey, today), [journey, today]);
  const hasPassed = passed.categories.length + passed.items.length > 0;

  return (
    <Screen
      title={t`Your plan`}
      topBar={<PlanBar />}
      footer={
        finish && (!adopted || hasPassed) ? (
          <ReplanButton
            journey={journey}
            plan={plan}
            adopted={adopted}
            passed={passed}
            today={today}
          />
        ) : undefined
      }
    >
      <PlanHeader finish={finish} today={today} />
      {finish && (
        <Stack gap="xl">
          <PauseNotice journey={journey} today={today} />
          <ForecastNote journey={journey} today={today} />
          <PaceFields
            choice={choice}
            problem={problem}
            from={firstDayOf(journey, today)}
            onChange={pick}
          />
          {plan && !adopted && <StretchNote journey={journey} plan={plan} today={today} />}
          {plan && (
            <PlanPreview
              journey={journey}
              plan={plan}
              adopted={adopted}
              keptCount={ahead.items.length}
              today={today}
            />
          )}

          {!comingPause(journey, today) && <PauseOffer today={today} />}
        </Stack>
      )}
    </Screen>
  );
}

const PlanBar = memo(function PlanBar() {
  return (
    <TopBar onBack={() => goBack('/')}>
      <SyncPill explained />
    </TopBar>
  );
});

const PlanHeader = memo(function PlanHeader({ finish, today }: { finish: Day | null; today: Day }) {
  const { t } = useLingui();
  const day = finish && calendarDay(finish, today);
  const ending =
    finish && finish < today
      ? t`It was to end on ${day}. It can move to meet you.`
      : t`As it stands, it ends on ${day}.`;
  return (
    <Header
      title={t`Your plan`}
      below={finish ? ending : t`Everything is done, so there is nothing to plan.`}
    />
  );
});

const PauseOffer = memo(function PauseOffer({ today }: { today: Day }) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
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
      {open && <PauseSheet today={today} onClose={() => setOpen(false)} />}
    </>
  );
});
