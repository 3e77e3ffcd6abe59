import { randomBytes, randomUUID } from 'node:crypto';
import type { Type } from 'arktype';
import type { Random } from './random.ts';

/** The part of JSON Schema that the route table uses. */
interface Shape {
  type?: unknown;
  const?: unknown;
  enum?: readonly unknown[];
  anyOf?: readonly Shape[];
  oneOf?: readonly Shape[];
  properties?: Record<string, Shape>;
  required?: readonly string[];
  items?: Shape;
  minimum?: number;
  maximum?: number;
}

const TRIES_FOR_VALID = 12;

const TEXTS = [
  'Socks',
  '  two\nlines ',
  '👨‍👩‍👧 ünï',
  `'); DROP TABLE users; --`,
  '%_\\',
  '<b>$1</b>',
  '\\u0000',
  'İß',
];
const DAYS = ['2027-03-01', '2028-02-29', '2000-01-01', '2100-12-31'];
const INSTANTS = [
  '2027-03-01T09:00:00Z',
  '2000-01-01T00:00+23:59',
  '2099-12-31T24:00:00.000000000-14:00',
];

/** JSON Schema says only "string" where a check of our own follows, so the name must hint. */
const HINTS: [RegExp, (random: Random) => string][] = [
  [/email/, () => `${randomUUID()}@example.com`],
  [/^code$/, () => '123456'],
  [/timeZone/, ({ pick }) => pick(['UTC', 'Asia/Kathmandu', 'Etc/GMT+12', 'US/Pacific', '+05:30'])],
  [/Date$/, ({ pick }) => pick(DAYS)],
  [/^at$|At$/, ({ pick }) => pick(INSTANTS)],
  [/cursor/, ({ pick }) => `${pick(['0', String(Date.now()), '99999999999999'])}_${randomUUID()}`],
  [/^token$/, () => randomBytes(32).toString('hex')],
  [/^order$/, ({ pick }) => pick(['a0', 'Zz', 'a0V'])],
  [/^name$/, ({ pick }) => pick(['privacy', 'rules', 'contact', '__proto__', 'constructor', '..'])],
  // Web Push is off, so nothing is ever sent there.
  [/endpoint/, () => `https://push.invalid/${randomUUID()}`],
  [/p256dh/, () => randomBytes(65).toString('base64url')],
  [/^auth$/, () => randomBytes(16).toString('base64url')],
];

const ODD_VALUES: unknown[] = [
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e300,
  [],
  [[]],
  {},
  { toString: 1 },
];
const ODD_TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', '__proto__', 'constructor', '%E0%A4%A'];
const LONG_TEXTS = ['x'.repeat(3000), '👍'.repeat(501), `a${'\u0301'.repeat(900)}`];
const ODD_DATES = ['0000-00-00', '2027-02-30', '275760-09-13T00:00:00Z'];
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const ODDITIES = [...ODD_VALUES, ...ODD_TEXTS, ...LONG_TEXTS, ...ODD_DATES, NIL_ID];

export interface Source {
  random: Random;
  /** An id for the field of that name: mostly of something that exists. */
  idFor: (field: string) => string;
}

function fromShape(shape: Shape, field: string, source: Source): unknown {
  const { random } = source;
  const options = shape.anyOf ?? shape.oneOf;
  if (options) return fromShape(random.pick(options), field, source);
  if ('const' in shape) return shape.const;
  if (shape.enum) return random.pick(shape.enum);
  switch (shape.type) {
    case 'object': {
      const given = Object.entries(shape.properties ?? {}).filter(
        ([name]) => shape.required?.includes(name) || random.chance(0.4),
      );
      return Object.fromEntries(given.map(([name, part]) => [name, fromShape(part, name, source)]));
    }
    case 'array':
      return Array.from({ length: random.below(4) }, () =>
        fromShape(shape.items ?? {}, field, source),
      );
    case 'integer':
    case 'number':
      return random.pick([shape.minimum ?? 0, 1, 2, shape.maximum ?? Date.now()]);
    case 'boolean':
      return random.chance(0.5);
    case 'string':
      if (/^id$|Ids?$/.test(field)) return source.idFor(field);
      return HINTS.find(([name]) => name.test(field))?.[1](random) ?? random.pick(TEXTS);
    default:
      return null;
  }
}

const shapes = new Map<Type, Shape>();

/** A value that the schema allows, or else the last try at one. */
export function validValue(schema: Type, source: Source): unknown {
  const described: object =
    shapes.get(schema) ?? schema.in.toJsonSchema({ dialect: null, fallback: ({ base }) => base });
  shapes.set(schema, described);
  for (let tries = 1; ; tries += 1) {
    const value = fromShape(described, '', source);
    if (tries === TRIES_FOR_VALID || schema.allows(value)) return value;
  }
}

export function entriesOf(value: unknown): [string, unknown][] {
  return value instanceof Object ? Object.entries(value) : [];
}

/** The same value with one part replaced, left out, doubled or added. */
export function nearly(value: unknown, random: Random): unknown {
  const odd = (): unknown => ODDITIES[random.below(ODDITIES.length)];
  if (typeof value === 'string' && random.chance(0.4)) {
    return random.pick([
      `${value}\0`,
      `${value}\ud800`,
      `${value}\n`,
      value.toUpperCase(),
      value.slice(1),
    ]);
  }
  if (!(value instanceof Object) || random.chance(0.05)) return odd();
  const entries = entriesOf(value);
  const chosen = random.below(entries.length);
  const changed = entries.map(
    ([key, part], index) => [key, index === chosen ? nearly(part, random) : part] as const,
  );
  const result = random.pick([
    ...Array.from({ length: 5 }, () => changed),
    entries.toSpliced(chosen, 1),
    [...entries, ...entries],
    [...entries, [random.pick(['extra', '__proto__', 'constructor', '\0']), odd()] as const],
  ]);
  return Array.isArray(value) ? result.map(([, part]) => part) : Object.fromEntries(result);
}
