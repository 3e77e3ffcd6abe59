import { EARLIEST_DAY } from './days.ts';
import { orderByTime } from './order.ts';
import { MAX_PHOTOS_PER_PHASE } from './photos.ts';
import {
  fieldOf,
  MAX_BAGS,
  MAX_FAREWELLS,
  MAX_ITEMS,
  MAX_SUB_CATEGORIES,
  type JourneyRecord,
  type RecordOf,
  type RecordType,
} from './records.ts';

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

const MAX_SITTINGS = 10_000;
const MAX_CHECK_UPS = 500;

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

/** The fields with which a device creates a record of this type. Null when it cannot. */
export function creationFields(type: RecordType): string[] | null {
  const rule = creationRules[type];
  return rule?.byDevice ? [rule.parent.field, ...rule.byDevice.required] : null;
}

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(creationRules, type);
}

export function parentIdOf(record: JourneyRecord): string | null {
  const rule = creationRules[record.type];
  return rule && String(fieldOf(record, rule.parent.field));
}
