import type { RouteName } from '@tidy/api';

// The replies that each kind of event outdates, for `refresh`.

export const NOTIFICATION_REPLIES: RouteName[] = [
  'GET /api/notifications',
  'GET /api/notifications/unread',
  'GET /api/notifications/highlights',
  'GET /api/notifications/interactions',
];

/** A notification says that its subject has changed, however lately that was fetched. */
export const NOTIFIED_REPLIES: RouteName[] = [
  'GET /api/posts/:id',
  'GET /api/posts/:id/comments',
  'GET /api/users/:id',
  'GET /api/users/:id/posts',
  'GET /api/users/:id/followers',
  'GET /api/content',
  'GET /api/content/latest',
  'GET /api/content/:id',
];

export const FOLLOW_REPLIES: RouteName[] = [
  'GET /api/feed',
  'GET /api/users/:id',
  'GET /api/users/:id/followers',
  'GET /api/users/:id/following',
];
