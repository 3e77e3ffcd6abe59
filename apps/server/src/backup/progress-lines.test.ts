import { expect, it } from 'vitest';
import { progressLines } from './progress-lines.ts';

it.for([
  { stepMs: 1, percents: [0, 100] },
  { stepMs: 25, percents: [0, 40, 80, 100] },
  { stepMs: 500, percents: [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100] },
])('prints $percents when each hundredth takes $stepMs ms', ({ stepMs, percents }) => {
  const lines: string[] = [];
  let done = 0;
  const progress = progressLines(
    'Restoring',
    (line) => lines.push(line),
    () => done * stepMs,
  );
  for (; done <= 100; done++) progress(done, 100);
  expect(lines).toEqual(percents.map((percent) => `Restoring: ${percent}%`));
});
