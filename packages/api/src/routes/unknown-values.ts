import { type, type ArkError, type Type } from 'arktype';

type Path = readonly PropertyKey[];

function valueAt(data: unknown, path: Path): unknown {
  return path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), data);
}

function errorsIn(schema: Type, data: unknown): ArkError[] {
  const result = schema(data);
  return result instanceof type.errors ? [...result] : [];
}

const isUnknownValue = ({ code, data }: ArkError): boolean =>
  (code === 'discriminant' || code === 'unit') && typeof data === 'string';

/** For each error, removes the innermost entry of a list that holds it. */
function dropUnfitEntries(schema: Type, data: unknown): void {
  // All are found before any is removed, since a removal moves the entries after it.
  const unfit = errorsIn(schema, data).map((error) => {
    const path = [...error.path];
    const depth = path.findLastIndex((key) => typeof key === 'number');
    return [valueAt(data, path.slice(0, depth)), valueAt(data, path.slice(0, depth + 1))];
  });
  for (const [list, entry] of unfit) {
    if (Array.isArray(list) && list.includes(entry)) list.splice(list.indexOf(entry), 1);
  }
}

/**
 * Changes a newer server's reply so that this build can show it, and says whether that worked. An
 * enumerated value that the schema lacks becomes the field's `default`, or else null. Where neither
 * fits, its entry is left out of its list. So screens only ever meet values that they know.
 */
export function fitUnknownValues(schema: Type, data: unknown): boolean {
  const errors = errorsIn(schema, data);
  if (!errors.every(isUnknownValue)) return false;
  for (const { path, meta } of errors) {
    const keys = [...path];
    const key = keys.pop();
    if (key === undefined) return false;
    Reflect.set(Object(valueAt(data, keys)), key, meta?.default ?? null);
  }
  dropUnfitEntries(schema, data);
  return schema.allows(data);
}
