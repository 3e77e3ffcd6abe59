import type { RouteRequest } from '@tidy/api';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Safari on an iPhone pushes only to a web app on the Home Screen, which is `needs-install`. */
export type PushPermission = 'granted' | 'undecided' | 'denied' | 'needs-install' | 'unsupported';
export type PushAddress = RouteRequest<'PUT /api/device-token'>['body'];

/** The server names this channel in every push to Android. */
const CHANNEL = 'default';

function permissionOf(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  // Android before 13 has no prompt, and says that it could ask even when they are switched off.
  const prompts = !(Platform.OS === 'android' && Platform.Version < 33);
  return status.canAskAgain && prompts ? 'undecided' : 'denied';
}

/** Android shows neither its prompt nor a push until the app has a channel. */
export async function preparePushes(channelName: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function pushPermission(): Promise<PushPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askForPushes(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** Where the server can reach this device, or null where the server has no way to. */
export async function pushAddress(
  _webPushKey: () => Promise<string | undefined>,
): Promise<PushAddress | null> {
  const token = String((await Notifications.getDevicePushTokenAsync()).data);
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token };
}

export function onPushAddressChange(listener: () => void): () => void {
  let last: unknown;
  // Asking for the token also fires this event, so a listener that asks for it would loop for ever.
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    if (data !== last) listener();
    last = data;
  });
  return () => subscription.remove();
}

export function onPushReceived(listener: () => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(listener);
  return () => subscription.remove();
}

/** Gives the route of each tapped push, beginning with the one that started the app. */
export function onPushTapped(listener: (path: string) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    const parts = [data?.kind, data?.notificationId, data?.refId].filter(
      (part) => typeof part === 'string',
    );
    const details = Object.entries({ journey: data?.journeyId, comment: data?.commentId }).flatMap(
      ([name, id]) => (typeof id === 'string' ? `${name}=${encodeURIComponent(id)}` : []),
    );
    const query = details.length > 0 ? `?${details.join('&')}` : '';
    if (parts.length > 0) listener(`/push/${parts.map(encodeURIComponent).join('/')}${query}`);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

/** Gives the address up, and clears what is shown, without waiting for our server. */
export async function endPushes(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}
