import type { RouteName, RouteReply } from '@tidy/api';
import type { togetherRoutes as table } from '@tidy/api/routes';
import type { Context } from '../../context.ts';
import type { BaseRequest, Caller, Handlers } from '../../http/handlers.ts';
import { presentingFor } from '../community/members/index.ts';
import { Journeys, requireOwner } from '../journeys/index.ts';
import type { Invitation } from './entities.ts';
import { changeRole, removeGuest } from './guests.ts';
import {
  acceptInvitation,
  alreadyJoined,
  invite,
  openInvitations,
  previewInvitation,
  revokeInvitation,
} from './invitations.ts';
import { beginAnew } from './new-journey.ts';
import { summariesFor, summaryFor } from './summaries.ts';

type ShownInvitation = RouteReply<'GET /api/journeys/:id/invitations'>['items'][number];

function presentInvitation({ id, role, expiresAt }: Invitation): ShownInvitation {
  return { id, role, expiresAt: expiresAt.toISOString() };
}

export function togetherRoutes(context: Context): Handlers<RouteName & keyof typeof table> {
  const { db } = context;
  const summary = (request: BaseRequest & { caller: Caller }, journeyId: string) =>
    summaryFor(db, request.caller.userId, journeyId, presentingFor(context, request));

  return {
    async 'GET /api/journeys'(request) {
      const presenting = presentingFor(context, request);
      return { items: await summariesFor(db, request.caller.userId, presenting) };
    },

    async 'POST /api/journeys'(request) {
      const { caller, body, now } = request;
      await db.transaction((tx) => beginAnew(tx, caller.userId, body, now));
      return summary(request, body.id);
    },

    async 'PATCH /api/journeys/:id'(request) {
      const { caller, params, body } = request;
      await requireOwner(db, caller.userId, params.id);
      await db.manager.update(Journeys, params.id, body);
      return summary(request, params.id);
    },

    async 'PATCH /api/journeys/:id/guests/:userId'(request) {
      const { id: journeyId, userId } = request.params;
      await changeRole(db, request.caller.userId, { journeyId, userId }, request.body.role);
      return summary(request, journeyId);
    },

    'DELETE /api/journeys/:id/guests/:userId': ({ caller, params: { id, userId }, now }) =>
      db.transaction((tx) => removeGuest(tx, caller.userId, { journeyId: id, userId }, now)),

    async 'POST /api/journeys/:id/invitations'({ caller, params, body, now, linkOrigin }) {
      const { invitation, token } = await db.transaction((tx) =>
        invite(tx, caller.userId, { journeyId: params.id, role: body.role }, now),
      );
      // In the fragment, the token reaches no log and no link preview.
      return { ...presentInvitation(invitation), url: `${linkOrigin}/join#token=${token}` };
    },

    async 'GET /api/journeys/:id/invitations'({ caller, params, now }) {
      await requireOwner(db, caller.userId, params.id);
      return { items: (await openInvitations(db, params.id, now)).map(presentInvitation) };
    },

    'DELETE /api/invitations/:id': ({ caller, params }) =>
      revokeInvitation(db, caller.userId, params.id),

    'POST /api/invitations/preview': ({ body, now }) => previewInvitation(db, body.token, now),

    async 'POST /api/invitations/membership'(request) {
      const id = await alreadyJoined(db, request.caller.userId, request.body.token, request.now);
      return { journey: id ? await summary(request, id) : null };
    },

    async 'POST /api/invitations/acceptance'(request) {
      const { caller, body, now } = request;
      const id = await db.transaction((tx) => acceptInvitation(tx, caller.userId, body.token, now));
      return summary(request, id);
    },
  };
}
