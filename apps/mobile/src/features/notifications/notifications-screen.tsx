import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useOffline, usePaged, useRemote } from '@/data/remote';
import { useRequest } from '@/data/request';
import { communityFailure, PagedList, RefreshButton } from '@/features/community';
import { goBack } from '@/go-back';
import { Button, EmptyState, Failure, Header, Inline, RowGroup, Screen, TopBar } from '@/ui';
import { NotificationRow } from './notification-row';
import { useNotificationActions } from './use-notification-actions';

export function NotificationsScreen(): ReactElement {
  const { t } = useLingui();
  const list = usePaged('GET /api/notifications', { query: {} });
  const unread = useRemote('GET /api/notifications/unread');
  const { readAll } = useNotificationActions();
  const offline = useOffline();
  const request = useRequest(communityFailure);
  const refresh = (): Promise<unknown> => Promise.all([list.refresh(), unread.refetch()]);
  const hasUnread = Boolean(unread.data?.count) || list.items?.some(({ read }) => !read);

  const actions = (
    <Inline gap="xs">
      {hasUnread && (
        <Button
          variant="quiet"
          label={t`Mark all read`}
          busy={request.busy}
          disabled={offline}
          onPress={() => request.run(readAll)}
        />
      )}
      <RefreshButton onRefresh={refresh} />
    </Inline>
  );

  return (
    <Screen
      title={t`Notifications`}
      scrolls={false}
      topBar={<TopBar onBack={() => goBack('/')} trailing={actions} />}
    >
      <PagedList
        list={list}
        onRefresh={refresh}
        renderItem={(notification) => (
          <RowGroup>
            <NotificationRow notification={notification} />
          </RowGroup>
        )}
        header={
          <>
            <Header title={t`Notifications`} />
            {!offline && <Failure reason={request.failure} />}
          </>
        }
        empty={
          <EmptyState
            icon="bell"
            title={t`Nothing yet`}
            body={t`Encouragement, comments, new followers and news will gather here.`}
          />
        }
      />
    </Screen>
  );
}
