import { hasErrorCode } from '@tidy/api';
import { create } from 'zustand';
import { useUser } from '../session';
import { useRemoteClient } from './queries';

interface Toggle {
  readonly path: '/api/posts/:id/encouragement' | '/api/users/:id/follow';
  readonly id: string;
  /** What the server last said. */
  readonly on: boolean;
  readonly onSaved?: () => void;
  /** Called when the last tap did not hold. By then it has been taken back. */
  readonly onError: (error: unknown) => void;
}

/** The last tap on each toggle that the server has yet to answer. */
const useTaps = create(() => new Map<string, { on: boolean; sent: Promise<void> }>());

/** Shows a tap at once, and sends every tap in its order, so the last one wins. */
export function useToggle(toggle: Toggle): [on: boolean, flip: () => void] {
  const { path, id, on, onSaved, onError } = toggle;
  const { api, patch, forget } = useRemoteClient();
  const key = `${useUser().id} ${path} ${id}`;

  function flip(): void {
    const earlier = useTaps.getState().get(key);
    const wanted = !(earlier?.on ?? on);
    const isLast = (): boolean => useTaps.getState().get(key)?.sent === sent;

    async function send(): Promise<void> {
      await earlier?.sent;
      try {
        patch(id, await api(`${wanted ? 'PUT' : 'DELETE'} ${path}`, { params: { id } }));
        onSaved?.();
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) forget(id);
        if (isLast()) onError(error);
      }
      // The cache tells its screens a moment later. Until then the tap stands in.
      await new Promise((resolve) => setTimeout(resolve));
      if (!isLast()) return;
      useTaps.setState((taps) => new Map([...taps].filter(([other]) => other !== key)), true);
    }

    const sent = send();
    useTaps.setState((taps) => new Map(taps).set(key, { on: wanted, sent }), true);
  }

  return [useTaps((taps) => taps.get(key)?.on) ?? on, flip];
}
