import { EntitySchema } from 'typeorm';
import { belongsTo } from '../../db/columns.ts';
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

/** The outbox: a notification that has yet to reach a device. It dies with either. */
export const Pushes = new EntitySchema<{
  sessionId: string;
  notificationId: string;
  platform: Platform;
  attempts: number;
  dueAt: Date;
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
  },
  indices: [
    { name: 'pushes_by_time', columns: ['platform', 'dueAt'] },
    { name: 'pushes_by_notification', columns: ['notificationId'] },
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
