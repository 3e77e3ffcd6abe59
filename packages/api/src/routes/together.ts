import { type } from 'arktype';
import { GUEST_ROLES, textRules } from '@tidy/domain';
import { id, instant, text } from '@tidy/domain/schemas';
import { startingPlan } from './journeys.ts';
import { member } from './members.ts';
import { idParams, type RouteTable } from './route.ts';

// An app reads a role that it does not know as the one with the fewest rights.
const guestRole = type.enumerated(...GUEST_ROLES).configure({ default: 'watcher' });
const role = type.enumerated('owner', ...GUEST_ROLES).configure({ default: 'watcher' });
const name = text(textRules.journeyName).or('null');

const journeySummary = type({
  id: 'string',
  name: 'string | null',
  /** The caller's role in the journey. */
  role,
  owner: member,
  /** Everyone but the owner, in the order in which they joined. */
  guests: member.and({ role: guestRole, joinedAt: 'string' }).array(),
  overallPercent: 'number.integer',
  createdAt: 'string',
  /** When its owner began the next one. */
  endedAt: 'string | null',
  /**
   * The journey was made for its owner when they joined someone else's, and they have not changed
   * it yet.
   */
  'dormant?': 'true',
});

const invitation = type({ id: 'string', role: guestRole, expiresAt: 'string' });
const invitationToken = type({ '+': 'reject', token: 'string <= 100' });
const roleChoice = type({ '+': 'reject', role: type.enumerated(...GUEST_ROLES) });
const guestParams = type({ id, userId: id });

export const togetherRoutes = {
  'GET /api/journeys': {
    summary: 'List the journeys that the caller owns or has joined, their current one first',
    access: 'member',
    reply: type({ items: journeySummary.array() }),
  },
  'POST /api/journeys': {
    summary:
      'Begin a new journey and keep the old one, or with `endedAt` add an earlier one. Repeating it changes nothing',
    access: 'member',
    body: type({
      '+': 'reject',
      id,
      'name?': name,
      ...startingPlan,
      /** For a journey that a restore lost. A time that lies ahead counts as now. */
      'createdAt?': instant,
      'endedAt?': instant.or('null'),
    }),
    reply: journeySummary,
  },
  'PATCH /api/journeys/:id': {
    summary: "Name one of the caller's own journeys",
    access: 'member',
    params: idParams,
    body: type({ '+': 'reject', name }),
    reply: journeySummary,
  },
  'PATCH /api/journeys/:id/guests/:userId': {
    summary: "Change a guest's role",
    access: 'member',
    params: guestParams,
    body: roleChoice,
    reply: journeySummary,
  },
  'DELETE /api/journeys/:id/guests/:userId': {
    summary: "Remove a guest, or leave with the caller's own id",
    access: 'member',
    params: guestParams,
  },
  'POST /api/journeys/:id/invitations': {
    summary: 'Make a link that lets one person join. It is shown only this once',
    access: 'member',
    params: idParams,
    body: roleChoice,
    reply: invitation.and({ url: 'string' }),
  },
  'GET /api/journeys/:id/invitations': {
    summary: 'List the invitations that are still open',
    access: 'member',
    params: idParams,
    reply: type({ items: invitation.array() }),
  },
  'DELETE /api/invitations/:id': {
    summary: 'Revoke an invitation',
    access: 'member',
    params: idParams,
  },
  'POST /api/invitations/preview': {
    summary: 'Tell who invites, and to what, without spending the invitation',
    access: 'public',
    body: invitationToken,
    reply: type({
      ownerName: 'string',
      journeyName: 'string | null',
      role: guestRole,
      expiresAt: 'string',
    }),
  },
  'POST /api/invitations/membership': {
    summary: "Show an invitation's journey if the caller belongs to it already. Nothing is spent",
    access: 'member',
    body: invitationToken,
    reply: type({ journey: journeySummary.or('null') }),
  },
  'POST /api/invitations/acceptance': {
    summary: 'Join a journey, or go from watcher to helper. For other members, nothing changes',
    access: 'member',
    body: invitationToken,
    reply: journeySummary,
  },
} satisfies RouteTable;
