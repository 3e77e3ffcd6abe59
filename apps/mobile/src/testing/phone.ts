import { act } from '@testing-library/react-native';
import { reloadSession } from '@/data/session/session-state';
import { resetCamera } from './native/camera';
import { emptyDisk } from './native/files';
import { resetPushSystem } from './native/notifications';
import { emptyDatabases } from './native/sqlite';
import { keychain, preferences } from './native/stores';
import { appState, appStateListeners, networkListeners, surroundings } from './native/surroundings';

export { setDiskFull } from './native/sqlite';

/** While it is off, no request reaches the server. */
export async function setOnline(online: boolean): Promise<void> {
  surroundings.online = online;
  const state = { isConnected: online, isInternetReachable: online };
  await act(() => networkListeners.forEach((listener) => listener(state)));
}

export function setTimeZone(timeZone: string): void {
  surroundings.timeZone = timeZone;
}

/** The phone's own language and region, such as `es-MX`. The app reads it when it picks a language. */
export function setLocale(locale: string): void {
  surroundings.locale = locale;
}

export async function leaveAndReturn(): Promise<void> {
  for (const state of ['background', 'active']) {
    appState.currentState = state;
    await act(() => appStateListeners.forEach((listener) => listener(state)));
  }
}

/** Lets time go by, with all the timers that fall due in it. */
export async function pass(ms: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

export function resetPhone(): void {
  Object.assign(surroundings, { online: true, timeZone: 'Europe/London', locale: 'en-GB' });
  keychain.clear();
  preferences.clear();
  emptyDatabases();
  emptyDisk();
  resetCamera();
  resetPushSystem();
  reloadSession();
}
