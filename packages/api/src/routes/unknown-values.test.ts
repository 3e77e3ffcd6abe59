import { type } from 'arktype';
import { expect, it } from 'vitest';
import { fitUnknownValues, routes } from './index.ts';

const entry = type({ id: 'number', tag: "'a' | 'b' | null", marks: "('x' | 'y')[]" }).and(
  type.or({ kind: "'plain'", payload: 'null' }, { kind: "'rich'", payload: { tone: "'p' | 'q'" } }),
);
const list = type({ items: entry.array() });
const plain = { id: 1, tag: 'a', marks: [], kind: 'plain', payload: null };

it('keeps all of a list that it can show', () => {
  const data = {
    items: [
      { ...plain, kind: 'poll', payload: { options: [] } },
      { ...plain, tag: 'c', marks: ['z', 'x', 'z'] },
      { ...plain, kind: 'rich', payload: { tone: 'r' } },
      plain,
    ],
  };
  expect(fitUnknownValues(list, data)).toBe(true);
  expect(data.items).toEqual([{ ...plain, tag: null, marks: ['x'] }, plain]);
});

it.each([[{ items: [{ ...plain, id: 'one' }] }], [{ items: [{}] }], [{}], ['<html>']])(
  'does not make %j fit, which has another shape',
  (data) => expect(fitUnknownValues(list, data)).toBe(false),
);

/** The enumerated fields in which a new value would make the whole reply unreadable. */
function closedFields(schema, path = '') {
  if (schema.type === 'array') return [];
  if (schema.enum) return 'default' in schema ? [] : [path];
  const branches = schema.anyOf ?? [];
  const nullable = branches.some((each) => each.type === 'null');
  return [
    ...branches.flatMap((each) => (nullable && each.enum ? [] : closedFields(each, path))),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, each]) =>
      closedFields(each, `${path} ${key}`),
    ),
  ];
}

it('leaves no reply to the app that one new value would break', () => {
  const closed = Object.entries(routes)
    // The console comes from the server that it talks to, and the app reads a journey by sync.
    .filter(([name, { access }]) => access !== 'editor' && name !== 'GET /api/journeys/:id')
    .filter(([, { reply }]) => reply)
    .flatMap(([name, { reply }]) =>
      closedFields(reply.toJsonSchema({ fallback: ({ base }) => base }), name),
    );
  expect(closed).toEqual([]);
});
