import { useLingui } from '@lingui/react/macro';
import { cleanText, EVERY_WEEKDAY, textRules } from '@tidy/domain';
import { settledChoice, type PlanChoice } from '@tidy/domain/planner';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft, useJsonDraft } from '@/data/drafts';
import { offerPushesNext } from '@/data/offer-pushes-next';
import { useRequest } from '@/data/request';
import { earlierOutset } from '@/data/restore/earlier-journey';
import { beginJourney, useUser } from '@/data/session';
import { useToday } from '@/data/today';
import { DeleteAccountSheet, GoalField, NameField } from '@/features/account';
import { PaceFields } from '@/features/plan';
import { SignOutButton } from '@/features/sign-in';
import {
  Button,
  DateField,
  dayError,
  Failure,
  Header,
  Inline,
  Notice,
  Screen,
  Stack,
  Text,
  textError,
} from '@/ui';
import { DueDatePreview } from './due-date-preview';
import { startingDates } from './starting-dates';

const WEEK_EACH: PlanChoice = { pace: 'weekEach', finishDate: null, weekdays: EVERY_WEEKDAY };

export function OnboardingScreen(): ReactElement {
  const { t } = useLingui();
  const { id, email } = useUser();
  const today = useToday();
  const request = useRequest();
  const nameField = useRef<TextInputInstance>(null);
  const goalField = useRef<TextInputInstance>(null);
  const [earlier] = useState(() => earlierOutset(id));
  const [name, setName] = useDraft('onboarding.name', earlier?.user.displayName ?? '');
  const [goal, setGoal] = useDraft('onboarding.goal', earlier?.user.idealLifeGoal ?? '');
  // A goal that outlives a restart must not come back without its privacy.
  const [audience, setAudience] = useDraft(
    'onboarding.audience',
    earlier?.user.goalsPrivate ? 'private' : 'members',
  );
  const [startDate, setStartDate] = useDraft('onboarding.start', earlier?.startDate ?? today);
  const [choice, setChoice] = useJsonDraft('onboarding.plan', WEEK_EACH);
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const goalsPrivate = audience === 'private';
  const nameError = textError(textRules.displayName, name);
  const goalError = textError(textRules.idealLifeGoal, goal);
  const dateError = dayError(startDate);
  // A plan that is still on this device goes back in with the rest of the work.
  const plans = !dateError && !earlier?.hasPlan;
  const { problem, categories } = plans ? startingDates(startDate, choice, today) : {};

  function begin(): void {
    setTried(true);
    if (nameError) nameField.current?.focus();
    else if (goalError) goalField.current?.focus();
    else if (!dateError && !problem) {
      const displayName = cleanText(textRules.displayName, name);
      const idealLifeGoal = goal.trim();
      request.run(async () => {
        await offerPushesNext(id);
        await beginJourney({
          displayName,
          startDate,
          goalsPrivate,
          ...(plans && choice.pace !== 'weekEach' && settledChoice(choice)),
          ...(idealLifeGoal && { idealLifeGoal }),
        });
      });
    }
  }

  return (
    <Screen
      title={t`Plan your journey`}
      footer={
        <>
          <Failure reason={request.failure} />
          {/* On a small phone the date field may lie out of view. */}
          {tried && dateError && <Notice tone="danger" title={t`Check the start date first.`} />}
          {tried && problem && <Notice tone="danger" title={t`Check your pace first.`} />}
          <Button label={t`Start my journey`} busy={request.busy} onPress={begin} />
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
        <NameField
          ref={nameField}
          error={tried ? nameError : undefined}
          value={name}
          onChangeText={setName}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <DateField
          label={t`Start date`}
          hint={t`Already begun? Pick a day in the past.`}
          error={dateError}
          value={startDate}
          onChange={setStartDate}
        />
        {plans && (
          <PaceFields
            choice={choice}
            problem={problem}
            from={startDate > today ? startDate : today}
            onChange={(change) => setChoice({ ...choice, ...change })}
          />
        )}
        {categories && (
          <DueDatePreview categories={categories} pace={choice.pace} startDate={startDate} />
        )}
        <GoalField
          ref={goalField}
          label={t`Your ideal life (optional)`}
          placeholder={t`Slow breakfasts at a clear table, and friends who can drop by`}
          error={goalError}
          value={goal}
          onChangeText={setGoal}
          privacy={{
            label: t`Keep my goal private`,
            on: goalsPrivate,
            onChange: (on) => setAudience(on ? 'private' : 'members'),
          }}
        />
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
