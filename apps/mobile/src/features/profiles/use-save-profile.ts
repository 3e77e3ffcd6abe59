import type { RouteRequest } from '@tidy/api';
import { useRemoteClient } from '@/data/remote';
import { changeUser } from '@/data/session';

type Changes = RouteRequest<'PATCH /api/me'>['body'];

/** Saves, and then shows the change wherever the member appears. */
export function useSaveProfile(): (changes: Changes) => Promise<void> {
  const { patch } = useRemoteClient();
  return async (changes) => {
    const user = await changeUser(changes);
    patch(user.id, user);
  };
}
