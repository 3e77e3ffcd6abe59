import { expect, it } from 'vitest';
import { describeApi } from './openapi.ts';
import { routes } from './routes/index.ts';

const { paths } = describeApi('1.0.0');

it('describes every route', () => {
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(routes).length);
});

it("gives a route's parameters, body and guard", () => {
  expect(paths['/api/journeys/{id}/sync'].post).toMatchObject({
    security: [{ session: [] }],
    parameters: [{ name: 'id', in: 'path', required: true, schema: { type: 'string' } }],
    requestBody: { content: { 'application/json': { schema: { additionalProperties: false } } } },
  });
});
