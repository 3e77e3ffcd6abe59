import { routes } from '@tidy/api/routes';
import { expect, it } from 'vitest';
import { VERSION } from '../../config/version.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { notationOf } from './notation.ts';

const { http } = await startTestServer();

it("serves this release's OpenAPI description to anyone", async () => {
  const { body } = await http.get('/api/openapi.json').expect(200);
  expect(body).toMatchObject({ openapi: '3.1.0', info: { version: VERSION } });
  expect(body.paths['/api/editor/log'].get).toMatchObject({
    tags: ['Editors'],
    description: "Needs an editor's session.",
  });
});

it('shows every route on a page without script or outside addresses', async () => {
  const { text } = await http.get('/api/docs').expect(200).expect('Content-Type', /html/);
  expect(text.match(/<details>/g)).toHaveLength(Object.keys(routes).length);
  expect(text).toContain('<b>POST</b> /api/journeys/{id}/sync');
  expect(text).toContain('photoIds?: Array&lt;string (up to 100 long)&gt; (up to 4)');
  expect(text).not.toMatch(/<script|https?:\/\//);
});

it('writes a schema as TypeScript would, with its bounds', () => {
  const hour = { type: 'integer', minimum: 0, maximum: 23 };
  const schema = {
    properties: {
      kind: { anyOf: [{ enum: ['a', 'b'] }, { type: 'null' }] },
      times: { items: { properties: { hour, late: { const: false } }, required: ['hour'] } },
    },
    required: ['kind'],
  };
  expect(notationOf(schema)).toBe(`{
  kind: "a" | "b" | null
  times?: Array<{
    hour: integer (0 to 23)
    late?: false
  }>
}`);
});
