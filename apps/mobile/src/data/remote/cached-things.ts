// The same post or member appears in many cached replies. These functions change every copy, by its
// id.

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Gives the thing to keep in its place, or undefined to take it out of its list. */
type Change = (thing: Record<string, unknown>) => unknown;

export function changeThing(data: unknown, id: string, change: Change): unknown {
  if (Array.isArray(data)) {
    return data.map((each) => changeThing(each, id, change)).filter((each) => each !== undefined);
  }
  if (!isRecord(data)) return data;
  if (data.id === id) return change(data);
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, changeThing(value, id, change) ?? value]),
  );
}

/** Sets only the fields that a copy has: an author has no follower count, while a profile does. */
export const withFields =
  (fields: object): Change =>
  (thing) => ({
    ...thing,
    ...Object.fromEntries(Object.entries(fields).filter(([key]) => key in thing)),
  });
