import { type } from 'arktype';
import { textRules } from '@tidy/domain';
import { categoryKind, id, instant, text } from '@tidy/domain/schemas';
import { nextCursor, pageQuery } from './paging.ts';
import { listedPhoto } from './photos.ts';
import { idParams, type RouteTable } from './route.ts';

const kind = type("'article' | 'news'");

/** An empty description means decoration. */
const image = listedPhoto.merge({ description: 'string' });

const summary = type({
  id: 'string',
  kind: kind.configure({ default: 'article' }),
  categoryKind: categoryKind.or('null'),
  title: 'string',
  readingMinutes: 'number.integer',
  image: image.or('null'),
});

const published = summary.merge({ publishedAt: 'string' });

/** `changed` says that the draft differs from what members read, or are about to. */
const editedSummary = summary.merge({
  status: "'draft' | 'scheduled' | 'published'",
  changed: 'boolean',
  announced: 'boolean',
  publishedAt: 'string | null',
  updatedAt: 'string',
});

const draft = type({
  '+': 'reject',
  kind,
  categoryKind: categoryKind.or('null'),
  title: text(textRules.contentTitle),
  bodyMarkdown: text(textRules.contentBody),
  imageId: id.or('null'),
  imageDescription: text(textRules.imageDescription),
});

const edited = editedSummary.merge({
  version: 'number.integer',
  draft: draft.merge({ title: 'string', bodyMarkdown: 'string', imageDescription: 'string' }),
});

/** The version that the editor last saw, or 0 for a new draft. */
const version = type('0 <= number.integer <= 1000000000');

export const contentRoutes = {
  'GET /api/content': {
    summary: 'List published articles and news, newest first',
    access: 'member',
    query: pageQuery.merge({ 'kind?': kind }),
    reply: type({ items: published.array(), nextCursor }),
  },
  'GET /api/content/latest': {
    summary: 'Get the newest article or piece of news, if there is one',
    access: 'member',
    reply: type({ item: published.or('null') }),
  },
  'GET /api/content/:id': {
    summary: 'Get a published article or piece of news',
    access: 'member',
    params: idParams,
    reply: published.merge({ bodyMarkdown: 'string' }),
  },
  'GET /api/editor/content': {
    summary: 'List articles and news in every state, last edited first',
    access: 'editor',
    query: pageQuery,
    reply: type({ items: editedSummary.array(), nextCursor }),
  },
  'GET /api/editor/content/:id': {
    summary: 'Get a draft and its state',
    access: 'editor',
    params: idParams,
    reply: edited,
  },
  'PUT /api/editor/content/:id': {
    summary: 'Save a draft, unless it has changed since that version. Members see nothing of it',
    access: 'editor',
    params: idParams,
    body: type({ '+': 'reject', version, draft }),
    reply: edited,
  },
  'PUT /api/editor/content/:id/publication': {
    summary: 'Show that version of the draft to members, now or from a later time',
    access: 'editor',
    params: idParams,
    body: type({ '+': 'reject', version, 'at?': instant }),
    reply: edited,
  },
  'DELETE /api/editor/content/:id/publication': {
    summary: 'Take it back from members, and keep its draft',
    access: 'editor',
    params: idParams,
    reply: edited,
  },
  'DELETE /api/editor/content/:id': {
    summary: 'Delete an article or piece of news, with its draft',
    access: 'editor',
    params: idParams,
  },
} satisfies RouteTable;
