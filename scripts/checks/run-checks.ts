import { announce, failureText } from '../progress.ts';
import { run, type Command } from '../run-program.ts';

/** Steps run side by side, so what each prints is kept and shown when it ends. */
export interface Output {
  print: (text: string) => void;
  run: (command: Command) => Promise<void>;
}

export interface Step {
  name: string;
  /** Rejects when the check fails. */
  check: (output: Output) => Promise<void>;
}

interface Outcome {
  name: string;
  passed: boolean;
  seconds: number;
}

/**
 * Runs the lanes side by side and each lane's steps in turn, even after a failure. Prints a
 * summary and tells whether all passed.
 */
export async function runChecks(lanes: readonly (readonly Step[])[]): Promise<boolean> {
  const outcomes: Outcome[] = [];
  await Promise.all(
    lanes.map(async (lane) => {
      for (const step of lane) outcomes.push(await attempt(step));
    }),
  );

  const failed = outcomes.filter(({ passed }) => !passed).length;
  announce('Summary');
  for (const outcome of outcomes) console.log(summaryLine(outcome));
  console.log(`${outcomes.length - failed} passed, ${failed} failed`);
  return failed === 0;
}

async function attempt({ name, check }: Step): Promise<Outcome> {
  announce(`Starting ${name}`);
  const start = performance.now();
  let printed = '';
  const print = (text: string): void => void (printed += text);
  let passed = true;
  try {
    await check({ print, run: (command) => run(command, { print }) });
  } catch (error) {
    print(`\n${failureText(error)}`);
    passed = false;
  }
  const outcome = { name, passed, seconds: (performance.now() - start) / 1000 };
  if (printed.trim()) console.log(printed.trim());
  console.log(summaryLine(outcome));
  return outcome;
}

function summaryLine({ name, passed, seconds }: Outcome): string {
  return `${passed ? 'ok  ' : 'FAIL'} ${name.padEnd(14)} ${seconds.toFixed(1).padStart(6)} s`;
}
