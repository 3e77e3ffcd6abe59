import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

export interface Ordered {
  readonly id: string;
  /** A fractional index: a key that sorts as text, with room between any two. */
  readonly order: string;
}

export function compareOrder(a: Ordered, b: Ordered): number {
  if (a.order !== b.order) return a.order < b.order ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

export function isOrderKey(key: string): boolean {
  if (!/^[0-9A-Za-z]{2,1000}$/.test(key)) return false;
  try {
    generateKeyBetween(key, null);
    return true;
  } catch {
    return false;
  }
}

export function withOrderKeys<Row>(rows: readonly Row[]): (Row & { order: string })[] {
  let order: string | null = null;
  return rows.map((row) => {
    order = generateKeyBetween(order, null);
    return { ...row, order };
  });
}

export function orderAfter(siblings: readonly Ordered[]): string {
  return generateKeyBetween(siblings[siblings.length - 1]?.order ?? null, null);
}

/** For a record made without a key: after all that came earlier, without looking at any of them. */
export function orderByTime(epochMs: number): string {
  return `m${String(epochMs).padStart(13, '0')}`;
}

/**
 * The keys that put `id` at `index` of a sorted list. Two devices can give two rows the same key,
 * which leaves no room between them; the later of such rows then get new keys too.
 */
export function placeAt(list: readonly Ordered[], id: string, index: number): Ordered[] {
  const others = list.filter((row) => row.id !== id);
  const position = Math.max(0, Math.min(index, others.length));
  const lower = others[position - 1]?.order ?? null;
  const tied = others.slice(position).filter((row) => row.order === lower);
  const upper = others[position + tied.length]?.order ?? null;
  return generateNKeysBetween(lower, upper, 1 + tied.length).map((order, nth) => ({
    id: tied[nth - 1]?.id ?? id,
    order,
  }));
}
