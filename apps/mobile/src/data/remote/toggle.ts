import { hasErrorCode } from '@tidy/api';
import { useInstantChanges } from '../request';
import { useUser } from '../session';
import { useRemoteClient } from './queries';

interface Toggle {
  readonly path: '/api/posts/:id/encouragement' | '/api/users/:id/follow';
  readonly id: string;
  /** What the server last said. */
  readonly on: boolean;
  readonly onSaved?: () => void;
  /** Called for a tap that did not hold, which is then taken back. */
  readonly onError: (error: unknown) => void;
}

/** Shows a tap at once, and sends every tap in its order, so the last one wins. */
export function useToggle(toggle: Toggle): [on: boolean, flip: () => void] {
  const { path, id, on, onSaved, onError } = toggle;
  const { api, patch, forget } = useRemoteClient();
  const [shown, change] = useInstantChanges(
    `${useUser().id} ${path} ${id}`,
    { on },
    async (wanted) => {
      patch(id, await api(`${wanted.on ? 'PUT' : 'DELETE'} ${path}`, { params: { id } }));
      onSaved?.();
    },
    (error) => {
      if (hasErrorCode(error, 'not_found')) forget(id);
      onError(error);
    },
  );
  return [shown.on, () => change({ on: !shown.on })];
}
