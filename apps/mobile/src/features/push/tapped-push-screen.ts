import type { NotificationSubject } from '@tidy/api';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useRemoteClient } from '@/data/remote';
import { notificationRoute, useOpenInJourney } from '@/features/notifications';
import { useRefreshBell } from './use-refresh-bell';

const PUSHED: NotificationSubject[] = [
  'encourage',
  'comment',
  'follow',
  'reminder',
  'bags',
  'news',
  'joined',
];

/** `/push/<kind>/<entry>/<refId>?journey=<id>`. Being a route, a tap outlasts sign-in as any link does. */
export function TappedPushScreen(): null {
  const { parts = [], journey } = useLocalSearchParams<{ parts?: string[]; journey?: string }>();
  const [named, id, refId = null] = parts;
  const kind = PUSHED.find((each) => each === named);
  const { api } = useRemoteClient();
  const refreshBell = useRefreshBell();
  const openInJourney = useOpenInJourney();
  const follow = useEffectEvent((route: string) =>
    openInJourney(journey, () => router.dismissTo(route)),
  );

  useEffect(() => {
    // If this fails the entry stays unread, which loses nothing.
    if (id) api('PUT /api/notifications/:id/read', { params: { id } }).then(refreshBell, () => {});
    follow(kind ? notificationRoute({ kind, refId }) : '/notifications');
  }, [api, refreshBell, kind, id, refId]);
  return null;
}
