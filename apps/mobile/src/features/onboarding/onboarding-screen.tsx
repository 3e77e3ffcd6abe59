import { useLingui } from '@lingui/react/macro';
import { cleanText, textRules } from '@tidy/domain';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft } from '@/data/drafts';
import { failureMessage } from '@/data/failure-message';
import { pushOffer } from '@/data/push-offer';
import { useRequest } from '@/data/request';
import { earlierJourney } from '@/data/restore/earlier-journey';
import { beginJourney, useUser } from '@/data/session';
import { useToday } from '@/data/today';
import { DeleteAccountSheet } from '@/features/account';
import { SignOutButton } from '@/features/sign-in';
import { pushPermission } from '@/platform/push';
import {
  Button,
  characterCount,
  DateField,
  dayError,
  Header,
  Inline,
  Notice,
  RowGroup,
  Screen,
  Stack,
  SwitchRow,
  Text,
  textError,
  TextField,
} from '@/ui';
import { DueDatePreview } from './due-date-preview';

export function OnboardingScreen(): ReactElement {
  const { t } = useLingui();
  const { id, email } = useUser();
  const today = useToday();
  const request = useRequest();
  const nameField = useRef<TextInputInstance>(null);
  const goalField = useRef<TextInputInstance>(null);
  const [earlier] = useState(() => earlierJourney(id).read());
  const [name, setName] = useDraft('onboarding.name', earlier?.user.displayName ?? '');
  const [goal, setGoal] = useDraft('onboarding.goal', earlier?.user.idealLifeGoal ?? '');
  // A goal that outlives a restart must not come back without its privacy.
  const [audience, setAudience] = useDraft(
    'onboarding.audience',
    earlier?.user.goalsPrivate ? 'private' : 'members',
  );
  const [startDate, setStartDate] = useDraft(
    'onboarding.start',
    earlier?.journey.startDate ?? today,
  );
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const goalsPrivate = audience === 'private';
  const nameError = textError(textRules.displayName, name);
  const goalError = textError(textRules.idealLifeGoal, goal);
  const dateError = dayError(startDate);

  function begin(): void {
    setTried(true);
    if (nameError) nameField.current?.focus();
    else if (goalError) goalField.current?.focus();
    else if (!dateError) {
      const displayName = cleanText(textRules.displayName, name);
      const idealLifeGoal = goal.trim();
      request.run(async () => {
        const permission = await pushPermission();
        if (permission === 'undecided' || permission === 'needs-install') pushOffer(id).write(true);
        await beginJourney({
          displayName,
          startDate,
          goalsPrivate,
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
          {request.error !== undefined && (
            <Notice tone="danger" title={failureMessage(request.error)} />
          )}
          {/* On a small phone the date field lies out of view, below the other questions. */}
          {tried && dateError && <Notice tone="danger" title={t`Check the start date first.`} />}
          <Button label={t`Start my journey`} busy={request.busy} onPress={begin} />
        </>
      }
    >
      <Stack gap="xl">
        <Header
          title={t`Plan your journey`}
          below={t`Three questions, and your checklists are ready.`}
        />
        {earlier && (
          <Notice
            icon="rotate-ccw"
            title={t`Your work is still on this device`}
            body={t`The server no longer has your journey. Start it again, and your ticks, notes and photos go back in.`}
          />
        )}
        <TextField
          ref={nameField}
          label={t`Your name`}
          hint={t`What other members will call you.`}
          error={tried ? nameError : undefined}
          count={characterCount(textRules.displayName, name)}
          value={name}
          onChangeText={setName}
          onSubmitEditing={() => goalField.current?.focus()}
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
        />
        <Stack>
          <TextField
            ref={goalField}
            label={t`Your ideal life (optional)`}
            placeholder={t`Slow breakfasts at a clear table, and friends who can drop by`}
            hint={
              goalsPrivate
                ? t`Only you can see this.`
                : t`Visible to other members on your profile.`
            }
            error={goalError}
            count={characterCount(textRules.idealLifeGoal, goal)}
            value={goal}
            onChangeText={setGoal}
            multiline
          />
          <RowGroup>
            <SwitchRow
              icon="lock"
              label={t`Keep my goal private`}
              on={goalsPrivate}
              onChange={(on) => setAudience(on ? 'private' : 'members')}
            />
          </RowGroup>
        </Stack>
        <DateField
          label={t`Start date`}
          hint={t`Already begun? Pick a day in the past.`}
          error={dateError}
          value={startDate}
          onChange={setStartDate}
        />
        {!dateError && <DueDatePreview startDate={startDate} today={today} />}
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
