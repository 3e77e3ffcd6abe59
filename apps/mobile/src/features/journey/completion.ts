import type { Category, Journey } from '@tidy/domain';
import { create } from 'zustand';
import { onBrowserBack } from '@/platform/browser-back';
import { successHaptic } from '@/platform/haptics';
import { dismissToast } from '@/platform/toasts';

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
