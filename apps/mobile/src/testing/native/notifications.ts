import { Platform } from 'react-native';

const fresh = () => ({
  permission: 'undetermined',
  /** What the user will answer at the system's prompt. */
  answer: 'granted',
  prompts: 0,
  channels: [],
  /** Null where the system has none to give. */
  token: 'ab'.repeat(32),
  registered: false,
  lastTap: null,
});

/** The system's side of notifications. Tests arrange it and look into it. */
export const pushSystem = fresh();
export const resetPushSystem = () => Object.assign(pushSystem, fresh());

const listeners = { token: new Set(), received: new Set(), tapped: new Set() };
const tell = (kind, event) => listeners[kind].forEach((listener) => listener(event));
const listen = (kind) => (listener) => {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
};

const status = async () => ({
  granted: pushSystem.permission === 'granted',
  canAskAgain: pushSystem.permission !== 'denied',
});

export function rollToken(token) {
  pushSystem.token = token;
  tell('token', { data: token });
}

export const receivePush = (data) => tell('received', { request: { content: { data } } });

export function tapPush(data) {
  pushSystem.lastTap = { notification: { request: { content: { data } } } };
  tell('tapped', pushSystem.lastTap);
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async (id) => void pushSystem.channels.push(id),
  getPermissionsAsync: status,
  requestPermissionsAsync() {
    const prompts = Platform.OS === 'ios' || pushSystem.channels.length > 0;
    if (prompts && pushSystem.permission === 'undetermined') {
      pushSystem.prompts += 1;
      pushSystem.permission = pushSystem.answer;
    }
    return status();
  },
  async getDevicePushTokenAsync() {
    if (pushSystem.token === null) throw new Error('SERVICE_NOT_AVAILABLE');
    pushSystem.registered = true;
    tell('token', { data: pushSystem.token });
    return { type: Platform.OS, data: pushSystem.token };
  },
  unregisterForNotificationsAsync: async () => void (pushSystem.registered = false),
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => pushSystem.lastTap,
  clearLastNotificationResponse: () => void (pushSystem.lastTap = null),
  addPushTokenListener: listen('token'),
  addNotificationReceivedListener: listen('received'),
  addNotificationResponseReceivedListener: listen('tapped'),
};
