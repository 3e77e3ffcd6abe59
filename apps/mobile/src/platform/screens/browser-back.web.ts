/** Calls the listener when the browser's Back or Forward changes the screen. */
export function onBrowserBack(listener: () => void): () => void {
  window.addEventListener('popstate', listener);
  return () => window.removeEventListener('popstate', listener);
}

const LATEST_STEP_MS = 1500;

/**
 * Calls the listener when a step back that the app asked for arrives. The router waits 100 ms for
 * it, and takes a later one for the user's Back, which undoes whatever was opened since.
 */
export function afterOwnStepBack(listener: () => void): void {
  const signal = AbortSignal.timeout(LATEST_STEP_MS);
  window.addEventListener('popstate', listener, { once: true, signal });
}
