import { createLocalPusher } from './local-pusher.ts';
import { GATEWAY_TIMEOUT, type Platform, type Pusher } from './pusher.ts';
import type { PushSettings } from './settings.ts';
import type { VapidKeys } from './web-push.ts';

interface Surroundings {
  vapid: VapidKeys;
  publicUrl: string;
  clock: () => number;
  print: (line: string) => void;
}

/** A gateway's library takes tens of megabytes, which a server that never uses it is spared. */
function onFirstUse(load: () => Promise<Pusher>): Pusher {
  let loading: Promise<Pusher> | undefined;
  return {
    send: async (message) => (await (loading ??= load())).send(message),
    close: async () => (await loading)?.close(),
  };
}

/** Sends to each platform through its gateway, or through the local pusher where it has none. */
export function createPusher(
  { apns, fcm, webPush }: PushSettings,
  { vapid, publicUrl, clock, print }: Surroundings,
): Pusher {
  const local = createLocalPusher(print);
  const transport = { fetch, timeout: GATEWAY_TIMEOUT };
  const connection = { requestTimeout: GATEWAY_TIMEOUT };
  const pushers: Record<Platform, Pusher> = {
    ios: apns
      ? onFirstUse(async () =>
          (await import('./apns.ts')).createApnsPusher(apns, connection, clock),
        )
      : local,
    android: fcm
      ? onFirstUse(async () => (await import('./fcm.ts')).createFcmPusher(fcm, transport))
      : local,
    web: webPush
      ? onFirstUse(async () =>
          (await import('./web-push.ts')).createWebPusher(vapid, publicUrl, transport),
        )
      : local,
  };

  const missing = [
    !apns && 'iOS (APNS_KEY_FILE is not set)',
    !fcm && 'Android (FCM_KEY_FILE is not set)',
    !webPush && 'the web (WEB_PUSH is off)',
  ].filter(Boolean);
  if (missing.length > 0) print(`Pushes are only printed here for ${missing.join(' and ')}.`);

  return {
    send: (message) => pushers[message.to.platform].send(message),
    async close() {
      await Promise.all(Object.values(pushers).map((each) => each.close()));
    },
  };
}
