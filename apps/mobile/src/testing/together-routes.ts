import { randomUUID } from 'node:crypto';
import { ApiError } from '@tidy/api';
import { serverUrl } from '@/platform/runtime/server-url';
import { backend, onboard, type Account } from './backend';

const asMember = ({ user: { id, displayName, avatarPhotoId, avatarUrl } }: Account) => ({
  id,
  displayName,
  avatarPhotoId,
  avatarUrl,
});

const allJourneys = () =>
  [...backend.accounts.values()].flatMap((owner) =>
    [owner.server, ...(owner.earlier ?? [])].filter(Boolean).map((server) => ({ owner, server })),
  );

const visitOf = (account: Account, journeyId: string) =>
  backend.visits.findLast((visit) => visit.account === account && visit.journeyId === journeyId);

const roleIn = (account: Account, { owner, server }) =>
  owner === account ? 'owner' : visitOf(account, server.journeyId)?.role;

/** The journey as this account may reach it. A visit that has ended has the role null. */
export function reachJourney(account: Account, id: string) {
  const journey = allJourneys().find(({ server }) => server.journeyId === id);
  const role = journey && roleIn(account, journey);
  if (role === null) throw new ApiError('journey_left', 'You have left this journey.');
  if (!role) throw new ApiError('not_found', 'No such journey.');
  return { ...journey, role };
}

function summaryOf(account: Account, id: string) {
  const { owner, server, role } = reachJourney(account, id);
  const facts = backend.journeyFacts.get(id);
  const { createdAt = owner.user.createdAt, endedAt = createdAt, dormant } = facts ?? {};
  return {
    id,
    name: backend.journeyNames.get(id) ?? null,
    role,
    owner: asMember(owner),
    guests: backend.visits
      .filter((visit) => visit.journeyId === id && visit.role)
      .map((visit) => ({ ...asMember(visit.account), role: visit.role, joinedAt: createdAt })),
    overallPercent: server.journey().overallPercent,
    createdAt,
    endedAt: server === owner.server ? null : endedAt,
    dormant,
  };
}

export function addGuest(owner: Account, account: Account, role: string) {
  const visit = { journeyId: owner.user.journeyId, account, role };
  backend.visits.push(visit);
  return visit;
}

export function addInvitation(owner: Account, role: string) {
  const expiresAt = new Date(Date.now() + 7 * 86_400_000).toISOString();
  // The token names its journey, so that it can be traced once the invitation is spent.
  const token = `${owner.user.journeyId}_${randomUUID().slice(0, 6)}`;
  const invitation = { id: randomUUID(), token, owner, role, expiresAt };
  backend.invitations.push(invitation);
  return invitation;
}

function openInvitation(token: string) {
  const invitation = backend.invitations.find((each) => each.token === token);
  if (!invitation) throw new ApiError('link_expired', 'This invitation has expired.');
  return invitation;
}

function endInvitation(id: string) {
  backend.invitations = backend.invitations.filter((each) => each.id !== id);
}

const shown = ({ id, role, expiresAt }) => ({ id, role, expiresAt });

const guestOf = ({ id, userId }) =>
  backend.visits.findLast(
    ({ journeyId, account }) => journeyId === id && account.user.id === userId,
  );

export const togetherRoutes = {
  'GET /api/journeys': ({ account }) => ({
    items: allJourneys()
      .filter((journey) => roleIn(account, journey))
      .map(({ server }) => summaryOf(account, server.journeyId)),
  }),
  'POST /api/journeys'({ account, body: { id, name, createdAt, endedAt, ...answers } }) {
    const begun = { user: account.user, server: null };
    onboard(begun, { ...answers, id, newId: randomUUID });
    const earlier = [endedAt ? begun.server : account.server, ...(account.earlier ?? [])];
    Object.assign(account, { earlier }, !endedAt && begun);
    if (createdAt) backend.journeyFacts.set(id, { createdAt, endedAt: endedAt ?? undefined });
    backend.journeyNames.set(id, name);
    return summaryOf(account, id);
  },
  'PATCH /api/journeys/:id'({ account, params, body }) {
    backend.journeyNames.set(params.id, body.name);
    return summaryOf(account, params.id);
  },
  'PATCH /api/journeys/:id/guests/:userId'({ account, params, body }) {
    guestOf(params).role = body.role;
    return summaryOf(account, params.id);
  },
  'DELETE /api/journeys/:id/guests/:userId'({ account, params }) {
    reachJourney(account, params.id);
    guestOf(params).role = null;
  },
  'POST /api/journeys/:id/invitations'({ account, body }) {
    const invitation = addInvitation(account, body.role);
    return { ...shown(invitation), url: `${serverUrl}/join#token=${invitation.token}` };
  },
  'GET /api/journeys/:id/invitations': ({ account }) => ({
    items: backend.invitations.filter(({ owner }) => owner === account).map(shown),
  }),
  'DELETE /api/invitations/:id': ({ params }) => endInvitation(params.id),
  'POST /api/invitations/preview'({ body }) {
    const { owner, role, expiresAt } = openInvitation(body.token);
    return { ownerName: owner.user.displayName, journeyName: null, role, expiresAt };
  },
  'POST /api/invitations/membership'({ account, body }) {
    const journey = allJourneys().find(({ server }) => body.token.startsWith(server.journeyId));
    const isMember = journey && roleIn(account, journey);
    return { journey: isMember ? summaryOf(account, journey.server.journeyId) : null };
  },
  'POST /api/invitations/acceptance'({ account, body }) {
    const { id, owner, role } = openInvitation(body.token);
    endInvitation(id);
    const visit = visitOf(account, owner.user.journeyId) ?? addGuest(owner, account, role);
    visit.role = role;
    return summaryOf(account, visit.journeyId);
  },
};
