import { useCallback } from 'react';
import { useRemoteClient } from '@/data/remote';
import { NOTIFICATION_REPLIES, NOTIFIED_REPLIES } from '@/features/community';

/** For when a push comes or is tapped. It also refreshes whatever the push may be about. */
export function useRefreshBell(): () => void {
  const { refresh } = useRemoteClient();
  return useCallback(() => void refresh(...NOTIFICATION_REPLIES, ...NOTIFIED_REPLIES), [refresh]);
}
