import type { RouteInput, RouteReply } from './route-types.ts';

export type ContentSummary = RouteReply<'GET /api/content'>['items'][number];
export type ContentDetail = RouteReply<'GET /api/content/:id'>;
export type Quote = RouteReply<'GET /api/quotes'>['quotes'][number];

export type ContentDraft = RouteInput<'PUT /api/editor/content/:id'>['body']['draft'];
export type EditedContent = RouteReply<'GET /api/editor/content/:id'>;
export type EditedContentSummary = RouteReply<'GET /api/editor/content'>['items'][number];
export type EditedQuote = RouteReply<'GET /api/editor/quotes'>['quotes'][number];

export type CaseView = NonNullable<RouteInput<'GET /api/editor/cases'>['query']['view']>;
export type Decision = RouteInput<'POST /api/editor/decisions'>['body'];
export type ModerationCase = RouteReply<'GET /api/editor/cases'>['items'][number];
export type ModerationLogEntry = RouteReply<'GET /api/editor/log'>['items'][number];
