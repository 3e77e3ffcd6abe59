import { focusManager, onlineManager } from '@tanstack/react-query';
import { hasErrorCode, UnreachableError, type Api } from '@tidy/api';
import { useSyncExternalStore } from 'react';
import { onConnectivityChange } from '@/platform/connectivity';
import { isVisible, onVisibilityChange } from '@/platform/visibility';
import { currentSession, publicApi, refreshUser } from '../session';

const PROBE_MS = 5000;

/** Every request tells whether the server is in reach. A refusal is an answer too. */
export function noticingReach(api: Api): Api {
  return async (name, ...request) => {
    try {
      const reply = await api(name, ...request);
      onlineManager.setOnline(true);
      return reply;
    } catch (error) {
      onlineManager.setOnline(!(error instanceof UnreachableError));
      const session = currentSession();
      // The screens explain a suspension once the user's own record shows it.
      if (session && hasErrorCode(error, 'suspended')) refreshUser(session).catch(console.warn);
      throw error;
    }
  };
}

const probe = (): void => void Promise.allSettled([noticingReach(publicApi)('GET /health')]);

onlineManager.setEventListener(() => {
  const timer = setInterval(() => !onlineManager.isOnline() && isVisible() && probe(), PROBE_MS);
  const stopWatching = onConnectivityChange(probe);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
});

focusManager.setEventListener((setFocused) => onVisibilityChange(() => setFocused(isVisible())));

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}
