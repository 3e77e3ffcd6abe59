import { EVERY_WEEKDAY } from './choices.ts';
import { EARLIEST_DAY } from './days.ts';
import { orderByTime } from './order.ts';
import { MAX_PHOTOS_PER_PHASE } from './photos.ts';
import type { recordFields, settableFields } from './schemas/records.ts';

export type RecordType = keyof typeof recordFields;
export type FieldsOf<T extends RecordType> = (typeof recordFields)[T]['infer'];
export type PlanFields = Required<FieldsOf<'plan'>>;

/** When each field was last set, in epoch milliseconds. A field at its default has no stamp. */
export type Stamps = Readonly<Record<string, number>>;

export interface RecordOf<T extends RecordType> {
  readonly type: T;
  readonly id: string;
  readonly fields: Readonly<FieldsOf<T>>;
  readonly stamps: Stamps;
}

export interface EditOf<T extends RecordType> {
  readonly type: T;
  readonly id: string;
  readonly set: (typeof settableFields)[T]['infer'];
}

export type JourneyRecord = { [T in RecordType]: RecordOf<T> }[RecordType];

/** New values for some fields of one record. An edit to an id that is not there yet creates it. */
export type Edit<Of extends RecordType = RecordType> = { [T in Of]: EditOf<T> }[Of];

/** What sync needs to know about a type of record that is added to a journey, and deleted. */
export interface CreationRule<T extends RecordType = RecordType> {
  readonly parent: { readonly type: RecordType; readonly field: string };
  /** How many may stand at once in a journey, or among those that agree on the fields `per`. */
  readonly limit: { readonly count: number; readonly per: readonly string[] };
  /** Null for a type that only the server creates. */
  readonly byDevice: {
    /** What a new record needs beside its parent. */
    readonly required: readonly string[];
    readonly blank: (id: string, createdAt: number) => Extract<JourneyRecord, { type: T }>;
  } | null;
}

export const MAX_ITEMS = 5000;
export const MAX_SUB_CATEGORIES = 500;
const MAX_SITTINGS = 10_000;
export const MAX_BAGS = 2000;
const MAX_CHECK_UPS = 500;
export const MAX_FAREWELLS = 1000;

type Added<T extends RecordType> = Required<
  Pick<
    FieldsOf<T>,
    {
      [F in keyof FieldsOf<T>]-?: object extends Pick<FieldsOf<T>, F> ? F : never;
    }[keyof FieldsOf<T>]
  >
>;

/** The values of optional fields until someone sets them, so older stored records need no change. */
export const addedFields: { readonly plan: Added<'plan'>; readonly item: Added<'item'> } = {
  plan: {
    pace: 'weekEach',
    finishDate: null,
    weekdays: EVERY_WEEKDAY,
    pause: null,
    schedule: null,
    komonoAnswers: null,
    checkUpsOn: true,
  },
  item: { assigneeId: null, doneBy: null, home: '' },
};

export function blankSubCategory(id: string, createdAt: number): RecordOf<'subCategory'> {
  const order = orderByTime(createdAt);
  const fields = { categoryId: '', name: '', templateKey: null, order, deleted: false };
  return { type: 'subCategory', id, stamps: {}, fields };
}

export function blankItem(id: string, createdAt: number): RecordOf<'item'> {
  const fields = {
    subCategoryId: '',
    title: '',
    notes: '',
    noteLineage: [],
    done: false,
    doneAt: null,
    noneOwned: false,
    reminderOn: true,
    dueDate: null,
    plannedDate: null,
    templateKey: null,
    order: orderByTime(createdAt),
    deleted: false,
  };
  return { type: 'item', id, stamps: {}, fields };
}

function blankSitting(id: string, createdAt: number): RecordOf<'sitting'> {
  const startedAt = new Date(createdAt).toISOString();
  const fields = { itemId: '', startedAt, seconds: 0, kept: 0, letGo: 0, deleted: false };
  return { type: 'sitting', id, stamps: {}, fields };
}

