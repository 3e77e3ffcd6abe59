import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useRemoteClient } from '@/data/remote';
import { notificationRoute, useOpenInJourney } from '@/features/notifications';
import { useRefreshBell } from './use-refresh-bell';

/**
 * `/push/<kind>/<entry>/<refId>?journey=<id>&comment=<id>`. Being a route, a tap outlasts sign-in
 * as any link does.
 */
export function TappedPushScreen(): null {
  const {
    parts = [],
    journey,
    comment,
  } = useLocalSearchParams<{ parts?: string[]; journey?: string; comment?: string }>();
  const [kind = '', id, refId = null] = parts;
  const { api } = useRemoteClient();
  const refreshBell = useRefreshBell();
  const openInJourney = useOpenInJourney();
  const follow = useEffectEvent((route: string) =>
    openInJourney(journey, () => router.dismissTo(route)),
  );

  useEffect(() => {
    const route = notificationRoute({ kind, refId, commentId: comment });
    refreshBell();
    // An entry is read once it is opened. If this fails it stays unread, which loses nothing.
    if (id && route !== '/notifications') {
      api('PUT /api/notifications/:id/read', { params: { id } }).then(refreshBell, () => {});
    }
    follow(route);
  }, [api, refreshBell, kind, id, refId, comment]);
  return null;
}
