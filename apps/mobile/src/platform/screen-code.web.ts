import { ctx as routeFiles } from 'expo-router/_ctx';
import type { LoadCode, ScreenCode } from './screen-code';

const declared: ScreenCode<unknown>[] = [];

export function screenCode<Module>(load: LoadCode<Module>): ScreenCode<Module> {
  let module: Module | undefined;
  const code = { arrived: () => module, fetch: async () => (module = await load()) };
  declared.push(code);
  return code;
}

/** A failure can pass unsaid: that screen fetches again when it is opened. */
export function fetchEveryScreen(): void {
  // The router runs a route's file only on the first visit, too late to declare its code.
  for (const file of routeFiles.keys()) routeFiles(file);
  void Promise.allSettled(declared.map((code) => code.fetch()));
}
