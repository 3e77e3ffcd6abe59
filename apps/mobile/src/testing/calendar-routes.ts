import { randomUUID } from 'node:crypto';

function end({ account, params }) {
  account.calendars = (account.calendars ?? []).filter(({ journeyId }) => journeyId !== params.id);
}

function renew({ account, params }) {
  const url = `https://tidy.test/api/calendars/${randomUUID()}/tidying.ics`;
  end({ account, params });
  account.calendars.push({ journeyId: params.id, url });
  return { url };
}

export const calendarRoutes = {
  'GET /api/calendars': ({ account }) => ({ items: account.calendars ?? [] }),
  'PUT /api/journeys/:id/calendar': renew,
  'POST /api/journeys/:id/calendar/renewal': renew,
  'DELETE /api/journeys/:id/calendar': end,
};