const blankBag = (id: string): RecordOf<'bag'> => ({
  type: 'bag',
  id,
  stamps: {},
  fields: {
    planId: '',
    label: '',
    destination: 'donate',
    leaveBy: EARLIEST_DAY,
    goneAt: null,
    deleted: false,
  },
});

const blankCheckUp = (id: string): RecordOf<'checkUp'> => ({
  type: 'checkUp',
  id,
  stamps: {},
  fields: { categoryId: '', dueDate: EARLIEST_DAY, answer: 'skipped', deleted: false },
});

function blankFarewell(id: string, createdAt: number): RecordOf<'farewell'> {
  const madeAt = new Date(createdAt).toISOString();
  const fields = { planId: '', line: '', madeAt, deleted: false };
  return { type: 'farewell', id, stamps: {}, fields };
}

/** Null for the types that exist from the start of a journey and are never deleted. */
export const creationRules: { readonly [T in RecordType]: CreationRule<T> | null } = {
  plan: null,
  category: null,
  subCategory: {
    parent: { type: 'category', field: 'categoryId' },
    limit: { count: MAX_SUB_CATEGORIES, per: [] },
    byDevice: { required: ['name'], blank: blankSubCategory },
  },
  item: {
    parent: { type: 'subCategory', field: 'subCategoryId' },
    limit: { count: MAX_ITEMS, per: [] },
    byDevice: { required: ['title'], blank: blankItem },
  },
  photo: {
    parent: { type: 'item', field: 'itemId' },
    limit: { count: MAX_PHOTOS_PER_PHASE, per: ['itemId', 'phase'] },
    byDevice: null,
  },
  sitting: {
    parent: { type: 'item', field: 'itemId' },
    limit: { count: MAX_SITTINGS, per: [] },
    byDevice: { required: ['startedAt'], blank: blankSitting },
  },
  bag: {
    parent: { type: 'plan', field: 'planId' },
    limit: { count: MAX_BAGS, per: [] },
    byDevice: { required: ['destination', 'leaveBy'], blank: blankBag },
  },
  checkUp: {
    parent: { type: 'category', field: 'categoryId' },
    limit: { count: MAX_CHECK_UPS, per: [] },
    byDevice: { required: ['dueDate', 'answer'], blank: blankCheckUp },
  },
  farewell: {
    parent: { type: 'plan', field: 'planId' },
    limit: { count: MAX_FAREWELLS, per: [] },
    byDevice: { required: ['madeAt'], blank: blankFarewell },
  },
  farewellPhoto: {
    parent: { type: 'farewell', field: 'farewellId' },
    limit: { count: 1, per: ['farewellId'] },
    byDevice: null,
  },
};

/** Records of these types are the journey's owner's alone: no other member may read or write one. */
export function isPrivateType(type: string): boolean {
  return type === 'farewell' || type === 'farewellPhoto';
}

/** The entry of a stored image, which only an upload creates. */
export type PhotoRecord = RecordOf<'photo'> | RecordOf<'farewellPhoto'>;

export function isPhotoRecord(record: JourneyRecord): record is PhotoRecord {
  return record.type === 'photo' || record.type === 'farewellPhoto';
}

/** The fields with which a device creates a record of this type. Null when it cannot. */
export function creationFields(type: RecordType): string[] | null {
  const rule = creationRules[type];
  return rule?.byDevice ? [rule.parent.field, ...rule.byDevice.required] : null;
}

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(creationRules, type);
}

/** A field by a name that is only known at run time. */
export function fieldOf(record: JourneyRecord, name: string): unknown {
  const fields: Readonly<Record<string, unknown>> = record.fields;
  if (name in fields) return fields[name];
  const added: Partial<Record<RecordType, Readonly<Record<string, unknown>>>> = addedFields;
  return added[record.type]?.[name];
}

export function isDeleted(record: JourneyRecord): boolean {
  return fieldOf(record, 'deleted') === true;
}

export function parentIdOf(record: JourneyRecord): string | null {
  const rule = creationRules[record.type];
  return rule && String(fieldOf(record, rule.parent.field));
}
