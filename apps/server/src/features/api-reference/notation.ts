import { type } from 'arktype';

const readSchema = type({
  'type?': 'string',
  'const?': 'unknown',
  'enum?': 'unknown[]',
  'anyOf?': 'unknown[]',
  'oneOf?': 'unknown[]',
  'items?': 'unknown',
  'properties?': 'Record<string, unknown>',
  'required?': 'string[]',
  'minimum?': 'number',
  'maximum?': 'number',
  'minLength?': 'number',
  'maxLength?': 'number',
  'maxItems?': 'number',
});

function range(min: number | undefined, max: number | undefined, unit = ''): string {
  if (min === undefined) return max === undefined ? '' : ` (up to ${max}${unit})`;
  return max === undefined ? ` (from ${min}${unit})` : ` (${min} to ${max}${unit})`;
}

/** A JSON Schema the way TypeScript would write it, with its bounds in brackets. */
export function notationOf(given: unknown, indent = ''): string {
  const schema = readSchema.assert(given);
  const { properties, required = [], items } = schema;
  const values = 'const' in schema ? [schema.const] : schema.enum;
  const branches = schema.anyOf ?? schema.oneOf;

  if (values) return values.map((value) => JSON.stringify(value)).join(' | ');
  if (branches) return branches.map((branch) => notationOf(branch, indent)).join(' | ');
  if (items) return `Array<${notationOf(items, indent)}>${range(undefined, schema.maxItems)}`;
  if (properties) {
    const inner = `${indent}  `;
    const lines = Object.entries(properties).map(
      ([name, value]) =>
        `${inner}${name}${required.includes(name) ? '' : '?'}: ${notationOf(value, inner)}\n`,
    );
    return `{\n${lines.join('')}${indent}}`;
  }
  const bounds = range(schema.minimum, schema.maximum);
  return `${schema.type ?? 'any'}${bounds}${range(schema.minLength, schema.maxLength, ' long')}`;
}
