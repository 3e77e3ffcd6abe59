import { useCallback } from 'react';
import { useRemoteClient } from '@/data/remote';

export function useRefreshBell(): () => void {
  const { refresh } = useRemoteClient();
  return useCallback(
    () =>
      void refresh(
        'GET /api/notifications',
        'GET /api/notifications/unread',
        'GET /api/notifications/highlights',
        'GET /api/notifications/interactions',
      ),
    [refresh],
  );
}
