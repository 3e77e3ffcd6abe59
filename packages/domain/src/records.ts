import { orderByTime } from './order.ts';
import type { recordFields, settableFields } from './schemas/records.ts';

export type RecordType = keyof typeof recordFields;
export type FieldsOf<T extends RecordType> = (typeof recordFields)[T]['infer'];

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

/** What sync needs to know about a type of record that devices create. */
export interface CreationRule<T extends RecordType = RecordType> {
  readonly parent: { readonly type: RecordType; readonly field: string };
  /** What a new record needs beside its parent. */
  readonly required: readonly string[];
  /** How many of them a journey holds, not counting deleted ones. */
  readonly limit: number;
  readonly blank: (id: string, createdAt: number) => Extract<JourneyRecord, { type: T }>;
}

export const MAX_ITEMS = 5000;
export const MAX_SUB_CATEGORIES = 500;

/** Null for the types that exist from the start of a journey and are never deleted. */
export const creationRules = {
  plan: null,
  category: null,
  subCategory: {
    parent: { type: 'category', field: 'categoryId' },
    required: ['name'],
    limit: MAX_SUB_CATEGORIES,
    blank: (id, createdAt): RecordOf<'subCategory'> => ({
      type: 'subCategory',
      id,
      stamps: {},
      fields: {
        categoryId: '',
        name: '',
        templateKey: null,
        order: orderByTime(createdAt),
        deleted: false,
      },
    }),
  },
  item: {
    parent: { type: 'subCategory', field: 'subCategoryId' },
    required: ['title'],
    limit: MAX_ITEMS,
    blank: (id, createdAt): RecordOf<'item'> => ({
      type: 'item',
      id,
      stamps: {},
      fields: {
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
      },
    }),
  },
} satisfies { [T in RecordType]: CreationRule<T> | null };

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(creationRules, type);
}

/** A field by a name that is only known at run time. */
export function fieldOf(record: JourneyRecord, name: string): unknown {
  const fields: Readonly<Record<string, unknown>> = record.fields;
  return fields[name];
}

export function isDeleted(record: JourneyRecord): boolean {
  return fieldOf(record, 'deleted') === true;
}

export function parentIdOf(record: JourneyRecord): string | null {
  const rule = creationRules[record.type];
  return rule && String(fieldOf(record, rule.parent.field));
}
