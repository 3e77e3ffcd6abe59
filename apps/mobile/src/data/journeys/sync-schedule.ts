/**
 * Edits to a shared journey are sent sooner, since others are waiting for them. Otherwise a longer
 * delay saves battery and keeps taps quick.
 */
export const AFTER_EDIT_MS = { shared: 150, alone: 2_000 };
export const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2_000;
const LAST_RETRY_MS = 60_000;

interface Needs {
  /** Makes one attempt and says whether it worked. */
  readonly sync: () => Promise<boolean>;
  readonly isVisible: () => boolean;
  readonly isShared: () => boolean;
  readonly random: () => number;
}

export interface SyncSchedule {
  /** Something was edited: sync shortly, so that a burst of edits travels together. */
  readonly soon: () => void;
  /** Circumstances changed: sync at once, whatever failed before. */
  readonly now: () => void;
  readonly stop: () => void;
}

/** Decides when to sync. One attempt runs at a time. */
export function createSyncSchedule({ sync, isVisible, isShared, random }: Needs): SyncSchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let stopped = false;
  let failures = 0;
  let asked: 'soon' | 'now' | null = null;

  function runIn(delay: number): void {
    clearTimeout(timer);
    if (stopped || running) return;
    // Android stops every timer when the app leaves the screen, even one of no length.
    if (delay === 0 && !isVisible()) void run();
    else timer = setTimeout(() => void run(), delay);
  }

  async function run(): Promise<void> {
    asked = null;
    running = true;
    failures = (await sync()) ? 0 : failures + 1;
    running = false;
    planNext();
  }

  function planNext(): void {
    if (asked === 'now') runIn(0);
    else if (failures > 0) runIn(retryDelay());
    else if (asked === 'soon') runIn(editDelay());
    else if (isVisible()) runIn(POLL_MS);
  }

  // No more edits follow once the app is leaving the screen, so there is no reason to wait.
  const editDelay = (): number =>
    isVisible() ? AFTER_EDIT_MS[isShared() ? 'shared' : 'alone'] : 0;

  // Spread at random, so that devices do not all return together after an outage.
  function retryDelay(): number {
    return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS) * (1 - random() / 2);
  }

  return {
    soon() {
      if (asked) return;
      asked = 'soon';
      if (failures === 0) runIn(editDelay());
    },
    now() {
      asked = 'now';
      failures = 0;
      runIn(0);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
