import type { NotificationSubject } from '@tidy/api';

/** Where a notification leads. It takes only what a push carries too. */
export function notificationRoute({
  kind,
  refId,
}: {
  kind: NotificationSubject;
  refId: string | null;
}): string {
  const to = (section: string, otherwise = '/notifications'): string =>
    refId === null ? otherwise : `${section}/${encodeURIComponent(refId)}`;
  switch (kind) {
    case 'encourage':
    case 'comment':
      return to('/posts');
    case 'follow':
      return to('/users');
    case 'news':
      return to('/library');
    case 'reminder':
      return to('/items', '/checklists');
    case 'bags':
      return '/bags';
    case 'joined':
      return '/together';
    case 'milestone':
      return '/profile';
  }
}
