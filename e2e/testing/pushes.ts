import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

/**
 * Stands in for the browser's push service and its prompt, before the page loads. Subscribing for
 * real would call Google, so the subscription is made up, and kept where a test can see it.
 * Without this the headless shell denies notifications, and the app never offers them.
 */
export async function stubPushService(page: Page, answer: NotificationPermission = 'granted') {
  const keys = {
    p256dh: createECDH('prime256v1').generateKeys('base64url'),
    auth: randomBytes(16).toString('base64url'),
  };
  const endpoint = `https://fcm.googleapis.com/fcm/send/${randomUUID()}`;
  await page.addInitScript(
    (made) => {
      const subscription = {
        toJSON: () => ({ endpoint: made.endpoint, keys: made.keys }),
        unsubscribe: async () => sessionStorage.removeItem('subscribed'),
      };
      Object.assign(PushManager.prototype, {
        subscribe: async () => (sessionStorage.setItem('subscribed', 'yes'), subscription),
        getSubscription: async () => (sessionStorage.getItem('subscribed') ? subscription : null),
      });
      Object.defineProperty(Notification, 'permission', {
        get: () => sessionStorage.getItem('permission') ?? 'default',
      });
      Object.assign(Notification, {
        requestPermission: async () => sessionStorage.setItem('permission', made.answer),
      });
    },
    { endpoint, keys, answer },
  );
  const subscribed = () => page.evaluate(() => sessionStorage.getItem('subscribed') !== null);
  return { endpoint, subscribed };
}

/** Hands the service worker a push, as the browser does when one arrives. */
export async function deliverPush(page: Page, data: string) {
  const devTools = await page.context().newCDPSession(page);
  const registrationId = new Promise<string>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    }),
  );
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: new URL(page.url()).origin,
    registrationId: await registrationId,
    data,
  });
  await devTools.detach();
}

export const shownPushes = (page: Page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => ({ title, body }));
  });

/** No test can reach the system's tray, so the worker is sent the event that a tap there sends. */
export const tapShownPush = (page: Page) =>
  page.context().serviceWorkers()[0]?.evaluate(`
    registration.getNotifications().then(([notification]) => {
      const tap = new NotificationEvent('notificationclick', { notification });
      // Only a real tap may be waited for, or bring a window to the front.
      tap.waitUntil = (work) => work.catch(() => {});
      dispatchEvent(tap);
    })`);
