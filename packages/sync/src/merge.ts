import {
  creationFields,
  creationRules,
  fieldOf,
  isDeleted,
  parentIdOf,
  type Edit,
  type JourneyRecord,
} from '@tidy/domain';

/** An edit with its stamp, in epoch milliseconds. */
export type Change = Edit & { readonly at: number };

export type FindRecord = (id: string) => JourneyRecord | undefined;

function wins(record: JourneyRecord, field: string, value: unknown, at: number): boolean {
  const stamp = record.stamps[field] ?? -1;
  return at === stamp ? JSON.stringify(value) > JSON.stringify(fieldOf(record, field)) : at > stamp;
}

/**
 * For each field the later stamp wins, and a tie goes to the greater value, so changes can be
 * repeated and reordered freely. Gives the same object when nothing in the change wins.
 */
export function mergeFields<R extends JourneyRecord>(record: R, set: object, at: number): R {
  const won = Object.entries(set).filter(([field, value]) => wins(record, field, value, at));
  if (won.length === 0) return record;
  return {
    ...record,
    fields: { ...record.fields, ...Object.fromEntries(won) },
    stamps: { ...record.stamps, ...Object.fromEntries(won.map(([field]) => [field, at])) },
  };
}

/** The latest stamp on the fields that `set` names, or -1. A new edit must be stamped above it. */
export function stampSeen(record: JourneyRecord | undefined, set: object): number {
  return Math.max(-1, ...Object.keys(set).map((field) => record?.stamps[field] ?? -1));
}

/**
 * A child that arrives brings its ancestors back. Those that are not deleted are stamped too, so
 * that an earlier deletion which is still on its way cannot hide the child either.
 */
export function revivedAncestors(
  find: FindRecord,
  child: JourneyRecord,
  at: number,
): JourneyRecord[] {
  const parentId = parentIdOf(child);
  const parent = parentId === null ? undefined : find(parentId);
  if (!parent || !creationRules[parent.type]) return [];
  const set = { deleted: false };
  const stamp = isDeleted(parent) ? Math.max(at, stampSeen(parent, set) + 1) : at;
  const revived = mergeFields(parent, set, stamp);
  return [...revivedAncestors(find, parent, at), ...(revived === parent ? [] : [revived])];
}

function blankFor({ type, id, at, set }: Change): JourneyRecord | undefined {
  const creates = creationFields(type)?.every((field) => field in set);
  return creates ? creationRules[type]?.byDevice?.blank(id, at) : undefined;
}

/** The one merge of device and server: the records that a change alters, parents first. */
export function applyChange(find: FindRecord, change: Change): JourneyRecord[] {
  const existing = find(change.id);
  const start = existing ?? blankFor(change);
  if (!start) return [];

  const merged = mergeFields(start, change.set, change.at);
  if (merged === existing) return [];
  const arrives = !existing || parentIdOf(merged) !== parentIdOf(existing);
  return arrives ? [...revivedAncestors(find, merged, change.at), merged] : [merged];
}
