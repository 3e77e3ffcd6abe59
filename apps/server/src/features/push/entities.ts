import { EntitySchema } from 'typeorm';
import { belongsTo, createdAt } from '../../db/columns.ts';
import type { Device, Platform } from '../../services/push/pusher.ts';
import type { VapidKeys } from '../../services/push/web-push.ts';

export const DeviceTokens = new EntitySchema<
  Device & { sessionId: string; userId: string; registeredAt: Date }
>({
  name: 'device_tokens',
  columns: {
    sessionId: { ...belongsTo('sessions', 'session_id', 'device_tokens_session'), primary: true },
    userId: belongsTo('users', 'user_id', 'device_tokens_user'),
    platform: { type: 'text' },
    token: { type: 'text' },
    keys: { type: 'jsonb', nullable: true },
    registeredAt: { name: 'registered_at', type: 'timestamptz' },
  },
  uniques: [{ name: 'device_tokens_token', columns: ['token'] }],
  indices: [{ name: 'device_tokens_by_user', columns: ['userId'] }],
});

/** How many entries one push stands for, and how many members and targets they have. */
export interface Gathered {
  count: number;
  members: number;
  targets: number;
}

/**
 * The outbox: a notification that has yet to reach a device. The row is deleted along with either.
 */
export const Pushes = new EntitySchema<{
  sessionId: string;
  notificationId: string;
  platform: Platform;
  attempts: number;
  dueAt: Date;
  gathered: Gathered | null;
}>({
  name: 'pushes',
  columns: {
    sessionId: { ...belongsTo('device_tokens', 'session_id', 'pushes_device'), primary: true },
    notificationId: {
      ...belongsTo('notifications', 'notification_id', 'pushes_notification'),
      primary: true,
    },
    platform: { type: 'text' },
    attempts: { type: 'integer', default: 0 },
    dueAt: { name: 'due_at', type: 'timestamptz' },
    gathered: { type: 'jsonb', nullable: true },
  },
  indices: [
    { name: 'pushes_by_time', columns: ['platform', 'dueAt'] },
    { name: 'pushes_by_notification', columns: ['notificationId'] },
  ],
});

/**
 * The encouragements, comments and follows that were lately pushed, or wait to be gathered. A row
 * has its notification's id but outlives it, so deleting a comment earns nobody another push.
 */
export const RecentInteractions = new EntitySchema<{
  id: string;
  userId: string;
  actorId: string;
  postId: string | null;
  waitsUntil: Date | null;
  createdAt: Date;
}>({
  name: 'recent_interactions',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: belongsTo('users', 'user_id', 'recent_interactions_user'),
    actorId: belongsTo('users', 'actor_id', 'recent_interactions_actor'),
    postId: { name: 'post_id', type: 'uuid', nullable: true },
    waitsUntil: { name: 'waits_until', type: 'timestamptz', nullable: true },
    createdAt,
  },
  indices: [
    { name: 'recent_interactions_by_user', columns: ['userId', 'createdAt'] },
    {
      name: 'recent_interactions_waiting',
      columns: ['waitsUntil'],
      where: 'waits_until IS NOT NULL',
    },
  ],
});

/** One row. */
export const WebPushKeys = new EntitySchema<VapidKeys & { name: string }>({
  name: 'web_push_keys',
  columns: {
    name: { type: 'text', primary: true },
    publicKey: { name: 'public_key', type: 'text' },
    privateKey: { name: 'private_key', type: 'text' },
  },
});
