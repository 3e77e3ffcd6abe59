import { useLingui } from '@lingui/react/macro';
import { cleanText, EVERY_WEEKDAY, textRules } from '@tidy/domain';
import { settledChoice, type PlanChoice } from '@tidy/domain/planner';
import { readableEmail } from '@tidy/domain/email';
import { useState, type ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { offerPushesNext } from '@/data/offer-pushes-next';
import { storedOnboardingAnswers } from '@/data/restore/onboarding-answers';
import { beginJourney, useUser } from '@/data/session';
import { useToday } from '@/data/today';
import { DeleteAccountSheet, GoalField, NameField } from '@/features/accounts';
import { PaceFields } from '@/features/plan';
import { SignOutButton } from '@/features/sign-in';
import { dayError } from '@/formats/input-errors';
import {
  Button,
  DateField,
  Failure,
  FormFields,
  Header,
  Inline,
  Notice,
  RowGroup,
  Screen,
  Stack,
  Text,
} from '@/ui';
import { SwitchRow } from '@/ui/forms/switch-row';
import { DueDatePreview } from './due-date-preview';
import { startingDates } from './starting-dates';

const WEEK_EACH: PlanChoice = { pace: 'weekEach', finishDate: null, weekdays: EVERY_WEEKDAY };

export function OnboardingScreen(): ReactElement {
  const { t } = useLingui();
  const { id, email: address } = useUser();
  const email = readableEmail(address);
  const today = useToday();
  const [earlier] = useState(() => storedOnboardingAnswers(id).read());
  const [deleting, setDeleting] = useState(false);
  // No plan is asked for if the lost journey had one, since recovery brings it back.
  const plansFrom = (startDate: string): boolean => !dayError(startDate) && !earlier?.hasPlan;
  const datesOf = ({ startDate, choice }: { startDate: string; choice: PlanChoice }) =>
    plansFrom(startDate) ? startingDates(startDate, choice, today) : undefined;
  const form = useForm({
    draft: 'onboarding',
    stored: {
      displayName: earlier?.user.displayName ?? '',
      idealLifeGoal: earlier?.user.idealLifeGoal ?? '',
      goalsPrivate: earlier?.user.goalsPrivate ?? false,
      startDate: earlier?.startDate ?? today,
      choice: WEEK_EACH,
    },
    rules: { displayName: textRules.displayName, idealLifeGoal: textRules.idealLifeGoal },
    check: (values) => ({
      startDate: dayError(values.startDate),
      choice: datesOf(values)?.problem && t`Check your pace first.`,
    }),
    async send({ values: { startDate, goalsPrivate, choice, ...typed } }) {
      const idealLifeGoal = typed.idealLifeGoal.trim();
      await offerPushesNext(id);
      await beginJourney({
        displayName: cleanText(textRules.displayName, typed.displayName),
        startDate,
        goalsPrivate,
        ...(plansFrom(startDate) && choice.pace !== 'weekEach' && settledChoice(choice)),
        ...(idealLifeGoal && { idealLifeGoal }),
      });
    },
  });
  const { startDate, choice, goalsPrivate } = form.values;
  const plans = plansFrom(startDate);
  const { problem, categories } = datesOf(form.values) ?? {};

  return (
    <Screen
      title={t`Plan your journey`}
      footer={
        <>
          <Failure reason={form.failure} />
          {/* On a small phone the date field may lie out of view. */}
          <Failure reason={form.field('startDate').error && t`Check the start date first.`} />
          <Failure reason={form.field('choice').error} />
          <Button label={t`Start my journey`} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Stack gap="xl">
        <Header
          title={t`Plan your journey`}
          below={t`A few questions, and your checklists are ready.`}
        />
        {earlier && (
          <Notice
            icon="rotate-ccw"
            title={t`Your work is still on this device`}
            body={t`The server no longer has your journey. Start it again, and your ticks, notes and photos go back in.`}
          />
        )}
        <FormFields form={form}>
          <NameField
            {...form.text('displayName')}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
          />
          <DateField
            label={t`Start date`}
            hint={t`Already begun? Pick a day in the past.`}
            {...form.field('startDate')}
            error={dayError(startDate)}
          />
          {plans && (
            <PaceFields
              choice={choice}
              problem={problem}
              from={startDate > today ? startDate : today}
              onChange={(change) => form.change({ choice: { ...choice, ...change } })}
            />
          )}
          {categories && (
            <DueDatePreview categories={categories} pace={choice.pace} startDate={startDate} />
          )}
          <GoalField
            label={t`Your ideal life (optional)`}
            placeholder={t`Slow breakfasts at a clear table, and friends who can drop by`}
            goalsPrivate={goalsPrivate}
            {...form.text('idealLifeGoal')}
          >
            <RowGroup>
              <SwitchRow
                icon="lock"
                label={t`Keep my goal private`}
                on={goalsPrivate}
                repeats={false}
                onChange={(on) => form.change({ goalsPrivate: on })}
              />
            </RowGroup>
          </GoalField>
        </FormFields>
        <Stack gap="xs" centered>
          <Text variant="small" color="soft" centered>{t`Signed in as ${email}`}</Text>
          <Inline centered>
            <SignOutButton variant="quiet" />
            <Button label={t`Delete account`} variant="quiet" onPress={() => setDeleting(true)} />
          </Inline>
        </Stack>
      </Stack>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
