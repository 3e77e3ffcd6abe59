import { type, type ArkErrors } from 'arktype';
import {
  creationFields,
  creationRules,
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
import { deletesUnseenWork } from './deletion.ts';
import { Draft } from './draft.ts';
import { textLengthOf, type Ledger, type LedgerEntry } from './ledger.ts';
import { attributed, permitFor, type Sender } from './senders.ts';

export interface Objection<Code = Exclude<RefusalCode, 'changed'>> extends InputProblem {
  readonly code: Code;
}

const invalid = (problem: InputProblem): Objection => ({ code: 'invalid_input', ...problem });

const setParsers: { [T in RecordType]: (set: unknown) => EditOf<T>['set'] | ArkErrors } =
  settableFields;

function parseEdit<T extends RecordType>(kind: T, sent: SentChange): Edit<T> | ArkErrors {
  const set = setParsers[kind](sent.set);
  if (set instanceof type.errors) return set;
  const edit: Edit<T> = { type: kind, id: sent.id, set };
  return edit;
}

const isBase = (base: SentChange['base']): base is Change['base'] =>
  Object.values(base ?? {}).every((value) => value === null || typeof value === 'string');

function parse(sent: SentChange): Change | Objection {
  if (!isRecordType(sent.type)) {
    const known = Object.keys(settableFields).join(', ');
    return invalid({ message: `type must be one of ${known}.`, field: 'type' });
  }
  if (!id.allows(sent.id)) {
    return invalid({ message: 'id must be a UUID in lower case.', field: 'id' });
  }
  const { at, base } = sent;
  if (!isBase(base))
    return invalid({ message: 'base must hold only text or null.', field: 'base' });
  const overlong = overlongList(settableFields[sent.type], sent.set);
  if (overlong) return invalid(overlong);
  const edit = parseEdit(sent.type, sent);
  return edit instanceof type.errors ? invalid(firstProblem(edit, 'set')) : { ...edit, at, base };
}

function absence(draft: Draft, recordId: string, what: string, field: string): Objection {
  return draft.isErased(recordId)
    ? { code: 'erased', message: `That ${what} was deleted long ago and is gone.`, field }
    : { code: 'not_found', message: `This journey has no ${what} with that id.`, field };
}

function parentObjection(draft: Draft, record: JourneyRecord): Objection | null {
  const parent = creationRules[record.type]?.parent;
  const parentId = parentIdOf(record);
  if (!parent || parentId === null || draft.find(parentId)?.type === parent.type) return null;
  return absence(draft, parentId, parent.type, parent.field);
}

/** Undo and a new record pass the same check. */
function roomObjection(draft: Draft, record: JourneyRecord): Objection | null {
  const before = draft.find(record.id);
  if (!before && draft.size >= MAX_RECORDS) {
    return { code: 'journey_full', message: `A journey holds up to ${MAX_RECORDS} records.` };
  }
  const growth = textLengthOf(record) - textLengthOf(before);
  if (growth > 0 && draft.textLength + growth > MAX_TEXT_LENGTH) {
    return { code: 'journey_full', message: 'This journey holds as much text as it can.' };
  }
  if (growth > 0 && draft.textLength + growth > draft.textAllowed) {
    return {
      code: 'journey_full',
      message: "The owner's account has no room for more photos and text.",
    };
  }
  const limit = creationRules[record.type]?.limit;
  const arrives = !isDeleted(record) && (!before || isDeleted(before));
  if (!limit || !arrives || draft.countLike(record) < limit.count) return null;
  const most = `up to ${limit.count} records of the type ${record.type}`;
  return limit.per.length === 0
    ? { code: 'journey_full', message: `A journey holds ${most}.` }
    : { code: 'no_room', message: `There can be ${most} for each ${limit.per.join(' and ')}.` };
}

/** Why a record cannot stand in the journey as it is given. A locked category is no reason. */
function objectionTo(draft: Draft, record: JourneyRecord): Objection | null {
  return parentObjection(draft, record) ?? roomObjection(draft, record);
}

function noTarget(draft: Draft, { type: kind, id: recordId }: Change): Objection {
  const objection = absence(draft, recordId, kind, 'id');
  const needed = objection.code === 'not_found' && creationFields(kind)?.join(' and ');
  return needed
    ? { ...objection, message: `${objection.message} A new one needs ${needed}.` }
    : objection;
}

function forbidden(role: Role): Objection {
  const message =
    role === 'watcher'
      ? 'You only watch this journey, and cannot change it.'
      : "Only the journey's owner can make that change.";
  return { code: 'forbidden', message };
}

const CHANGED: Objection<RefusalCode> = {
  code: 'changed',
  message: 'It was not deleted, because it holds something that is not in base.',
  field: 'base',
};

/** For one request: applies each of a device's changes to the draft, or says why not. */
export function admission(
  draft: Draft,
  sender: Sender,
): (sent: SentChange) => Objection<RefusalCode> | null {
  const permits = permitFor(draft, sender);
  return (sent) => {
    const parsed = parse(sent);
    if ('code' in parsed) return parsed;
    if (!maySee(sender.role, parsed.type)) return forbidden(sender.role);
    const change = attributed(draft, parsed, sender);
    const after = draft.alteredBy(change).at(-1) ?? draft.find(change.id);
    if (after?.type !== change.type || draft.isErased(change.id) || draft.isHidden(change.id)) {
      return noTarget(draft, change);
    }
    if (!permits(after)) return forbidden(sender.role);
    if (isDeleted(after) && deletesUnseenWork(draft, change)) return CHANGED;
    const objection = objectionTo(draft, after);
    if (!objection) draft.apply(change);
    return objection;
  };
}

/** The entries that add a record of the server's making. None if it is there already. */
export function addRecord(
  ledger: Ledger,
  record: JourneyRecord,
  now: number,
  role: Role = 'owner',
): LedgerEntry[] | Objection {
  const draft = new Draft(ledger, role);
  if (draft.isHidden(record.id)) return invalid({ message: 'id is in use.', field: 'id' });
  const existing = draft.find(record.id);
  if (existing)
    return existing.type === record.type ? [] : invalid({ message: 'id is in use.', field: 'id' });
  if (draft.isErased(record.id)) return absence(draft, record.id, record.type, 'id');
  const objection = objectionTo(draft, record);
  if (objection) return objection;
  draft.add(record, now);
  // A guest's photo revives nothing. It is refused, so that their device keeps it and says so.
  if (!isAlive(draft.find, record.id)) return { code: 'erased', message: 'That item was deleted.' };
  return draft.finish().entries;
}
