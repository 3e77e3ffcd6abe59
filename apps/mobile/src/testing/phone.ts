import { setTimeout as reallyWait } from 'node:timers/promises';
import { act, cleanup } from '@testing-library/react-native';
import { reloadSession } from '@/data/session/session-state';
import { dropPhoto, resetCamera } from './native/camera';
import { disk, emptyDisk } from './native/files';
import { imageCache } from './native/image';
import { resetPushSystem } from './native/notifications';
import { emptyDatabases } from './native/sqlite';
import { keychain, keystore, preferences } from './native/stores';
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

async function setAppState(state: string): Promise<void> {
  appState.currentState = state;
  await act(() => appStateListeners.forEach((listener) => listener(state)));
}

export async function leaveAndReturn(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

/**
 * Leaves the app and waits until `expectation` holds. As on Android, requests and storage go on
 * meanwhile, but no timer fires.
 */
export async function leaveUntil(expectation: () => void): Promise<void> {
  await setAppState('background');
  for (let triesLeft = 1000; ; triesLeft -= 1) {
    try {
      return expectation();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await reallyWait(10);
    }
  }
}

/** Lets time go by, with all the timers that fall due in it. */
export async function pass(ms: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Ends the process while the camera is open. Modules outlive that in a test, so the app's call is
 * cancelled to free them, and the storage is then put back to how the dead process left it.
 */
export async function dieBehindCamera(): Promise<void> {
  dropPhoto();
  const left = [preferences, disk.files].map((store) => [store, new Map(store)]);
  await cleanup();
  await act(async () => resetCamera());
  for (const [store, entries] of left) {
    store.clear();
    entries.forEach((value, key) => store.set(key, value));
  }
}

/** Makes the app take what is stored for the work of 0.2.0 or earlier, at its next start. */
export function asBeforeMigration(): void {
  preferences.delete('storage-format');
}

export function resetPhone(): void {
  Object.assign(surroundings, { online: true, timeZone: 'Europe/London', locale: 'en-GB' });
  appState.currentState = 'active';
  keystore.broken = false;
  keychain.clear();
  preferences.clear();
  preferences.set('storage-format', '2');
  emptyDatabases();
  emptyDisk();
  Object.assign(imageCache, { keys: new Set(), clearable: true });
  resetCamera();
  resetPushSystem();
  reloadSession();
}
