import { routes } from '@tidy/api/routes';
import { lengthLimitsOf, settableFields } from '@tidy/domain/schemas';
import { type } from 'arktype';
import { expect, it } from 'vitest';
import { newTidier } from '../testing/people.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();
const { email, token, journeyId, sync } = await newTidier(server);

const limitsOf = (name, schema) =>
  (schema ? lengthLimitsOf(schema) : []).map((limit) => ({
    name,
    field: limit.path.join('.'),
    ...limit,
  }));
const inRoutes = (part) =>
  Object.entries(routes).flatMap(([name, route]) => limitsOf(name, route[part]));
const inChanges = Object.entries(settableFields).flatMap(([name, schema]) =>
  limitsOf(name, schema),
);
const isList = ({ of }) => of === 'list';

/** One too many, and each of them faulty. */
const overfilled = ({ path, max }) =>
  path.reduceRight(
    (inner, key) => (key === '*' ? [inner] : { [key]: inner }),
    Array.from({ length: max + 1 }, () => null),
  );

function send(name, body, { http } = server) {
  const [method, path] = name.split(' ');
  return http[method.toLowerCase()](path.replaceAll(/:\w+/g, journeyId))
    .auth(token, { type: 'bearer' })
    .type('json')
    .send(body);
}

it('finds lists and texts wherever a schema has them', () => {
  const schema = type({
    'a?': type({ b: 'string', c: "'x' | 'y'" }).array().atMostLength(3).or('null'),
  });
  expect(lengthLimitsOf(schema)).toEqual([
    { of: 'list', path: ['a'], max: 3 },
    { of: 'text', path: ['a', '*', 'b'], max: Infinity },
  ]);
});

it('has a limit for every list and text in a path, a query, a body or a change', () => {
  const all = [...['params', 'query', 'body'].flatMap(inRoutes), ...inChanges];
  expect(all.length).toBeGreaterThan(100);
  expect(
    all.filter(({ max }) => max === Infinity).map(({ name, field }) => `${name}: ${field}`),
  ).toEqual([]);
});

it.each(inRoutes('body').filter(isList))(
  '$name counts $field before it looks into it',
  async (limit) => {
    const asEditor = await server.another({ EDITOR_EMAILS: email });
    const { body } = await send(limit.name, overfilled(limit), asEditor).expect(400);
    expect(body.error.message).toBe(`${limit.field} must hold at most ${limit.max} entries.`);
  },
);

it.each(inChanges.filter(isList))(
  'a change to $name counts $field before it looks into it',
  async (limit) => {
    const { body } = await sync([
      { type: limit.name, id: journeyId, at: 1, set: overfilled(limit) },
    ]);
    expect(body.refused).toMatchObject([
      { message: `${limit.field} must hold at most ${limit.max} entries.` },
    ]);
  },
);

it('refuses a body of too many values, or one that is nested too deep', async () => {
  const set = { schedule: { days: Array.from({ length: 300_000 }, () => ({})) } };
  await sync([{ type: 'plan', id: journeyId, at: 1, set }]).expect(413, /more than 50000 values/);
  await send('POST /api/sign-in', `{"email":${'['.repeat(1e5)}${']'.repeat(1e5)}}`).expect(
    413,
    /levels deep/,
  );
});
