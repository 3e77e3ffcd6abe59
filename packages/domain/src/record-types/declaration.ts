import type { Type } from 'arktype';
import type { SchemaParts } from '../schemas/parts.ts';
import type { TextRule } from '../text.ts';

/** How records of a type are added to a journey. Such a type has a `deleted` field too. */
interface Creation<Fields, Field = string> {
  readonly parent: { readonly type: string; readonly field: Field };
  /** How many a journey may hold, or one parent among those that agree on the fields `per`. */
  readonly limit: { readonly count: number; readonly per?: readonly Field[] };
  /** Null for a type that only the server creates. */
  readonly byDevice: {
    /** What a new record needs beside its parent. */
    readonly required: readonly Field[];
    /** Its fields before the change that creates it is applied. */
    readonly blank: (createdAt: number) => Fields;
  } | null;
}

/** The rules of a record type that need no schema to be read. */
interface RecordRules<Fields = object, Field = string> {
  /** Left out for the types that a journey has from its start, and never deletes. */
  readonly creation?: Creation<Fields, Field>;
  /** A field with fixed choices, of which a newer server may know more. */
  readonly choice?: {
    readonly field: Field;
    readonly known: readonly unknown[];
    /** Shown in place of an unknown value. Without one, the record is not shown. */
    readonly fallback?: string;
  };
  /** What a helper may do. They leave alone whatever is not named here. */
  readonly helper?: {
    readonly sets?: readonly Field[];
    /** The further fields that a new record may have. Without them, a helper adds none. */
    readonly adds?: readonly Field[];
    /** Whether they may delete the records that name them in `addedBy`. */
    readonly deletesOwn?: true;
  };
  /** No guest may read or write one. */
  readonly isPrivate?: true;
}

export interface RecordDeclaration<
  Schema extends Type<object>,
  Settable,
  Text extends string,
  Defaults,
  List,
  Field = keyof Schema['infer'] & string,
> extends RecordRules<Schema['infer'], Field> {
  /**
   * The fields as they are stored. The schema's parts come as an argument, so that the app's first
   * screen can read a declaration without loading arktype.
   */
  readonly fields: (parts: SchemaParts) => Schema;
  /** What a change may set, where that is less than `fields`. */
  settable?(fields: Schema, parts: SchemaParts): Settable;
  /** The fields that people type into, with their limits. Sync never loses such text unseen. */
  readonly texts?: Readonly<Partial<Record<Text, TextRule>>>;
  /** The values of optional fields until someone sets them, so that older records need no change. */
  readonly defaults?: Defaults;
  /** Shows these records as a plain list of this name in the journey's view, and so in the export. */
  readonly listedAs?: List;
}

interface AwaitsRules<Schema extends Type<object>> {
  andRules<
    Settable extends Type<object> = Schema,
    Text extends keyof Schema['infer'] & string = never,
    Defaults extends Partial<Schema['infer']> = Partial<Schema['infer']>,
    List extends string = never,
  >(
    rules: Omit<RecordDeclaration<Schema, Settable, Text, Defaults, List>, 'fields'>,
  ): RecordDeclaration<Schema, Settable, Text, Defaults, List>;
}

/** Declares a type of record. It takes two calls, so that the rules are checked against the fields. */
export function recordWithFields<Schema extends Type<object>>(
  fields: (parts: SchemaParts) => Schema,
): AwaitsRules<Schema> {
  return { andRules: (rules) => ({ ...rules, fields }) };
}
