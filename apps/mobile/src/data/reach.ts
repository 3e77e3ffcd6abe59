import { obstacleOf, UnreachableError, type Obstacle } from '@tidy/api';
import { createStore, useStore } from 'zustand';
import { onConnectivityChange } from '@/device/connectivity';
import { isVisible } from '@/device/visibility';

const PROBE_MS = 5000;

interface Reach {
  /**
   * What stopped the latest request. A refusal does not count, since it says nothing about other
   * requests.
   */
  readonly obstacle: Exclude<Obstacle, 'refused'> | null;
  /** Whether it was our server that answered it. */
  readonly answered: boolean;
}

const IN_REACH: Reach = { obstacle: null, answered: true };

/** Whether the server can be reached, and if not why. Sync, uploads and the community all feed it. */
export const reach = createStore(() => IN_REACH);

/** Every request of the app passes through here. */
export async function notingReach<Reply>(request: Promise<Reply>): Promise<Reply> {
  try {
    const reply = await request;
    reach.setState(IN_REACH);
    return reply;
  } catch (error) {
    const obstacle = obstacleOf(error);
    const answered = !(error instanceof UnreachableError);
    reach.setState({ obstacle: obstacle === 'refused' ? null : obstacle, answered });
    throw error;
  }
}

/** Calls the listener when the server answers again after it did not. */
export function onBackInReach(listener: () => void): () => void {
  return reach.subscribe(({ answered }, before) => answered && !before.answered && listener());
}

/** Keeps asking a server that gives no answer, so that its return is noticed without a tap. */
export function watchReach(ask: () => Promise<unknown>): () => void {
  const probe = (): void => void ask().catch(() => {});
  const timer = setInterval(() => !reach.getState().answered && isVisible() && probe(), PROBE_MS);
  const stopWatching = onConnectivityChange(probe);
  return () => {
    clearInterval(timer);
    stopWatching();
    reach.setState(IN_REACH);
  };
}

export function useOffline(): boolean {
  return useStore(reach, ({ obstacle }) => obstacle === 'offline');
}
