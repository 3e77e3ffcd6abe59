import { hasErrorCode } from '@tidy/api';
import type { RemoteClient } from '@/data/remote';
import { NOTIFICATION_REPLIES } from './stale-replies';

/** Deletes it on the server and on every screen. One that is gone already counts as deleted. */
export async function deleteWriting(
  { api, forget, refresh }: RemoteClient,
  kind: 'post' | 'comment',
  id: string,
): Promise<void> {
  try {
    await api(`DELETE /api/${kind}s/:id`, { params: { id } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  forget(id);
  void refresh('GET /api/posts/:id', 'GET /api/users/:id', ...NOTIFICATION_REPLIES);
}
