import type { CategoryKind } from '../categories.ts';
import type { Item, Journey } from '../journey.ts';
import { itemsOf } from '../journey-queries.ts';
import { usualMinutes } from './sizes.ts';

/** The lengths of sitting on offer, in minutes. */
export const SITTING_LENGTHS = [15, 30, 60, 120] as const;

export interface Estimate {
  readonly item: Item;
  readonly kind: CategoryKind;
  /** What is left of it, in steps of five. */
  readonly minutes: number;
}

const STEP_MINUTES = 5;
/** Less than this was a look through the steps, and says nothing of the user's speed. */
const TELLING_MINUTES = 3;

function minutesSpent({ sittings }: Journey): Map<string, number> {
  const spent = new Map<string, number>();
  for (const { itemId, seconds } of sittings) {
    spent.set(itemId, (spent.get(itemId) ?? 0) + seconds / 60);
  }
  return spent;
}

/**
 * How many times the usual this user takes, as a geometric mean over their finished items. The
 * usual counts as one of them, so that a single odd sitting moves it only part of the way.
 */
function slowness({ categories }: Journey, spent: ReadonlyMap<string, number>): number {
  const logs = categories.flatMap((category) =>
    itemsOf(category).flatMap((item) => {
      const minutes = spent.get(item.id) ?? 0;
      if (!item.done || minutes < TELLING_MINUTES) return [];
      return [Math.log(minutes / usualMinutes(item, category.kind))];
    }),
  );
  return Math.exp(logs.reduce((sum, each) => sum + each, 0) / (logs.length + 1));
}

/** Every item that can be worked on now, soonest due first and then in list order. */
export function estimateOpenItems(journey: Journey): Estimate[] {
  const spent = minutesSpent(journey);
  const factor = slowness(journey, spent);
  function estimate(item: Item, kind: CategoryKind): Estimate {
    const whole = usualMinutes(item, kind) * factor;
    // An item that outlasts its estimate is still not nearly done.
    const left = Math.max(whole - (spent.get(item.id) ?? 0), whole / 3);
    return { item, kind, minutes: Math.max(1, Math.round(left / STEP_MINUTES)) * STEP_MINUTES };
  }
  return journey.categories
    .filter(({ status }) => status === 'active')
    .flatMap((category) =>
      itemsOf(category).flatMap((item) => (item.done ? [] : [estimate(item, category.kind)])),
    )
    .sort((a, b) => Date.parse(a.item.dueDate) - Date.parse(b.item.dueDate));
}

/** Those that fit in their given order, and then the rest from the smallest up. */
export function byFit(estimates: readonly Estimate[], available: number): Estimate[] {
  const excess = ({ minutes }: Estimate): number => Math.max(0, minutes - available);
  return [...estimates].sort((a, b) => excess(a) - excess(b));
}

/** The shortest sitting that has room for an item, or else the longest. */
export function lengthFor({ minutes }: Estimate): number {
  return SITTING_LENGTHS.find((length) => length >= minutes) ?? Math.max(...SITTING_LENGTHS);
}
