import {
  blankRecord,
  creationFields,
  recordTypes,
  fieldOf,
  isDeleted,
  parentIdOf,
  textFieldsOf,
  type Edit,
  type JourneyRecord,
} from '@tidy/domain';
import { CLOCK_TOLERANCE_MS, MAX_OVERWRITTEN } from './limits.ts';

/** An edit with its stamp, in epoch milliseconds. */
export type Change = Edit & { readonly at: number };

export type FindRecord = (id: string) => JourneyRecord | undefined;

export const isDeletion = ({ set }: Edit): boolean => 'deleted' in set && set.deleted === true;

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
  const stamps = Object.entries(record?.stamps ?? {});
  return Math.max(-1, ...stamps.map(([field, stamp]) => (field in set ? stamp : -1)));
}

/**
 * The latest stamp that the server takes for a change. It follows the stamps that the change must
 * beat, so that an edit on top of a value still wins after the server's clock has stepped back.
 */
export function latestStamp(record: JourneyRecord | undefined, set: object, now: number): number {
  return Math.max(now, stampSeen(record, set)) + CLOCK_TOLERANCE_MS;
}

function revived(record: JourneyRecord, at: number): JourneyRecord {
  const set = { deleted: false };
  return mergeFields(
    record,
    set,
    isDeleted(record) ? Math.max(at, stampSeen(record, set) + 1) : at,
  );
}

/**
 * Adding, moving or restoring a record brings its deleted ancestors back.
 * Those that are not deleted are stamped too, so
 * that an earlier deletion which is still on its way cannot hide the child either.
 */
export function revivedAncestors(
  find: FindRecord,
  child: JourneyRecord,
  at: number,
): JourneyRecord[] {
  const parentId = parentIdOf(child);
  const parent = parentId === null ? undefined : find(parentId);
  if (!parent || !recordTypes[parent.type].creation) return [];
  const after = revived(parent, at);
  return [...revivedAncestors(find, parent, at), ...(after === parent ? [] : [after])];
}

function blankFor({ type, id, at, set }: Change): JourneyRecord | undefined {
  const creates = creationFields(type)?.every((field) => field in set);
  return creates ? blankRecord(type, id, at) : undefined;
}

/** Leaves out a note whose `base` is no longer the record's text. Its device merges the two instead. */
function withoutStaleNote(record: JourneyRecord, { set, base }: Change): object {
  const isStale = typeof base?.notes === 'string' && base.notes !== fieldOf(record, 'notes');
  return isStale
    ? Object.fromEntries(Object.entries(set).filter(([field]) => field !== 'notes'))
    : set;
}

function alteredTexts(before: JourneyRecord, after: JourneyRecord): string[] {
  return textFieldsOf(before.type).filter(
    (field) => fieldOf(before, field) !== fieldOf(after, field),
  );
}

/** A hash of a replaced text. Its author's device recognises it, so the record need not keep the text. */
export function fingerprint(text: string): number {
  let hash = 0;
  for (let nth = 0; nth < text.length; nth += 1)
    hash = (hash * 31 + text.charCodeAt(nth)) % 2 ** 32;
  return hash;
}

/** Notes the texts that a change replaced without naming them in `base`, so that their authors get them back. */
function withOverwritten(
  before: JourneyRecord,
  after: JourneyRecord,
  change: Change,
): JourneyRecord {
  return alteredTexts(before, after).reduce((record, field) => {
    const [was, now] = [String(fieldOf(before, field)), String(fieldOf(after, field))];
    const all = [...(record.overwritten?.[field] ?? [])];
    if (field in before.stamps && change.base?.[field] !== was) all.push(fingerprint(was));
    if (all.length === 0) return record;
    const stillLost = all.filter((each) => each !== fingerprint(now)).slice(-MAX_OVERWRITTEN);
    return { ...record, overwritten: { ...record.overwritten, [field]: stillLost } };
  }, after);
}

/** Whether neither the record nor any above it is deleted. */
export function isAlive(find: FindRecord, id: string): boolean {
  const record = find(id);
  if (!record || isDeleted(record)) return false;
  const parentId = parentIdOf(record);
  return parentId === null || isAlive(find, parentId);
}

/**
 * The one merge of device and server: the records that a change alters, parents first. Work on
 * something that was deleted meanwhile brings it back, unless the sender may not revive anything.
 */
export function applyChange(find: FindRecord, change: Change, mayRevive = true): JourneyRecord[] {
  const existing = find(change.id);
  const start = existing ?? blankFor(change);
  if (!start) return [];

  const merged = mergeFields(start, withoutStaleNote(start, change), change.at);
  if (merged === existing) return [];
  const record = withOverwritten(start, merged, change);
  if (!mayRevive) return [record];

  const isMoved = parentIdOf(record) !== parentIdOf(start);
  const isWorkedOn = change.base && (isMoved || alteredTexts(start, record).length > 0);
  const revives = existing && isWorkedOn && !isDeletion(change) && !isAlive(find, record.id);
  const after = revives ? revived(record, change.at) : record;
  const arrives = isMoved || revives || (isDeleted(start) && !isDeleted(after));
  return arrives ? [...revivedAncestors(find, after, change.at), after] : [after];
}
