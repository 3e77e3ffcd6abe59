import type { NotificationSubject } from '@tidy/api';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useRemoteClient } from '@/data/remote';
import { notificationRoute } from '@/features/notifications';
import { useRefreshBell } from './use-refresh-bell';

const PUSHED: NotificationSubject[] = [
  'encourage',
  'comment',
  'follow',
  'reminder',
  'bags',
  'news',
];

/** `/push/<kind>/<entry>/<refId>`. Being a route, a tap outlasts sign-in as any link does. */
export function TappedPushScreen(): null {
  const { parts = [] } = useLocalSearchParams<{ parts?: string[] }>();
  const [named, id, refId = null] = parts;
  const kind = PUSHED.find((each) => each === named);
  const { api } = useRemoteClient();
  const refreshBell = useRefreshBell();

  useEffect(() => {
    // If this fails the entry stays unread, which loses nothing.
    if (id) api('PUT /api/notifications/:id/read', { params: { id } }).then(refreshBell, () => {});
    router.dismissTo(kind ? notificationRoute({ kind, refId }) : '/notifications');
  }, [api, refreshBell, kind, id, refId]);
  return null;
}
