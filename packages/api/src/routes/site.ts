import { type } from 'arktype';
import { language } from '@tidy/domain/schemas';
import type { RouteTable } from './route.ts';

export const siteRoutes = {
  'GET /api/pages/:name': {
    summary: 'Get the page named rules, privacy, contact or delete-account',
    access: 'public',
    params: type({ name: 'string <= 100' }),
    query: type({ '+': 'reject', 'language?': language }),
    reply: type({ title: 'string', markdown: 'string' }),
  },
  'GET /.well-known/apple-app-site-association': {
    summary: "Name the iOS app that may open this server's links",
    access: 'public',
    reply: type({ applinks: 'object' }),
  },
  'GET /.well-known/assetlinks.json': {
    summary: "Name the Android app that may open this server's links",
    access: 'public',
    reply: type('object[]'),
  },
  'GET /api/openapi.json': {
    summary: 'Describe this API in OpenAPI 3.1',
    access: 'public',
    reply: type({ openapi: 'string', paths: 'object' }),
  },
  'GET /api/docs': {
    summary: 'Show the same description as a page',
    access: 'public',
    document: 'text/html',
  },
} satisfies RouteTable;
