import { useLingui } from '@lingui/react/macro';
import { sendImage } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOffline, useRemoteClient } from '@/data/remote';
import { useRequest } from '@/data/request';
import { useUser } from '@/data/session';
import { communityFailure, MemberAvatar } from '@/features/community';
import { explainProblem, ImageSourceSheet, prepareImage } from '@/features/photos';
import type { ChosenImage } from '@/platform/images/chosen-image';
import { releaseImage } from '@/platform/images/image-picker';
import { newId } from '@/platform/runtime/ids';
import { Button, ConfirmDialog, Failure, Inline, showToast, Stack } from '@/ui';
import { useSaveProfile } from './use-save-profile';

/** A photo is saved as soon as it is chosen, apart from the form around it. */
export function AvatarField(): ReactElement {
  const { t } = useLingui();
  const user = useUser();
  const { api } = useRemoteClient();
  const saveProfile = useSaveProfile();
  const offline = useOffline();
  const request = useRequest(communityFailure);
  const [sheet, setSheet] = useState<'source' | 'remove'>();
  const [refusal, setRefusal] = useState<string>();
  const close = (): void => setSheet(undefined);

  function change(chosen: ChosenImage | undefined): void {
    setRefusal(undefined);
    request.run(async () => {
      if (!chosen) return saveProfile({ avatarPhotoId: null });
      const image = await prepareImage(chosen).finally(() => releaseImage(chosen));
      if (typeof image === 'string') return setRefusal(explainProblem(image));
      const id = newId();
      const { url } = await api('POST /api/uploads', { body: { id, purpose: 'avatar' } });
      await sendImage(url, image.full);
      await saveProfile({ avatarPhotoId: id });
      showToast(t`Profile photo saved`);
    });
  }

  return (
    <Stack>
      <Inline gap="lg">
        <MemberAvatar member={{ ...user, displayName: user.displayName ?? '' }} size="large" />
        <Inline gap="xs" style={styles.actions}>
          <Button
            variant="secondary"
            icon="camera"
            label={user.avatarPhotoId ? t`Change photo` : t`Add photo`}
            busy={request.busy}
            disabled={offline}
            onPress={() => setSheet('source')}
          />
          {user.avatarPhotoId && (
            <Button
              variant="quiet"
              label={t`Remove`}
              disabled={offline || request.busy}
              onPress={() => setSheet('remove')}
            />
          )}
        </Inline>
      </Inline>
      <Failure title={t`Your photo was not changed`} reason={request.failure ?? refusal} />
      {sheet === 'source' && (
        <ImageSourceSheet
          title={t`Profile photo`}
          most={1}
          onImages={([chosen]) => chosen && change(chosen)}
          onClose={close}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmDialog
          title={t`Remove your profile photo?`}
          body={t`Members will see your initial instead.`}
          confirmLabel={t`Remove photo`}
          destructive
          onConfirm={() => {
            close();
            change(undefined);
          }}
          onCancel={close}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1 } });
