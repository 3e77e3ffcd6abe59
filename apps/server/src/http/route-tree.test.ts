import { splitRouteName } from '@tidy/api';
import { routes } from '@tidy/api/routes';
import { expect, it } from 'vitest';
import { matchRoute, methodsAt } from './route-tree.ts';

it('finds every route of the table, also where a parameter would fit its path', () => {
  for (const name of Object.keys(routes)) {
    const { method, path } = splitRouteName(name);
    expect(matchRoute(method, path.replace(/:\w+/g, 'x'.repeat(300)))?.name).toBe(name);
  }
});

it('takes HEAD for GET and a trailing slash for none, and decodes parameters', () => {
  expect(matchRoute('HEAD', '/api/pages/a%20b/')).toMatchObject({
    name: 'GET /api/pages/:name',
    params: { name: 'a b' },
  });
  expect(methodsAt('/api/me')).toEqual(['HEAD', 'GET', 'PATCH', 'DELETE']);
});

it.each([
  ['GET', '/API/me'],
  ['GET', '/api/pages/%E0%A4%A'],
  ['PURGE', '/api/me'],
])('has nothing for %s %s', (method, path) => {
  expect(matchRoute(method, path)).toBeNull();
});
