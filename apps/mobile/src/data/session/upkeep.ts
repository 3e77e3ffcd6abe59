import { obstacleOf } from '@tidy/api';
import { useEffect } from 'react';
import { onConnectivityChange } from '@/device/connectivity';
import { afterFirstScreen } from '@/device/first-screen';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import { onStoreChangedElsewhere } from '@/platform/storage/device-store';
import { watchReach } from '../reach';
import { checkAccounts } from './check-accounts';
import { publicApi } from './clients';
import { currentSession, keptUsers, reloadSession, useSession } from './session-state';
import { endAbandonedSessions } from './sign-out';
import { refreshUser, reportZoneAndLanguage } from './user';
import { finishWipes } from './wipe-account';

function ignoreServerTrouble(error: unknown): void {
  if (obstacleOf(error) === null) console.error(error);
}

/** Each of these is tried again at the next chance, so a failure needs no telling. */
export function catchUpWithServer(): void {
  if (!isVisible()) return;
  void endAbandonedSessions();
  checkAccounts(keptUsers()).catch(ignoreServerTrouble);
  const session = currentSession();
  if (!session) return;
  reportZoneAndLanguage(session).catch(ignoreServerTrouble);
  refreshUser(session).catch(ignoreServerTrouble);
}

/** Keeps the session in step with other tabs and with the server. Call it once, at the root. */
export function useSessionUpkeep(): void {
  const token = useSession()?.token;
  useEffect(() => void finishWipes().catch(console.warn), []);
  useEffect(() => watchReach(() => publicApi('GET /health')), []);
  useEffect(() => {
    const stops = [
      onStoreChangedElsewhere(reloadSession),
      afterFirstScreen(catchUpWithServer),
      onVisibilityChange(catchUpWithServer),
      onConnectivityChange(catchUpWithServer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [token]);
}
