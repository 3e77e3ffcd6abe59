import { ApiError, type EditedContent } from '@tidy/api';
import type { contentRoutes as table } from '@tidy/api/routes';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/database.ts';
import { pageOf, positionOf } from '../../db/paging.ts';
import type { BaseRequest, Handlers } from '../../http/handlers.ts';
import { mediaLinks, reviewLinks } from '../photos/index.ts';
import { announceNews, noSuchContent, publish, saveDraft, unpublish } from './actions.ts';
import { Content } from './entities.ts';
import { presentForEditors, presentSummary } from './presenter.ts';
import { draftById, draftsPage, latestPublished, publishedById, publishedPage } from './queries.ts';

export function contentRoutes(context: Context): Handlers<keyof typeof table> {
  const { db, settings, urlSigningKey } = context;

  function requireLibrary(): void {
    if (!settings.flags.content) throw new ApiError('feature_off', 'The library is switched off.');
  }

  async function edited(
    sql: Sql,
    request: BaseRequest & { params: { id: string } },
  ): Promise<EditedContent> {
    const [row] = await draftById(sql, request.params.id);
    if (!row) throw noSuchContent();
    const summary = presentForEditors(row, reviewLinks(urlSigningKey, request), request.now);
    return { ...summary, version: row.version, draft: row.copy };
  }

  return {
    async 'GET /api/content'(request) {
      requireLibrary();
      const { cursor, kind = null } = request.query;
      const rows = await publishedPage(
        db,
        new Date(request.now),
        ...positionOf(cursor, 'newest'),
        kind,
      );
      return pageOf(rows, (row) => presentSummary(row, mediaLinks(urlSigningKey, request)));
    },

    async 'GET /api/content/latest'(request) {
      requireLibrary();
      const [row] = await latestPublished(db, new Date(request.now));
      return { item: row ? presentSummary(row, mediaLinks(urlSigningKey, request)) : null };
    },

    async 'GET /api/content/:id'(request) {
      requireLibrary();
      const [row] = await publishedById(db, new Date(request.now), request.params.id);
      if (!row) throw noSuchContent();
      const { bodyMarkdown } = row.copy;
      return { ...presentSummary(row, mediaLinks(urlSigningKey, request)), bodyMarkdown };
    },

    async 'GET /api/editor/content'(request) {
      const rows = await draftsPage(db, ...positionOf(request.query.cursor, 'newest'));
      const link = reviewLinks(urlSigningKey, request);
      return pageOf(rows, (row) => presentForEditors(row, link, request.now));
    },

    'GET /api/editor/content/:id': (request) => edited(db, request),

    'PUT /api/editor/content/:id': (request) =>
      db.transaction(async (tx) => {
        await saveDraft(tx, request.params.id, request.body, request.now);
        // Read under the lock, so that the version in the reply is this save's own.
        return edited(tx, request);
      }),

    async 'PUT /api/editor/content/:id/publication'(request) {
      await db.transaction((tx) => publish(tx, request.params.id, request.body, request.now));
      await announceNews(context);
      return edited(db, request);
    },

    async 'DELETE /api/editor/content/:id/publication'(request) {
      await unpublish(db, request.params.id);
      return edited(db, request);
    },

    async 'DELETE /api/editor/content/:id'({ params }) {
      await db.manager.delete(Content, params.id);
    },
  };
}
