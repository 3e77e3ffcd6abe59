import type { NotificationTarget } from '@tidy/api';
import { SECOND, HOUR } from '../../durations.ts';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** How long a gateway may take to answer. */
export const GATEWAY_TIMEOUT = 10 * SECOND;

/** How long a gateway keeps a push for a device that is offline. */
export const KEPT_SECONDS = (12 * HOUR) / SECOND;

export interface Device {
  platform: Platform;
  /** On the web, the subscription's endpoint. */
  token: string;
  /** On the web, what a push is encrypted with. */
  keys: { p256dh: string; auth: string } | null;
}

export interface PushMessage {
  to: Device;
  title: string;
  body: string;
  /** `notificationId` is also the collapse id, so a push that is sent again shows only once. */
  data: NotificationTarget & { notificationId: string };
}

export type PushOutcome =
  | { status: 'sent' }
  /** `since` is when the gateway learnt of it, in epoch milliseconds. */
  | { status: 'unregistered'; since?: number }
  /** Sending it again would not help. */
  | { status: 'refused'; reason: string }
  /** A passing fault. `wait` is the least that the gateway asks for, in milliseconds. */
  | { status: 'failed'; reason: string; wait?: number };

export interface Pusher {
  /** Never rejects, and never takes much longer than the gateway's timeout. */
  send(message: PushMessage): Promise<PushOutcome>;
  close(): Promise<void>;
}
