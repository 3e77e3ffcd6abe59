import type { Type } from 'arktype';
import type { InputProblem } from './problem.ts';

/** The part of JSON Schema that tells where a schema's lists and texts are. */
interface Shape {
  type?: unknown;
  enum?: readonly unknown[];
  anyOf?: readonly Shape[];
  oneOf?: readonly Shape[];
  properties?: Record<string, Shape>;
  items?: Shape;
  maxItems?: number;
  maxLength?: number;
}

interface LengthLimit {
  readonly of: 'list' | 'text';
  /** The keys that lead to it, where `*` stands for each member of a list. */
  readonly path: readonly string[];
  readonly max: number;
}

function limitsIn(shape: Shape, path: readonly string[]): LengthLimit[] {
  const { maxItems = Infinity, maxLength = Infinity, items = {}, properties = {} } = shape;
  const options = shape.anyOf ?? shape.oneOf;
  if (options) return options.flatMap((option) => limitsIn(option, path));
  if (shape.type === 'string' && !shape.enum && !('const' in shape))
    return [{ of: 'text', path, max: maxLength }];
  if (shape.type === 'array') {
    return [{ of: 'list', path, max: maxItems }, ...limitsIn(items, [...path, '*'])];
  }
  return Object.entries(properties).flatMap(([key, part]) => limitsIn(part, [...path, key]));
}

const knownLimits = new WeakMap<Type, LengthLimit[]>();

/** Every list and text that a schema takes, outer ones first. */
export function lengthLimitsOf(schema: Type): LengthLimit[] {
  const known = knownLimits.get(schema);
  if (known) return known;
  const shape: object = schema.in.toJsonSchema({ fallback: ({ base }) => base });
  const limits = limitsIn(shape, []);
  knownLimits.set(schema, limits);
  return limits;
}

function valuesAt(value: unknown, [key, ...rest]: readonly string[]): unknown[] {
  if (key === undefined) return [value];
  if (typeof value !== 'object' || value === null) return [];
  const parts: unknown[] = key === '*' ? Object.values(value) : [Reflect.get(value, key)];
  return parts.flatMap((part) => valuesAt(part, rest));
}

/**
 * To be asked before the schema itself. That notices a list that is too long as well, but then goes
 * on to collect the faults of all its members.
 */
export function overlongList(schema: Type, input: unknown): InputProblem | undefined {
  const passed = lengthLimitsOf(schema).find(
    ({ of, path, max }) =>
      of === 'list' &&
      valuesAt(input, path).some((each) => Array.isArray(each) && each.length > max),
  );
  if (!passed) return undefined;
  const field = passed.path.join('.');
  return { message: `${field} must hold at most ${passed.max} entries.`, field };
}
