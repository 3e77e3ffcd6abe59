/** A module's code, or on the web the promise of it. */
export type LoadCode<Module> = () => Module | Promise<Module>;

export interface ScreenCode<Module> {
  /** The module, if it is on the device. */
  arrived: () => Module | undefined;
  /** A failure is not remembered, so calling this again retries. */
  fetch: () => Promise<Module>;
}

/** A phone has all its code: babel.config.js turns each screen's `import()` into `require()`. */
export function screenCode<Module>(load: LoadCode<Module>): ScreenCode<Module> {
  const arrived = (): Module => {
    const module = load();
    if (module instanceof Promise) throw new Error('Write lazyScreen(() => import(…), name).');
    return module;
  };
  return { arrived, fetch: async () => arrived() };
}
