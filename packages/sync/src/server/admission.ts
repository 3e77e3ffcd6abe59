import { type, type ArkErrors } from 'arktype';
import {
  creationRules,
  isDeleted,
  isRecordType,
  type CreationRule,
  type Edit,
  type EditOf,
  type RecordType,
} from '@tidy/domain';
import { firstProblem, id, settableFields, type InputProblem } from '@tidy/domain/schemas';
import { MAX_RECORDS } from '../limits.ts';
import { applyChange, missingToCreate, type Change } from '../merge.ts';
import type { RefusalCode, SentChange } from '../protocol.ts';
import type { Draft } from './draft.ts';

export interface Objection extends InputProblem {
  readonly code: RefusalCode;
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

function parse(sent: SentChange): Change | Objection {
  if (!isRecordType(sent.type)) {
    const known = Object.keys(settableFields).join(', ');
    return invalid({ message: `type must be one of ${known}.`, field: 'type' });
  }
  if (!id.allows(sent.id)) {
    return invalid({ message: 'id must be a UUID in lower case.', field: 'id' });
  }
  const edit = parseEdit(sent.type, sent);
  return edit instanceof type.errors
    ? invalid(firstProblem(edit, 'set'))
    : { ...edit, at: sent.at };
}

function absence(draft: Draft, recordId: string, what: string, field: string): Objection {
  return draft.isErased(recordId)
    ? { code: 'erased', message: `That ${what} was deleted long ago and is gone.`, field }
    : { code: 'not_found', message: `This journey has no ${what} with that id.`, field };
}

function targetObjection(draft: Draft, change: Change): Objection | null {
  const existing = draft.find(change.id);
  if (existing?.type === change.type) return null;
  const gone = absence(draft, change.id, change.type, 'id');
  if (existing || gone.code === 'erased' || !creationRules[change.type]) return gone;
  const missing = missingToCreate(change);
  if (missing.length === 0) return null;
  return { ...gone, message: `${gone.message} A new one needs ${missing.join(' and ')}.` };
}

function parentObjection(draft: Draft, change: Change, { parent }: CreationRule): Objection | null {
  const set: Readonly<Record<string, unknown>> = change.set;
  const parentId = set[parent.field];
  if (typeof parentId !== 'string' || draft.find(parentId)?.type === parent.type) return null;
  return absence(draft, parentId, parent.type, parent.field);
}

/** Undo and a new record pass the same check. */
function roomObjection(draft: Draft, change: Change, { limit }: CreationRule): Objection | null {
  const before = draft.find(change.id);
  if (!before && draft.size >= MAX_RECORDS) {
    return { code: 'journey_full', message: `A journey holds up to ${MAX_RECORDS} records.` };
  }
  if (before && !isDeleted(before)) return null;
  const after = applyChange(draft.find, change).at(-1);
  if (!after || isDeleted(after) || draft.liveCount(change.type) < limit) return null;
  return {
    code: 'journey_full',
    message: `A journey holds up to ${limit} records of the type ${change.type}.`,
  };
}

/** Applies a device's change to the draft, or says why not. A locked category is never a reason. */
export function admit(draft: Draft, sent: SentChange): Objection | null {
  const change = parse(sent);
  if ('code' in change) return change;
  const rule = creationRules[change.type];
  const objection =
    targetObjection(draft, change) ??
    (rule && (parentObjection(draft, change, rule) ?? roomObjection(draft, change, rule)));
  if (!objection) draft.apply(change);
  return objection;
}
