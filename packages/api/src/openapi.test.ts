import { expect, it } from 'vitest';
import { describeApi } from './openapi.ts';
import { routes } from './routes/index.ts';

const { paths } = describeApi('1.0.0');

it('describes every route', () => {
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(routes).length);
});

it('describes the routes that carry bytes and take a signature', () => {
  const parameters = ['expires', 'key', 'signature'].map((name) => ({ name, in: 'query' }));
  expect(paths['/api/media']).toMatchObject({
    put: { security: [], parameters, requestBody: { content: { '*/*': {} } } },
    get: { security: [], parameters, responses: { 200: { content: { 'image/jpeg': {} } } } },
  });
});

it("gives a route's parameters, body and guard", () => {
  expect(paths['/api/journeys/{id}/sync'].post).toMatchObject({
    security: [{ session: [] }],
    parameters: [{ name: 'id', in: 'path', required: true, schema: { type: 'string' } }],
    requestBody: { content: { 'application/json': { schema: { additionalProperties: false } } } },
  });
});

it('leaves under General only what is about the server itself', () => {
  const general = Object.entries(paths)
    .filter(([, methods]) => Object.values(methods).some(({ tags }) => tags.includes('General')))
    .map(([path]) => path)
    .filter((path) => path.startsWith('/api/'));
  expect(general).toEqual(['/api/pages/{name}', '/api/openapi.json', '/api/docs']);
});
