import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useOffline } from '@/data/remote';
import { useRequest } from '@/data/request';
import { catchUpWithServer, useUser } from '@/data/session';
import { communityFailure } from '@/features/community';
import { Failure, RowGroup, showToast } from '@/ui';
import { SwitchRow } from '@/ui/forms/switch-row';
import { useSaveProfile } from './use-save-profile';

/** No part of the form around it: it is sent when pressed, and moves when the server has it. */
export function GoalsPrivacy({ unsavedWords }: { unsavedWords: boolean }): ReactElement {
  const { t } = useLingui();
  const { id, goalsPrivate } = useUser();
  const offline = useOffline();
  const saveProfile = useSaveProfile();
  const request = useRequest(communityFailure, `${id} goals-privacy`);
  // Members would get to see the saved words, which are not the ones on the screen.
  const waitsForSave = goalsPrivate && unsavedWords;

  async function change(on: boolean): Promise<void> {
    try {
      await saveProfile({ goalsPrivate: on });
      showToast(on ? t`Your goals are private now` : t`Members can see your goals now`);
    } catch (error) {
      // Perhaps only the reply was lost. The toast reaches a user who has left the screen.
      catchUpWithServer();
      showToast(t`The server did not confirm your privacy change`);
      throw error;
    }
  }

  function detail(): string {
    if (request.busy) return t`Saving…`;
    if (offline) return t`Changing this needs a connection.`;
    if (waitsForSave) return t`Save your changes before you let members see them.`;
    return t`Your ideal life and your list of goals`;
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="lock"
          label={t`Keep my goals private`}
          detail={detail()}
          on={goalsPrivate}
          disabled={offline || waitsForSave}
          repeats={false}
          onChange={(on) => request.run(() => change(on))}
        />
      </RowGroup>
      <Failure reason={request.failure} />
    </>
  );
}
