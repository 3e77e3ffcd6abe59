import { errorReason } from '../error-facts.ts';

/** What one check saw. A check that finds a fault throws, and the error says what to mend. */
export interface Finding {
  found: string;
  /** What to mend, although the server works as it is. */
  advice?: string[];
}

export interface Outcome extends Required<Finding> {
  verdict: 'ok' | 'note' | 'fail';
}

export const adviceOf = (...sentences: (string | false | undefined)[]): string[] =>
  sentences.filter((sentence) => typeof sentence === 'string');

/** Runs the parts of one check in turn, up to the first that finds a fault. */
export async function outcomeOf(...parts: (() => Finding | Promise<Finding>)[]): Promise<Outcome> {
  const findings: Finding[] = [];
  try {
    for (const part of parts) findings.push(await part());
  } catch (error) {
    return { verdict: 'fail', found: errorReason(error), advice: [] };
  }
  const found = findings.flatMap((finding) => finding.found || []).join(' ');
  const advice = findings.flatMap((finding) => finding.advice ?? []);
  return { verdict: advice.length > 0 ? 'note' : 'ok', found, advice };
}
