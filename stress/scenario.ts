import type { Random } from './random.ts';
import type { Stage } from './stage.ts';

export interface Sizes {
  kills: number;
  photoMegabytes: number;
  reminded: number;
  requests: number;
  soakSeconds: number;
}

export interface Run {
  stage: Stage;
  sizes: Sizes;
  random: Random;
}

/** Throws when the server fails it, and otherwise says what it saw. */
export type Scenario = (run: Run) => Promise<string>;
