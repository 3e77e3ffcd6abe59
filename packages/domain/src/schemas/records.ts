import { type, type Type } from 'arktype';
import { fromRecordTypes, type RecordType } from '../record-types/all.ts';
import type { EditOf, FieldsOf, RecordLists } from '../records.ts';
import { schemaParts } from './parts.ts';
import { text } from './values.ts';

/**
 * The fields of each type of record in a journey. Limits on text apply only to changes: an app
 * that held a newer server's records to its own limits could never sync again.
 */
export const recordFields = fromRecordTypes<{ [T in RecordType]: Type<FieldsOf<T>> }>(
  (name, { fields }) => [name, fields(schemaParts)],
);

const anyFields: Record<RecordType, Type<object>> = recordFields;

/** Gives some fields another schema. Their names are known only at run time. */
function replaced(fields: Type<object>, others: object): Type<object> {
  return fields.merge(type.object.and(type.raw(others)));
}

/** What a change may set. */
export const settableFields = fromRecordTypes<{ [T in RecordType]: Type<EditOf<T>['set']> }>(
  (name, declaration) => {
    const fields = declaration.settable?.(anyFields[name], schemaParts) ?? anyFields[name];
    const texts = Object.entries(declaration.texts ?? {}).map(
      ([field, rule]) => [field, rule && text(rule)] as const,
    );
    return [name, replaced(fields, Object.fromEntries(texts)).partial().onUndeclaredKey('reject')];
  },
);

/** As a server may send them. A newer one may have more choices, which pass as text. */
export const sentFields = fromRecordTypes<Record<RecordType, Type<object>>>((name, { choice }) => {
  const fields = anyFields[name].onDeepUndeclaredKey('ignore');
  if (!choice) return [name, fields];
  const isOptional = fields.props.some(
    ({ key, kind }) => key === choice.field && kind === 'optional',
  );
  const anyChoice = { [isOptional ? `${choice.field}?` : choice.field]: type.string };
  return [name, replaced(fields, anyChoice)];
});

/** The lists in a journey's view. They leave out `planId`, which is always the journey's id. */
export const listViews = fromRecordTypes<{ [List in keyof RecordLists]: Type<RecordLists[List]> }>(
  (name, { listedAs }) => {
    if (!listedAs) return null;
    const all = type({ deleted: 'boolean', planId: 'string', id: 'string' }).merge(anyFields[name]);
    return [listedAs, all.omit('deleted', 'planId').array()];
  },
);
