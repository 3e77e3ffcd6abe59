import { useLingui } from '@lingui/react/macro';
import { cleanText, textRules } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useForm } from '@/data/forms/use-form';
import { useOffline } from '@/data/remote';
import { useFreshUser } from '@/data/use-fresh-user';
import { GoalField, NameField } from '@/features/accounts';
import { OfflineNotice } from '@/features/community';
import { openTab } from '@/features/journeys';
import { goBack } from '@/go-back';
import {
  Button,
  Failure,
  FormFields,
  Header,
  Screen,
  showToast,
  Stack,
  TextField,
  TopBar,
} from '@/ui';
import { AvatarField } from './avatar-field';
import { GoalsPrivacy } from './goals-privacy';
import { profileFailure, requireSameAudience } from './same-audience';
import { useSaveProfile } from './use-save-profile';

const leave = (): void => goBack('/profile');

export function EditProfileScreen(): ReactElement {
  const { t } = useLingui();
  const user = useFreshUser();
  const offline = useOffline();
  const saveProfile = useSaveProfile();
  const form = useForm({
    draft: 'profile',
    stored: {
      displayName: user.displayName ?? '',
      bio: user.bio ?? '',
      idealLifeGoal: user.idealLifeGoal ?? '',
    },
    rules: textRules,
    async send({ changes: { displayName, bio, idealLifeGoal } }) {
      if (idealLifeGoal) await requireSameAudience();
      await saveProfile({
        ...(displayName !== undefined && {
          displayName: cleanText(textRules.displayName, displayName),
        }),
        ...(bio !== undefined && { bio: bio.trim() || null }),
        ...(idealLifeGoal !== undefined && { idealLifeGoal: idealLifeGoal.trim() || null }),
      });
      showToast(t`Profile saved`);
    },
    onSent: () => openTab('/profile'),
    explain: profileFailure,
  });

  return (
    <Screen
      title={t`Edit profile`}
      topBar={<TopBar onBack={leave} />}
      footer={
        <>
          {offline ? (
            <OfflineNotice body={t`What you type is kept. Save it when you are back online.`} />
          ) : (
            <Failure reason={form.failure} />
          )}
          <Button label={t`Save`} busy={form.busy} disabled={offline} onPress={form.submit} />
        </>
      }
    >
      <Stack gap="xl">
        <Header title={t`Edit profile`} />
        <AvatarField />
        <FormFields form={form}>
          <NameField {...form.text('displayName')} onSubmitEditing={() => form.focus('bio')} />
          <TextField
            label={t`Bio`}
            hint={t`Visible to other members on your profile.`}
            multiline
            {...form.text('bio')}
          />
          <GoalField
            label={t`Your ideal life`}
            goalsPrivate={user.goalsPrivate}
            {...form.text('idealLifeGoal')}
          >
            <GoalsPrivacy unsavedWords={'idealLifeGoal' in form.changes} />
          </GoalField>
        </FormFields>
      </Stack>
    </Screen>
  );
}
