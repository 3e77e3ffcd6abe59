import { onConnectivityChange } from '@/device/connectivity';
import { afterFirstScreen } from '@/device/first-screen';

/** Starts background work whose code comes after the first screen. Gives the function that stops it. */
export function startLater<Code>(
  load: () => Promise<Code>,
  start: (code: Code) => () => void,
): () => void {
  let wanted = true;
  async function begin(): Promise<void> {
    const code = await load();
    if (wanted) stops.push(start(code));
    wanted = false;
  }
  // A browser may go offline before it has fetched the code, so it tries again when the connection
  // returns.
  const tryToBegin = (): void => void begin().catch(console.warn);
  const stops = [afterFirstScreen(tryToBegin), onConnectivityChange(tryToBegin)];
  return () => {
    wanted = false;
    stops.forEach((stop) => stop());
  };
}
