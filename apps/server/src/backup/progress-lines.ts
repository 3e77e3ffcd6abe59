import type { Progress } from './format.ts';

/** A line at each tenth of the way, which suits a terminal and a log alike. */
export function progressLines(label: string, print: (line: string) => void): Progress {
  let shown = -1;
  return (done, total) => {
    const tenths = total === 0 ? 10 : Math.floor((10 * done) / total);
    if (tenths > shown) print(`${label}: ${(shown = tenths) * 10}%`);
  };
}
