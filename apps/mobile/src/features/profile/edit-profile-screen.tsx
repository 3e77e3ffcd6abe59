import { useLingui } from '@lingui/react/macro';
import { cleanText, textRules } from '@tidy/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft } from '@/data/drafts';
import { useOffline } from '@/data/remote';
import { useRequest } from '@/data/request';
import { currentSession, useUser } from '@/data/session';
import { GoalField, NameField } from '@/features/account';
import { communityFailure, OfflineNotice } from '@/features/community';
import { openTab } from '@/features/journey';
import {
  Button,
  characterCount,
  Failure,
  goBack,
  Header,
  Screen,
  showToast,
  Stack,
  textError,
  TextField,
  TopBar,
} from '@/ui';
import { AvatarField } from './avatar-field';
import { useSaveProfile } from './use-save-profile';

const leave = (): void => goBack('/profile');

export function EditProfileScreen(): ReactElement {
  const { t } = useLingui();
  const user = useUser();
  const offline = useOffline();
  const request = useRequest(communityFailure);
  const saveProfile = useSaveProfile();
  const nameField = useRef<TextInputInstance>(null);
  const bioField = useRef<TextInputInstance>(null);
  const goalField = useRef<TextInputInstance>(null);
  const [name, setName, discardName] = useDraft('profile.name', user.displayName ?? '');
  const [bio, setBio, discardBio] = useDraft('profile.bio', user.bio ?? '');
  const [goal, setGoal, discardGoal] = useDraft('profile.goal', user.idealLifeGoal ?? '');
  const [audience, setAudience, discardAudience] = useDraft(
    'profile.audience',
    user.goalsPrivate ? 'private' : 'members',
  );
  const saved = useRef(false);
  const [tried, setTried] = useState(false);

  const goalsPrivate = audience === 'private';
  const nameError = textError(textRules.displayName, name);
  const bioError = textError(textRules.bio, bio);
  const goalError = textError(textRules.idealLifeGoal, goal);
  const unsaved =
    name !== user.displayName ||
    bio !== (user.bio ?? '') ||
    goal !== (user.idealLifeGoal ?? '') ||
    goalsPrivate !== user.goalsPrivate;
  const discard = (): void =>
    [discardName, discardBio, discardGoal, discardAudience].forEach((each) => each());

  function save(): void {
    setTried(true);
    const faulty = (nameError && nameField) || (bioError && bioField) || (goalError && goalField);
    if (faulty) return faulty.current?.focus();
    request.run(async () => {
      const displayName = cleanText(textRules.displayName, name);
      await saveProfile({
        displayName,
        bio: bio.trim() || null,
        idealLifeGoal: goal.trim() || null,
        goalsPrivate,
      });
      saved.current = true;
      discard();
      showToast(t`Profile saved`);
      openTab('/profile');
    });
  }

  // A privacy switch that looks set but was never saved would mislead, so every way out says so.
  const onLeft = useEffectEvent(() => {
    if (!unsaved || saved.current || currentSession()?.user.id !== user.id) return;
    showToast(t`Not saved yet. Your changes are kept as a draft.`, {
      label: t`Discard`,
      onPress: discard,
    });
  });
  useEffect(() => () => onLeft(), []);

  return (
    <Screen
      title={t`Edit profile`}
      topBar={<TopBar onBack={leave} />}
      footer={
        <>
          {offline ? (
            <OfflineNotice body={t`What you type is kept. Save it when you are back online.`} />
          ) : (
            <Failure reason={request.failure} />
          )}
          <Button label={t`Save`} busy={request.busy} disabled={offline} onPress={save} />
        </>
      }
    >
      <Stack gap="xl">
        <Header title={t`Edit profile`} />
        <AvatarField />
        <NameField
          ref={nameField}
          error={tried ? nameError : undefined}
          value={name}
          onChangeText={setName}
          onSubmitEditing={() => bioField.current?.focus()}
        />
        <TextField
          ref={bioField}
          label={t`Bio`}
          hint={t`Visible to other members on your profile.`}
          error={bioError}
          count={characterCount(textRules.bio, bio)}
          value={bio}
          onChangeText={setBio}
          multiline
        />
        <GoalField
          ref={goalField}
          label={t`Your ideal life`}
          error={goalError}
          value={goal}
          onChangeText={setGoal}
          privacy={{
            label: t`Keep my goals private`,
            detail: t`Your ideal life and your list of goals`,
            on: goalsPrivate,
            onChange: (on) => setAudience(on ? 'private' : 'members'),
          }}
        />
      </Stack>
    </Screen>
  );
}
