import { registerWithUpdates } from './app-updates.web';

/** Has the browser keep the app's files, so that it opens without a connection. */
export function installOfflineShell(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  registerWithUpdates('/sw.js').catch(console.warn);
}
