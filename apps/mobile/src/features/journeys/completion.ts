import type { Category, Journey } from '@tidy/domain';
import { create } from 'zustand';
import { successHaptic } from '@/platform/input/haptics';
import { dismissToast } from '@/platform/notifications/toasts';
import { onBrowserBack } from '@/platform/screens/browser-back';

export interface Completion {
  category: Category;
  /** The journey just after the edit. */
  journey: Journey;
  undo: () => void;
}

const useStore = create<{ completion?: Completion }>(() => ({}));

export function useCompletion(): Completion | undefined {
  return useStore((state) => state.completion);
}

export function showCompletion(completion: Completion): void {
  dismissToast();
  successHaptic();
  useStore.setState({ completion });
}

export function closeCompletion(): void {
  useStore.setState({ completion: undefined });
}

onBrowserBack(closeCompletion);
