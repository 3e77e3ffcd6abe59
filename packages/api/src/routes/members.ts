import { type } from 'arktype';
import { textRules } from '@tidy/domain';
import { categoryKind, id, text } from '@tidy/domain/schemas';
import { nextCursor, pageQuery } from './paging.ts';
import { idParams, type RouteTable } from './route.ts';

/** All that is shown beside what someone did. The avatar's URL expires, so cache it by its id. */
export const member = type({
  id: 'string',
  displayName: 'string',
  avatarPhotoId: 'string | null',
  avatarUrl: 'string | null',
  /** There, and true, for an editor. */
  'editor?': 'boolean',
});

/** `following` is whether the caller follows them. */
const person = member.and({ bio: 'string | null', following: 'boolean' });
const people = type({ items: person.array(), nextCursor });

const goal = type({ id: 'string', text: 'string', achieved: 'boolean' });
const goalText = text(textRules.goal);

const profile = person.and({
  idealLifeGoal: 'string | null',
  goals: goal.array(),
  goalsPrivate: 'boolean',
  badges: categoryKind.array(),
  overallPercent: 'number.integer',
  postCount: 'number.integer',
  followerCount: 'number.integer',
  followingCount: 'number.integer',
});

const followState = type({ following: 'boolean', followerCount: 'number.integer' });

export const memberRoutes = {
  'GET /api/users/:id': {
    summary: "Get a member's profile. Private goals are left out for everyone else",
    access: 'member',
    params: idParams,
    reply: profile,
  },
  'PUT /api/users/:id/follow': {
    summary: 'Follow a member. Safe to repeat',
    access: 'member',
    params: idParams,
    reply: followState,
  },
  'DELETE /api/users/:id/follow': {
    summary: 'Stop following a member. Safe to repeat',
    access: 'member',
    params: idParams,
    reply: followState,
  },
  'GET /api/users/:id/followers': {
    summary: 'List who follows a member, latest first',
    access: 'member',
    params: idParams,
    query: pageQuery,
    reply: people,
  },
  'GET /api/users/:id/following': {
    summary: 'List whom a member follows, latest first',
    access: 'member',
    params: idParams,
    query: pageQuery,
    reply: people,
  },
  'GET /api/suggestions': {
    summary: 'List up to ten members who posted lately and whom the caller does not follow',
    access: 'member',
    reply: people,
  },
  'POST /api/goals': {
    summary: "Add a goal to the caller's profile, last or before another. Safe to repeat",
    access: 'member',
    body: type({ '+': 'reject', id, text: goalText, 'before?': id }),
    reply: goal,
  },
  'PATCH /api/goals/:id': {
    summary: 'Reword or tick a goal',
    access: 'member',
    params: idParams,
    body: type({ '+': 'reject', 'text?': goalText, 'achieved?': 'boolean' }),
    reply: goal,
  },
  'DELETE /api/goals/:id': { summary: 'Delete a goal', access: 'member', params: idParams },
} satisfies RouteTable;
