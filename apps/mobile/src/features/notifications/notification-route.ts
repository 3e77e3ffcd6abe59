import type { NotificationTarget } from '@tidy/api';

/** Where a notification leads. A kind that only a newer server knows leads to the list. */
export function notificationRoute({
  kind,
  refId,
  commentId,
}: Omit<NotificationTarget, 'kind'> & { kind: string }): string {
  const to = (section: string, otherwise = '/notifications'): string =>
    refId === null ? otherwise : `${section}/${encodeURIComponent(refId)}`;
  switch (kind) {
    case 'encourage':
      return to('/posts');
    case 'comment':
      return to('/posts') + (commentId ? `?comment=${encodeURIComponent(commentId)}` : '');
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
    case 'hidden':
      return '/pages/rules';
    default:
      return '/notifications';
  }
}
