const SETTLE_MS = 500;

/** Runs background work once the screen being drawn has had the device to itself. */
export function afterFirstScreen(task: () => void): () => void {
  const timer = setTimeout(task, SETTLE_MS);
  return () => clearTimeout(timer);
}
