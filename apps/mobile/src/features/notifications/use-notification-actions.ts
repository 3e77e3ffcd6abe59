import { targetOf, type Notification } from '@tidy/api';
import { router } from 'expo-router';
import { useRemoteClient } from '@/data/remote';
import { NOTIFICATION_REPLIES, NOTIFIED_REPLIES } from '@/features/community';
import { openTab } from '@/features/journeys';
import { notificationRoute } from './notification-route';
import { useOpenInJourney } from './use-open-in-journey';

interface NotificationActions {
  open: (notification: Notification) => void;
  readAll: () => Promise<void>;
}

const TABS = ['/profile', '/checklists'];

export function useNotificationActions(): NotificationActions {
  const { api, patch, refresh } = useRemoteClient();
  const openInJourney = useOpenInJourney();
  const recount = (): Promise<void> =>
    refresh('GET /api/notifications/unread', 'GET /api/notifications/highlights');

  return {
    open(notification) {
      const { id, read } = notification;
      if (!read) {
        patch(id, { read: true });
        // If this fails the entry stays unread, which is true and loses nothing.
        api('PUT /api/notifications/:id/read', { params: { id } }).then(recount, () =>
          patch(id, { read: false }),
        );
      }
      void refresh(...NOTIFIED_REPLIES);
      const target = targetOf(notification);
      const route = notificationRoute(target);
      openInJourney(target.journeyId, () =>
        TABS.includes(route) ? openTab(route) : router.navigate(route),
      );
    },
    async readAll() {
      await api('PUT /api/notifications/read');
      await refresh(...NOTIFICATION_REPLIES);
    },
  };
}
