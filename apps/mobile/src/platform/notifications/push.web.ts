import type { PushAddress, PushPermission } from './push';

const hasPushes = (): boolean => 'PushManager' in window && 'Notification' in window;

export async function preparePushes(_channelName: string): Promise<void> {}

export async function pushPermission(): Promise<PushPermission> {
  if (hasPushes()) {
    return Notification.permission === 'default' ? 'undecided' : Notification.permission;
  }
  // Only Safari has this property, and it is false in a tab.
  return 'standalone' in navigator && !navigator.standalone ? 'needs-install' : 'unsupported';
}

export async function askForPushes(): Promise<void> {
  await Notification.requestPermission();
}

export async function pushAddress(
  webPushKey: () => Promise<string | undefined>,
): Promise<PushAddress | null> {
  const applicationServerKey = await webPushKey();
  if (applicationServerKey === undefined) return null;
  const { pushManager } = await navigator.serviceWorker.ready;
  const subscribe = () => pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const subscription = await subscribe().catch(async (error: unknown) => {
    // The browser still holds a subscription made with a key that the server no longer has.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return subscribe();
  });
  const { endpoint = '', keys: { p256dh = '', auth = '' } = {} } = subscription.toJSON();
  return { platform: 'web', subscription: { endpoint, keys: { p256dh, auth } } };
}

/** A page is not told. It finds a new subscription when it next comes to the front. */
export function onPushAddressChange(_listener: () => void): () => void {
  return () => {};
}

/** Hears from public/push-worker.js. */
function onWorkerMessage(kind: string, listener: (path: string) => void): () => void {
  if (!('serviceWorker' in navigator)) return () => {};
  const hear = ({ data }: MessageEvent<{ push?: string; path: string }>): void => {
    if (data.push === kind) listener(data.path);
  };
  navigator.serviceWorker.addEventListener('message', hear);
  return () => navigator.serviceWorker.removeEventListener('message', hear);
}

export function onPushReceived(listener: () => void): () => void {
  return onWorkerMessage('received', listener);
}

export function onPushTapped(listener: (path: string) => void): () => void {
  return onWorkerMessage('tapped', listener);
}

export async function endPushes(): Promise<void> {
  const worker = hasPushes() ? await navigator.serviceWorker.getRegistration() : undefined;
  if (!worker) return;
  await (await worker.pushManager.getSubscription())?.unsubscribe();
  for (const shown of await worker.getNotifications()) shown.close();
}
