import type { Random } from './random.ts';
import type { Stage } from './stage.ts';

export interface Sizes {
  kills: number;
  photoMegabytes: number;
  reminded: number;
  requests: number;
  soakSeconds: number;
  /** How full the heavy member's journey is: 1 is at every limit. */
  shareOfLimits: number;
  /** Whether a slow answer fails a scenario, which on a busy machine it would by chance. */
  judgesTimes: boolean;
}

export interface Run {
  stage: Stage;
  sizes: Sizes;
  random: Random;
}

/** Throws when the server fails it, and otherwise says what it saw. */
export type Scenario = (run: Run) => Promise<string>;
