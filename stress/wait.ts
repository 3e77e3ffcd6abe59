import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 90_000;
const PAUSE_MS = 200;

/** Repeats an attempt until it stops throwing, and throws its last error if it never does. */
export async function eventually<Result>(attempt: () => Result | Promise<Result>): Promise<Result> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(PAUSE_MS);
    }
  }
}
