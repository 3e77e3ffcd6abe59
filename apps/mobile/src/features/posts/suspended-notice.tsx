import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useRemoteClient } from '@/data/remote';
import { currentSession, refreshUser, useUser } from '@/data/session';
import { Notice } from '@/ui';

/** Renders nothing unless the member is suspended. */
export function SuspendedNotice(): ReactElement | null {
  return useUser().suspended ? <Suspension /> : null;
}

function askIfReinstated(): void {
  const session = currentSession();
  // Without an answer the notice stays, and the screen says why the server is out of reach.
  if (session) refreshUser(session).catch(() => {});
}

function Suspension() {
  const { t } = useLingui();
  const { queries } = useRemoteClient();
  // It is as current as its screen: asked again on coming into view, and with each refresh.
  useFocusEffect(
    useCallback(() => {
      askIfReinstated();
      return queries.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'fetch') askIfReinstated();
      });
    }, [queries]),
  );
  return (
    <Notice
      tone="late"
      title={t`Your part in the community is paused`}
      body={t`An editor has suspended it. Others can’t see your posts, and you can’t post, comment, encourage or follow. Your checklists and photos work as always.`}
    />
  );
}
