import { registerWithUpdates } from './app-updates.web';
import { fetchEveryScreen } from './screen-code.web';

/** Has the browser keep the app's files, so that it opens without a connection. */
export function installOfflineShell(): void {
  // Screens should open even if the connection drops before the rest is stored.
  fetchEveryScreen();
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  registerWithUpdates('/sw.js').catch(console.warn);
}
