import { type } from 'arktype';
import { idParams, type RouteTable } from './route.ts';

const ofJourney = { access: 'member', params: idParams } as const;

/** Null while the calendar is off. */
const address = type({ url: 'string | null' });

export const calendarRoutes = {
  'GET /api/calendars': {
    summary: "List the caller's calendar addresses, of all their journeys",
    access: 'member',
    reply: type({ items: type({ journeyId: 'string', url: 'string' }).array() }),
  },
  'GET /api/journeys/:id/calendar': {
    ...ofJourney,
    summary: "Get the caller's calendar address for a journey",
    reply: address,
  },
  'PUT /api/journeys/:id/calendar': {
    ...ofJourney,
    summary: 'Turn the calendar on. An address that is there already stays',
    reply: address,
  },
  'POST /api/journeys/:id/calendar/renewal': {
    ...ofJourney,
    summary: 'Get a new calendar address, and end the old one',
    reply: address,
  },
  'DELETE /api/journeys/:id/calendar': { ...ofJourney, summary: 'End the calendar address' },
  'GET /api/calendars/:token/tidying.ics': {
    summary: 'Read due dates and leave-by dates as iCalendar. The address is the secret',
    access: 'public',
    params: type({ token: 'string <= 200' }),
    document: 'text/calendar',
  },
} satisfies RouteTable;
