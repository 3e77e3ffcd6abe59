import { hash, randomUUID } from 'node:crypto';
import { ApiError, type RouteName } from '@tidy/api';
import type { Context } from '../../context.ts';
import { HOUR } from '../../durations.ts';
import type { BaseRequest, Caller, Handlers } from '../../http/handlers.ts';
import { rateLimit } from '../../http/rate-limit.ts';
import { signedIdIn, signId } from '../../keys/signed-ids.ts';
import { wordsIn } from '../../languages/index.ts';
import { findMembership, requireMembership, type JourneyStore } from '../journeys/index.ts';
import { CalendarFeeds, type Feed } from './entities.ts';
import { ensureFeed, liveFeed, renewFeed } from './queries.ts';

type JourneyRequest = BaseRequest & { caller: Caller; params: { id: string } };

const FETCHES = {
  name: 'calendar',
  count: 120,
  per: HOUR,
  cause: 'This calendar was fetched very often.',
};

function noSuchCalendar(): ApiError {
  return new ApiError(
    'not_found',
    'That calendar address has ended. Settings has the current one.',
  );
}

export function calendarRoutes(
  { db, urlSigningKey }: Context,
  journeyStore: JourneyStore,
): Handlers<Extract<RouteName, `${string}/calendar${string}`>> {
  const limitFetches = rateLimit(db, FETCHES);

  async function holderOf({
    caller: { userId },
    params,
  }: JourneyRequest): Promise<Pick<Feed, 'userId' | 'journeyId'>> {
    await requireMembership(db, userId, params.id);
    return { userId, journeyId: params.id };
  }

  const addressOf = ({ id }: Pick<Feed, 'id'>, { linkOrigin }: BaseRequest): string =>
    `${linkOrigin}/api/calendars/${signId(urlSigningKey, 'calendar', id)}/tidying.ics`;

  const present = (feed: Pick<Feed, 'id'> | null | undefined, request: BaseRequest) => ({
    url: feed ? addressOf(feed, request) : null,
  });

  const storing = (store: typeof ensureFeed) => async (request: JourneyRequest) => {
    const { userId, journeyId } = await holderOf(request);
    const [feed] = await store(db, randomUUID(), userId, journeyId, new Date(request.now));
    return present(feed, request);
  };

  return {
    async 'GET /api/calendars'(request) {
      const feeds = await db.manager.find(CalendarFeeds, {
        where: { userId: request.caller.userId },
        order: { createdAt: 'DESC' },
      });
      return {
        items: feeds.map((feed) => ({ journeyId: feed.journeyId, url: addressOf(feed, request) })),
      };
    },

    async 'GET /api/journeys/:id/calendar'(request) {
      return present(await db.manager.findOneBy(CalendarFeeds, await holderOf(request)), request);
    },

    'PUT /api/journeys/:id/calendar': storing(ensureFeed),

    'POST /api/journeys/:id/calendar/renewal': storing(renewFeed),

    async 'DELETE /api/journeys/:id/calendar'(request) {
      await db.manager.delete(CalendarFeeds, await holderOf(request));
    },

    async 'GET /api/calendars/:token/tidying.ics'({ params, linkOrigin: origin }) {
      const id = signedIdIn(urlSigningKey, 'calendar', params.token);
      const [feed] = id ? await liveFeed(db, id) : [];
      if (!feed) throw noSuchCalendar();
      // Each feed address has its own count, so a leaked one cannot use up the allowance of its
      // replacement. The key ends in the user's id, which is how the account's purge finds it.
      await limitFetches(`${feed.id}:${feed.userId}`);
      const membership = await findMembership(db, feed.userId, feed.journeyId);
      if (!membership) throw noSuchCalendar();
      const { journey, version } = await journeyStore.readWhole(
        membership.journey,
        membership.role,
      );
      if (!journey) throw noSuchCalendar();

      // Loaded now, with its library, since many servers have no subscriber.
      const { icalendarOf } = await import('./icalendar.ts');
      const content = icalendarOf(journey, {
        origin,
        words: await wordsIn(feed.language),
        stamp: feed.createdAt,
        sequence: version,
        ended: membership.ended,
      });
      return { content, etag: hash('sha256', content, 'base64url') };
    },
  };
}
