import { run } from './run-program.ts';

/** Runs the server, the app and the console, each reloading on change, until one ends. */
export async function serveWithReload(): Promise<void> {
  const appPort = process.env.RCT_METRO_PORT ?? '8081';
  const appOrigin = `http://localhost:${appPort}`;
  const serverUrl = `http://127.0.0.1:${process.env.PORT ?? '3000'}`;

  const stopping = new AbortController();
  const options = {
    env: {
      DEV_ORIGIN: appOrigin,
      PUBLIC_URL: appOrigin,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      ...process.env,
    },
    signal: stopping.signal,
  };
  const programs = [
    run(['node', '--watch', '--watch-preserve-output', 'apps/server/src/main.ts'], options),
    run(['expo', 'start', 'apps/mobile', '--port', appPort], options),
    run(['vite', 'apps/console', '--clearScreen', 'false'], options),
  ];
  try {
    await Promise.race(programs);
  } finally {
    stopping.abort();
    await Promise.allSettled(programs);
  }
}
