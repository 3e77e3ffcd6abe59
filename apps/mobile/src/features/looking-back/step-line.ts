import { daysBetween, type Size } from '@tidy/domain';
import type { ProgressAgainstPlan, Tally } from '@tidy/domain/looking-back';

type Extent = Pick<ProgressAgainstPlan, 'from' | 'to' | 'itemCount'>;

/** An SVG path that rises on each tally's day, within a box whose top is every item. */
export function stepLine(
  tallies: readonly Tally[],
  { from, to, itemCount }: Extent,
  { width, height }: Size,
): { path: string; end: { x: number; y: number } } {
  const days = Math.max(1, daysBetween(from, to));
  const points = tallies.map(({ day, count }) => ({
    x: Math.round((width * daysBetween(from, day)) / days),
    y: Math.round(height * (1 - count / Math.max(1, itemCount))),
  }));
  return {
    path: `M0 ${height}${points.map(({ x, y }) => `H${x}V${y}`).join('')}`,
    end: points.at(-1) ?? { x: 0, y: height },
  };
}
