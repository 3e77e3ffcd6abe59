import type { RunningServer } from '../scripts/harness/running-server.ts';
import type { Stage } from './stage.ts';

/** A server on the embedded database that dies if it needs a heap of more than 256 MB. */
export function serverWithSmallHeap(
  stage: Stage,
  settings: Record<string, string> = {},
): Promise<RunningServer> {
  return stage.server({ NODE_OPTIONS: '--max-old-space-size=256', ...settings });
}
