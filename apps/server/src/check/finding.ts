/** What one check saw. A check that finds the server unable to work throws a `StartupError`. */
export interface Finding {
  found: string;
  /** What to mend, although the server would run as it is. */
  advice?: string[];
}

export const adviceOf = (...sentences: (string | false)[]): string[] =>
  sentences.filter((sentence) => sentence !== false);
