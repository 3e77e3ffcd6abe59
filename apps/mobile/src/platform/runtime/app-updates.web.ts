/** Longer than choosing a photo or fetching a code takes, either of which also hides the page. */
const LONG_AWAY_MS = 10 * 60_000;
const LOOK_EVERY_MS = 60 * 60_000;
const QUIET_MS = 1000;

const OPEN_TABS = 'open-tabs';

/** What a reload might lose. Edits and queued photos are stored, and need no care. */
function holdsUnsavedState(): boolean {
  const fields = document.querySelectorAll<HTMLInputElement | HTMLTextAreaElement>(
    'input, textarea',
  );
  const isTyped = ({ type, value }: (typeof fields)[number]): boolean =>
    value !== '' && !['checkbox', 'radio', 'range'].includes(type);
  return (
    location.pathname.startsWith('/sign-in') ||
    document.querySelector('[role="dialog"]') !== null ||
    [...fields].some(isTyped)
  );
}

/** A new version removes the old one's files, which another tab may have yet to load. */
async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TABS).length <= 1;
}

/** A request wakes the old service worker, and Chromium then keeps the new one waiting a long while. */
function untilRequestsPause(): Promise<void> {
  return new Promise((resolve) => {
    let timer = setTimeout(finish, QUIET_MS);
    const requests = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finish, QUIET_MS);
    });
    requests.observe({ type: 'resource' });

    function finish(): void {
      requests.disconnect();
      resolve();
    }
  });
}

/**
 * Fetches a new version in the background. It takes over, with a reload, before the user has
 * touched the page: on opening it, or on coming back after a long while.
 */
export async function registerWithUpdates(workerUrl: string): Promise<void> {
  let untouched = true;
  let hiddenAt = Date.now();
  for (const event of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(event, () => (untouched = false), { capture: true, passive: true });
  }
  void navigator.locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => {}));
  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox(workerUrl);
  const registered = workbox.register();

  async function takeOverIfSafe(): Promise<void> {
    // The browser is asked, because Workbox announces no further version once a download has failed.
    if (!(await registered)?.waiting) return;
    await untilRequestsPause();
    if (!(await isOnlyTab()) || !untouched || holdsUnsavedState()) return;
    workbox.addEventListener('controlling', () => location.reload());
    workbox.messageSkipWaiting();
  }

  workbox.addEventListener('waiting', () => void takeOverIfSafe().catch(console.warn));
  await registered;

  // Being offline is no fault, and the next look tries again.
  const look = (): void => void workbox.update().catch(() => {});
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return void (hiddenAt = Date.now());
    untouched ||= Date.now() - hiddenAt >= LONG_AWAY_MS;
    look();
    takeOverIfSafe().catch(console.warn);
  });
  setInterval(look, LOOK_EVERY_MS);
  look();
}
