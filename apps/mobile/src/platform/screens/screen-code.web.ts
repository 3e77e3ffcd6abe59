import { afterFirstScreen } from '@/device/first-screen';
import type { LoadCode, ScreenCode } from './screen-code';

/** The code is fetched ahead, so that its screen opens at once, and also if the connection drops. */
export function screenCode<Module>(load: LoadCode<Module>): ScreenCode<Module> {
  let module: Module | undefined;
  const fetch = async (): Promise<Module> => (module = await load());
  // A failure can pass unsaid: the screen fetches again when it is opened.
  afterFirstScreen(() => void fetch().catch(() => {}));
  return { arrived: () => module, fetch };
}
