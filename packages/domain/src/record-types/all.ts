import type { Type } from 'arktype';
import { bag } from './bag.ts';
import { checkUp } from './check-up.ts';
import { category, item, subCategory } from './checklist.ts';
import type { RecordDeclaration } from './declaration.ts';
import { farewell, farewellPhoto } from './farewell.ts';
import { photo } from './photo.ts';
import { plan } from './plan.ts';
import { sitting } from './sitting.ts';

/** Every type of record in a journey, parents before their children. */
const declarations = {
  plan,
  category,
  subCategory,
  item,
  photo,
  sitting,
  bag,
  checkUp,
  farewell,
  farewellPhoto,
};

export type RecordType = keyof typeof declarations;

/** One type's declaration, with its exact fields. */
export type Declared<T extends RecordType> = Required<(typeof declarations)[T]>;

type AnyDeclaration = RecordDeclaration<Type<object>, Type<object>, string, object, string, string>;

/** The declarations, for code that treats all types alike. */
export const recordTypes: Readonly<Record<RecordType, AnyDeclaration>> = declarations;

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordTypes, type);
}

export const RECORD_TYPES = Object.keys(recordTypes).filter(isRecordType);

/**
 * Builds an object from the declarations, with the entry that `entryOf` gives for each, if any.
 * TypeScript cannot follow a loop whose result has another type for each key, so the caller names
 * that type.
 */
export function fromRecordTypes<Result extends object>(
  entryOf: (type: RecordType, declaration: AnyDeclaration) => [string, unknown] | null,
): Result;
export function fromRecordTypes(
  entryOf: (type: RecordType, declaration: AnyDeclaration) => [string, unknown] | null,
): object {
  const entries = RECORD_TYPES.map((type) => entryOf(type, recordTypes[type]));
  return Object.fromEntries(entries.filter((entry) => entry !== null));
}
