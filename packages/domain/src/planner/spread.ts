import { DAYS_PER_CATEGORY } from '../categories.ts';
import type { Day } from '../days.ts';

/** A category that still has work in it. */
export interface Stage {
  readonly openCount: number;
  /** The date that the user gave it, unless that has passed. */
  readonly fixedDate: Day | null;
}

/** The first and the last of a stage's days, as positions in a row of days. */
export interface Span {
  readonly first: number;
  readonly last: number;
}

/** An empty category still needs a day on which to be filled. */
const weightOf = ({ openCount }: Stage): number => Math.max(openCount, 1);

const totalWeight = (stages: readonly Stage[]): number =>
  stages.reduce((sum, stage) => sum + weightOf(stage), 0);

const limitsOf = (stages: readonly Stage[], positionOf: (day: Day) => number): number[] =>
  stages.map(({ fixedDate }) => (fixedDate ? positionOf(fixedDate) : Infinity));

/** Shares out the days after `after`, up to `last`, by weight. Short of days, stages share one. */
function share(stages: readonly Stage[], after: number, last: number): Span[] {
  const total = totalWeight(stages);
  let weight = 0;
  let previous = after;
  return stages.map((stage) => {
    weight += weightOf(stage);
    const end = Math.min(after + Math.ceil(((last - after) * weight) / total), last);
    const span = { first: Math.min(previous + 1, end), last: end };
    previous = end;
    return span;
  });
}

/**
 * Gives each stage its days out of `dayCount`. A fixed date ends its stage: the stages before it
 * share the days up to it, and those after it share the rest.
 */
export function spanStages(
  stages: readonly Stage[],
  dayCount: number,
  positionOf: (day: Day) => number,
): Span[] {
  const limits = limitsOf(stages, positionOf);
  const spans: Span[] = [];
  for (const [nth, { fixedDate }] of stages.entries()) {
    if (!fixedDate && nth < stages.length - 1) continue;
    const group = stages.slice(spans.length, nth + 1);
    const after = spans.at(-1)?.last ?? -1;
    // Once a fixed date has used up the plan's days, the rest go on at the plan's own pace.
    const overrun = after + Math.ceil((dayCount * totalWeight(group)) / totalWeight(stages));
    const end = after < dayCount - 1 ? dayCount - 1 : overrun;
    spans.push(...share(group, after, fixedDate ? Math.min(...limits.slice(nth)) : end));
  }
  return spans;
}

/** A week for each stage, unless a fixed date ends it sooner or later. */
export function weekEach(stages: readonly Stage[], positionOf: (day: Day) => number): Span[] {
  const limits = limitsOf(stages, positionOf);
  let previous = 0;
  return stages.map(({ fixedDate }, nth) => {
    previous = Math.min(fixedDate ? Infinity : previous + DAYS_PER_CATEGORY, ...limits.slice(nth));
    return { first: previous, last: previous };
  });
}

/** Spreads ids evenly and in order over a span, so that the last of them ends it. */
export function dealOut(
  ids: readonly string[],
  { first, last }: Span,
): { position: number; ids: string[] }[] {
  const length = last - first + 1;
  const dealtBefore = (offset: number): number => Math.floor((offset * ids.length) / length);
  return Array.from({ length }, (_, offset) => ({
    position: first + offset,
    ids: ids.slice(dealtBefore(offset), dealtBefore(offset + 1)),
  })).filter((hand) => hand.ids.length > 0);
}
