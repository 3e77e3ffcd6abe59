import { type, type ArkErrors } from 'arktype';
import {
  creationFields,
  recordTypes,
  isDeleted,
  isRecordType,
  maySee,
  parentIdOf,
  type JourneyRecord,
  type Edit,
  type EditOf,
  type RecordType,
  type Role,
} from '@tidy/domain';
import {
  firstProblem,
  id,
  overlongList,
  settableFields,
  type InputProblem,
} from '@tidy/domain/schemas';
import { MAX_RECORDS, MAX_TEXT_LENGTH } from '../limits.ts';
import { isAlive, type Change } from '../merge.ts';
import type { RefusalCode, SentChange } from '../protocol.ts';
import { BASE_RULE, isBase } from './base.ts';
import { deletesUnseenWork } from './deletion.ts';
import type { LoadedRows } from './loaded-rows.ts';
import { PendingWrite, type JourneyWrite } from './pending-write.ts';
import { readsToWrite, type Reads } from './reads.ts';
import { mayWrite, withDoneBy, type Sender } from './senders.ts';
import { textLengthOf } from './totals.ts';

export interface RefusalReason<Code = Exclude<RefusalCode, 'changed'>> extends InputProblem {
  readonly code: Code;
}

const invalid = (problem: InputProblem): RefusalReason => ({ code: 'invalid_input', ...problem });

const setParsers: { [T in RecordType]: (set: unknown) => EditOf<T>['set'] | ArkErrors } =
  settableFields;

function parseEdit<T extends RecordType>(kind: T, sent: SentChange): Edit<T> | ArkErrors {
  const set = setParsers[kind](sent.set);
  if (set instanceof type.errors) return set;
  const edit: Edit<T> = { type: kind, id: sent.id, set };
  return edit;
}

function parse(sent: SentChange): Change | RefusalReason {
  if (!isRecordType(sent.type)) {
    const known = Object.keys(settableFields).join(', ');
    return invalid({ message: `type must be one of ${known}.`, field: 'type' });
  }
  if (!id.allows(sent.id)) {
    return invalid({ message: 'id must be a UUID in lower case.', field: 'id' });
  }
  const { at, base } = sent;
  if (!isBase(base)) return invalid({ message: BASE_RULE, field: 'base' });
  const overlong = overlongList(settableFields[sent.type], sent.set);
  if (overlong) return invalid(overlong);
  const edit = parseEdit(sent.type, sent);
  return edit instanceof type.errors ? invalid(firstProblem(edit, 'set')) : { ...edit, at, base };
}

function notFound(
  pending: PendingWrite,
  recordId: string,
  what: string,
  field: string,
): RefusalReason {
  return pending.isErased(recordId)
    ? { code: 'erased', message: `That ${what} was deleted long ago and is gone.`, field }
    : { code: 'not_found', message: `This journey has no ${what} with that id.`, field };
}

function missingParent(pending: PendingWrite, record: JourneyRecord): RefusalReason | null {
  const parent = recordTypes[record.type].creation?.parent;
  const parentId = parentIdOf(record);
  if (!parent || parentId === null || pending.find(parentId)?.type === parent.type) return null;
  return notFound(pending, parentId, parent.type, parent.field);
}

/** Undo and a new record pass the same check. */
function passedLimit(
  pending: PendingWrite,
  record: JourneyRecord,
  textAllowed: number,
): RefusalReason | null {
  const before = pending.find(record.id);
  if (!before && pending.totals.records >= MAX_RECORDS) {
    return { code: 'journey_full', message: `A journey holds up to ${MAX_RECORDS} records.` };
  }
  const growth = textLengthOf(record) - textLengthOf(before);
  if (growth > 0 && pending.totals.textLength + growth > MAX_TEXT_LENGTH) {
    return { code: 'journey_full', message: 'This journey holds as much text as it can.' };
  }
  if (growth > 0 && pending.totals.textLength + growth > textAllowed) {
    return {
      code: 'journey_full',
      message: "The owner's account has no room for more photos and text.",
    };
  }
  const limit = recordTypes[record.type].creation?.limit;
  const arrives = !isDeleted(record) && (!before || isDeleted(before));
  if (!limit || !arrives || pending.countLike(record) < limit.count) return null;
  const most = `up to ${limit.count} records of the type ${record.type}`;
  return limit.per === undefined
    ? { code: 'journey_full', message: `A journey holds ${most}.` }
    : { code: 'no_room', message: `There can be ${most} for each ${limit.per.join(' and ')}.` };
}

function noTarget(pending: PendingWrite, { type: kind, id: recordId }: Change): RefusalReason {
  const reason = notFound(pending, recordId, kind, 'id');
  const needed = reason.code === 'not_found' && creationFields(kind)?.join(' and ');
  return needed ? { ...reason, message: `${reason.message} A new one needs ${needed}.` } : reason;
}

function forbidden(role: Role): RefusalReason {
  const message =
    role === 'watcher'
      ? 'You only watch this journey, and cannot change it.'
      : "Only the journey's owner can make that change.";
  return { code: 'forbidden', message };
}

const CHANGED: RefusalReason<RefusalCode> = {
  code: 'changed',
  message: 'It was not deleted, because it holds something that is not in base.',
  field: 'base',
};

/** Applies one of a device's changes, or says why not. */
export function applyOrRefuse(
  pending: PendingWrite,
  sent: SentChange,
  sender: Sender,
  textAllowed: number,
): RefusalReason<RefusalCode> | null {
  const parsed = parse(sent);
  if ('code' in parsed) return parsed;
  if (!maySee(sender.role, parsed.type)) return forbidden(sender.role);
  const isOtherType = (pending.find(parsed.id)?.type ?? parsed.type) !== parsed.type;
  if (isOtherType || pending.isErased(parsed.id) || pending.isHidden(parsed.id)) {
    return noTarget(pending, parsed);
  }
  const change = withDoneBy(pending, parsed, sender);
  const after = pending.alteredBy(change).at(-1) ?? pending.find(change.id);
  if (!after) return noTarget(pending, change);
  if (!mayWrite(pending, sender, after)) return forbidden(sender.role);
  if (isDeleted(after) && deletesUnseenWork(pending, change)) return CHANGED;
  const reason = missingParent(pending, after) ?? passedLimit(pending, after, textAllowed);
  if (!reason) pending.apply(change);
  return reason;
}

export function readsToAdd({ type: kind, id: recordId, fields }: JourneyRecord): Reads {
  return readsToWrite([{ type: kind, id: recordId, set: fields }]);
}

/** The write that adds a record of the server's making. It is empty if the record is there already. */
export function addRecord(
  loaded: LoadedRows,
  record: JourneyRecord,
  now: number,
  role: Role = 'owner',
): JourneyWrite | RefusalReason {
  const pending = new PendingWrite(loaded, role);
  const existing = pending.find(record.id);
  if (pending.isHidden(record.id) || (existing && existing.type !== record.type)) {
    return invalid({ message: 'id is in use.', field: 'id' });
  }
  if (existing) return pending.finish();
  if (pending.isErased(record.id)) return notFound(pending, record.id, record.type, 'id');
  const reason = missingParent(pending, record) ?? passedLimit(pending, record, Infinity);
  if (reason) return reason;
  pending.add(record, now);
  // A guest's photo revives nothing. It is refused, so that their device keeps it and says so.
  if (!isAlive(pending.find, record.id))
    return { code: 'erased', message: 'That item was deleted.' };
  return pending.finish();
}
