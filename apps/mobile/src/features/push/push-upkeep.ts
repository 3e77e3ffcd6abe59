import { useEffect } from 'react';
import { useSession } from '@/data/session';
import { onConnectivityChange } from '@/device/connectivity';
import { isVisible, onVisibilityChange } from '@/device/visibility';
import { onPushAddressChange, onPushReceived } from '@/platform/notifications/push';
import { refreshPushes } from './device-pushes';
import { useRefreshBell } from './use-refresh-bell';

const refresh = (): void => void refreshPushes();

/** Keeps this session's push address current. Goes once, beside a member's screens. */
export function PushUpkeep(): null {
  const token = useSession()?.token;
  const refreshBell = useRefreshBell();
  useEffect(() => {
    refresh();
    const stops = [
      onVisibilityChange(() => isVisible() && refresh()),
      onConnectivityChange(refresh),
      onPushAddressChange(refresh),
      onPushReceived(refreshBell),
    ];
    return () => stops.forEach((stop) => stop());
  }, [token, refreshBell]);
  return null;
}
