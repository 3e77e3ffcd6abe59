import { SECOND } from '../durations.ts';
import type { Progress } from './format.ts';

/** A line at each tenth of the way, but at most one a second, suits a terminal and a log alike. */
export function progressLines(
  label: string,
  print: (line: string) => void,
  clock = Date.now,
): Progress {
  let shown = { tenths: -1, at: -Infinity };
  return (done, total) => {
    const tenths = total === 0 ? 10 : Math.floor((10 * done) / total);
    if (tenths <= shown.tenths || (tenths < 10 && clock() - shown.at < SECOND)) return;
    shown = { tenths, at: clock() };
    print(`${label}: ${tenths * 10}%`);
  };
}
