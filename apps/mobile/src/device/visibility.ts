import { AppState } from 'react-native';

export function isVisible(): boolean {
  return AppState.currentState !== 'background';
}

/** Calls the listener when the app comes to the front or leaves it. */
export function onVisibilityChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
