/** Calls back when the tab is closed, reloaded or taken to another site. */
export function onPageClose(listener: () => void): () => void {
  addEventListener('pagehide', listener);
  return () => removeEventListener('pagehide', listener);
}
