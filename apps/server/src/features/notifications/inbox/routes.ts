import { ApiError, type Notification, type RouteName } from '@tidy/api';
import type { Context } from '../../../context.ts';
import { pageOf, positionOf, type Page } from '../../../db/paging.ts';
import type { BaseRequest, Handlers } from '../../../http/handlers.ts';
import { presentingFor, presentMember } from '../../community/members/index.ts';
import { Notifications } from '../index.ts';
import {
  entriesPage,
  latestInteractions,
  unreadCount,
  unreadHighlights,
  type EntryRow,
} from './queries.ts';

export function inboxRoutes(
  context: Context,
): Handlers<Extract<RouteName, `${string} /api/notifications${string}`>> {
  const { db } = context;

  function present(rows: EntryRow[], request: BaseRequest): Page<Notification> {
    const presenting = presentingFor(context, request);
    return pageOf(rows, (row) => ({
      ...row,
      actor: row.actor && presentMember(row.actor, presenting),
      createdAt: row.createdAt.toISOString(),
    }));
  }

  return {
    async 'GET /api/notifications'(request) {
      const { caller, query, now } = request;
      const position = positionOf(query.cursor, 'newest');
      return present(await entriesPage(db, caller.userId, new Date(now), ...position), request);
    },

    async 'GET /api/notifications/interactions'(request) {
      const { caller, now } = request;
      return present(await latestInteractions(db, caller.userId, new Date(now)), request);
    },

    async 'GET /api/notifications/highlights'(request) {
      const { caller, now } = request;
      return present(await unreadHighlights(db, caller.userId, new Date(now)), request);
    },

    async 'GET /api/notifications/unread'({ caller, now }) {
      const [unread] = await unreadCount(db, caller.userId, new Date(now));
      return { count: unread?.count ?? 0 };
    },

    async 'PUT /api/notifications/:id/read'({ caller: { userId }, params: { id } }) {
      const { affected } = await db.manager.update(Notifications, { id, userId }, { read: true });
      if (!affected) throw new ApiError('not_found', 'You have no notification with that id.');
    },

    async 'PUT /api/notifications/read'({ caller: { userId } }) {
      await db.manager.update(Notifications, { userId, read: false }, { read: true });
    },
  };
}
