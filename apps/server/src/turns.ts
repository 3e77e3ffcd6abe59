/** Lets work under one key, such as a member's id, run one piece at a time, in order of arrival. */
export class Turns {
  /** A key is here while its turn is taken, with those who wait for it. */
  readonly #waiting = new Map<string, (() => void)[]>();

  waitingFor(key: string): number {
    return this.#waiting.get(key)?.length ?? 0;
  }

  /** Resolves when the turn has come, with the function that ends it. Call that exactly once. */
  async begin(key: string): Promise<() => void> {
    const waiting = this.#waiting.get(key);
    if (waiting) await new Promise<void>((resolve) => waiting.push(resolve));
    else this.#waiting.set(key, []);
    return () => {
      const next = this.#waiting.get(key)?.shift();
      // The next turn starts after the event loop has run. Otherwise a queue of work that never
      // waits would block all other requests until it is empty.
      if (next) setImmediate(next);
      else this.#waiting.delete(key);
    };
  }

  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const end = await this.begin(key);
    try {
      return await work();
    } finally {
      end();
    }
  }
}
