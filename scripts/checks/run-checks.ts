import { announce, reportFailure } from '../progress.ts';

export interface Check {
  name: string;
  /** Rejects when the check fails. */
  run: () => Promise<void>;
}

interface Outcome {
  name: string;
  passed: boolean;
  seconds: number;
}

/** Runs every check, even after a failure, prints a summary and tells whether all passed. */
export async function runChecks(checks: readonly Check[]): Promise<boolean> {
  const outcomes: Outcome[] = [];
  for (const check of checks) {
    const outcome = await attempt(check);
    console.log(`${summaryLine(outcome)}\n`);
    outcomes.push(outcome);
  }

  const failed = outcomes.filter(({ passed }) => !passed).length;
  announce('Summary');
  for (const outcome of outcomes) console.log(summaryLine(outcome));
  console.log(`${outcomes.length - failed} passed, ${failed} failed`);
  return failed === 0;
}

async function attempt({ name, run }: Check): Promise<Outcome> {
  announce(name);
  const start = performance.now();
  let passed = true;
  try {
    await run();
  } catch (error) {
    reportFailure(error);
    passed = false;
  }
  return { name, passed, seconds: (performance.now() - start) / 1000 };
}

function summaryLine({ name, passed, seconds }: Outcome): string {
  return `${passed ? 'ok  ' : 'FAIL'} ${name.padEnd(8)} ${seconds.toFixed(1).padStart(6)} s`;
}
