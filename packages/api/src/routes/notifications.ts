import { type } from 'arktype';
import { DESTINATIONS, GUEST_ROLES } from '@tidy/domain';
import { categoryKind } from '@tidy/domain/schemas';
import { member } from './members.ts';
import { nextCursor, pageQuery } from './paging.ts';
import { idParams, type RouteTable } from './route.ts';

/** `refId` is the post, the follower, the article or the one item that a reminder is about. */
const entry = type({
  id: 'string',
  refId: 'string | null',
  commentId: 'string | null',
  actor: member.or('null'),
  /** The comment's text, or else the post's. */
  excerpt: 'string | null',
  read: 'boolean',
  createdAt: 'string',
});

const reminder = type({
  reason: "'due' | 'overdue'",
  count: 'number.integer',
  'journeyId?': 'string',
});

/**
 * `next` is the item to start with, under the title that it had then. A default title has a key.
 * It is missing when all the items that are counted have their reminder off.
 */
const itemsReminder = reminder.and({
  'next?': { id: 'string', title: 'string', 'templateKey?': 'string' },
});

/** `bag` is the one to start with. */
const bagsReminder = reminder.and({
  bag: { id: 'string', label: 'string', destination: type.enumerated(...DESTINATIONS) },
});

const join = type({ journeyId: 'string', joinedAs: type.enumerated(...GUEST_ROLES) });

const notification = entry.and(
  type.or(
    { kind: "'encourage' | 'comment' | 'follow' | 'hidden'", payload: 'null' },
    { kind: "'milestone'", payload: { categoryKind, 'journeyId?': 'string' } },
    { kind: "'news'", payload: { title: 'string' } },
    { kind: "'reminder'", payload: itemsReminder },
    { kind: "'bags'", payload: bagsReminder },
    { kind: "'joined'", payload: join },
  ),
);

const notifications = type({ items: notification.array(), nextCursor });

export const notificationRoutes = {
  'GET /api/notifications': {
    summary: "List the caller's notifications, newest first",
    access: 'member',
    query: pageQuery,
    reply: notifications,
  },
  'GET /api/notifications/interactions': {
    summary: 'List the latest five encouragements, comments and follows',
    access: 'member',
    reply: notifications,
  },
  'GET /api/notifications/highlights': {
    summary: 'List the latest ten unread encouragements and milestones',
    access: 'member',
    reply: notifications,
  },
  'GET /api/notifications/unread': {
    summary: 'Count the unread notifications, up to 100',
    access: 'member',
    reply: type({ count: 'number.integer' }),
  },
  'PUT /api/notifications/:id/read': {
    summary: 'Mark a notification as read',
    access: 'member',
    params: idParams,
  },
  'PUT /api/notifications/read': { summary: 'Mark all notifications as read', access: 'member' },
} satisfies RouteTable;
