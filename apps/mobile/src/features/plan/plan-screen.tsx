import { useLingui } from '@lingui/react/macro';
import { plannedFinish, type Day, type Edit } from '@tidy/domain';
import {
  adoptPlan,
  comingPause,
  firstDayOf,
  giveUpOwnDates,
  isAdopted,
  ownDates,
  planFrom,
  type PlanChoice,
} from '@tidy/domain/planner';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useToday } from '@/data/today';
import { useEditForm } from '@/features/edit-forms';
import { SyncPill } from '@/features/journeys';
import { calendarDay } from '@/formats/days';
import { goBack } from '@/go-back';
import { FormFields, Header, Row, RowGroup, Screen, Stack, TopBar } from '@/ui';
import { ForecastNote } from './forecast-note';
import { PaceFields } from './pace-fields';
import { PauseNotice } from './pause-notice';
import { PauseSheet } from './pause-sheet';
import { PlanPreview } from './plan-preview';
import { ReplanButton } from './replan-button';
import { StretchNote } from './stretch-note';

interface Answers extends PlanChoice {
  /** Whether dates that the user set and missed get new days too. */
  movesOwnDates: boolean;
}

export function PlanScreen(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const today = useToday();
  const { passed, ahead } = useMemo(() => ownDates(journey, today), [journey, today]);
  const hasPassed = passed.categories.length + passed.items.length > 0;
  // It keeps no draft: trying a pace out is how the screen is read, and is no unsent work.
  const form = useEditForm<Answers>({
    stored: {
      pace: journey.pace,
      finishDate: journey.finishDate,
      weekdays: journey.weekdays,
      movesOwnDates: false,
    },
    toEdits: ({ movesOwnDates }): Edit[] =>
      plan ? [...adoptPlan(journey, plan), ...(movesOwnDates ? giveUpOwnDates(passed) : [])] : [],
    confirmation: ({ movesOwnDates }) =>
      movesOwnDates || !hasPassed
        ? t`Your plan has new dates`
        : t`All but your own dates have moved`,
  });
  const { pace, finishDate, weekdays } = form.values;
  const choice = useMemo(() => ({ pace, finishDate, weekdays }), [pace, finishDate, weekdays]);
  const { plan, problem } = useMemo(
    () => planFrom(journey, choice, today),
    [journey, choice, today],
  );
  const adopted = useMemo(() => plan !== undefined && isAdopted(journey, plan), [journey, plan]);
  const finish = plannedFinish(journey);

  return (
    <Screen
      title={t`Your plan`}
      topBar={<PlanBar />}
      footer={
        finish && (!adopted || hasPassed) ? (
          <ReplanButton
            disabled={!plan}
            busy={form.busy}
            adopted={adopted}
            passed={passed}
            today={today}
            onReplan={(movesOwnDates) => {
              form.change({ movesOwnDates });
              form.submit();
            }}
          />
        ) : undefined
      }
    >
      <PlanHeader finish={finish} today={today} />
      {finish && (
        <Stack gap="xl">
          <PauseNotice journey={journey} today={today} />
          <ForecastNote journey={journey} today={today} />
          <FormFields form={form}>
            <PaceFields
              choice={choice}
              problem={problem}
              from={firstDayOf(journey, today)}
              onChange={form.change}
            />
          </FormFields>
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
      <SyncPill />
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
