import { day, journeyView, pace, weekdays } from '@tidy/domain/schemas';
import { syncReply, syncRequest } from '@tidy/sync/protocol';
import { idParams, type RouteTable } from './route.ts';

/** The plan that a new journey begins with. */
export const startingPlan = {
  'startDate?': day,
  'pace?': pace,
  'finishDate?': day.or('null'),
  'weekdays?': weekdays,
} as const;

export const journeyRoutes = {
  'GET /api/journeys/:id': {
    summary: 'Get a journey with all derived values filled in',
    access: 'member',
    params: idParams,
    reply: journeyView,
  },
  'POST /api/journeys/:id/sync': {
    summary: "Send a device's changes and get what changed since its cursor",
    access: 'member',
    params: idParams,
    body: syncRequest,
    reply: syncReply,
  },
} satisfies RouteTable;
