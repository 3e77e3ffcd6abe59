import { randomUUID } from 'node:crypto';
import { ApiError } from '@tidy/api';
import { backend } from './backend';

const page = (items) => ({ items, nextCursor: null });

function found(things, id) {
  const thing = things.find((each) => each.id === id);
  if (!thing) throw new ApiError('not_found', 'There is no such thing.');
  return thing;
}

const users = () => [...backend.accounts.values()].map(({ user }) => user);
const followers = (id) =>
  backend.follows.filter(([, followee]) => followee === id).map(([follower]) => follower);

function profile(id, viewer) {
  const { displayName, avatarPhotoId, avatarUrl, bio, idealLifeGoal, goalsPrivate } = found(
    users(),
    id,
  );
  return {
    id,
    displayName,
    avatarPhotoId,
    avatarUrl,
    bio,
    idealLifeGoal,
    goalsPrivate,
    following: followers(id).includes(viewer.user.id),
    goals: backend.goals.filter(({ userId }) => userId === id),
    badges: [],
    overallPercent: 0,
    postCount: backend.posts.filter(({ author }) => author.id === id).length,
    followerCount: followers(id).length,
    followingCount: backend.follows.filter(([follower]) => follower === id).length,
  };
}

function follow({ params: { id }, account }, following) {
  backend.follows = backend.follows.filter(([from, to]) => from !== account.user.id || to !== id);
  if (following) backend.follows.push([account.user.id, id]);
  return { following, followerCount: followers(id).length };
}

export function addNotification(fields) {
  const blank = {
    refId: null,
    commentId: null,
    actor: null,
    excerpt: null,
    payload: null,
    read: false,
  };
  backend.notifications.unshift({
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    ...blank,
    ...fields,
  });
}

export function addContent(fields) {
  const blank = {
    kind: 'article',
    categoryKind: null,
    readingMinutes: 2,
    image: null,
    bodyMarkdown: '',
  };
  const content = { id: randomUUID(), publishedAt: new Date().toISOString(), ...blank, ...fields };
  backend.content.unshift(content);
  return content;
}

const unread = () => backend.notifications.filter(({ read }) => !read);

/** Profiles, goals, one member's notifications, articles and quotes. */
export const memberRoutes = {
  'GET /api/users/:id': ({ params, account }) => profile(params.id, account),
  'GET /api/users/:id/posts': ({ params }) =>
    page(backend.posts.filter(({ author }) => author.id === params.id)),
  'GET /api/users/:id/followers': ({ params, account }) =>
    page(followers(params.id).map((id) => profile(id, account))),
  'GET /api/users/:id/following': ({ params, account }) =>
    page(backend.follows.filter(([id]) => id === params.id).map(([, id]) => profile(id, account))),
  'PUT /api/users/:id/follow': (request) => follow(request, true),
  'DELETE /api/users/:id/follow': (request) => follow(request, false),
  'POST /api/goals'({ account, body }) {
    const known = backend.goals.find(({ id }) => id === body.id);
    if (known) return known;
    backend.goals.push({ ...body, achieved: false, userId: account.user.id });
    return backend.goals.at(-1);
  },
  'PATCH /api/goals/:id': ({ params, body }) =>
    Object.assign(found(backend.goals, params.id), body),
  'GET /api/notifications': () => page(backend.notifications),
  'GET /api/notifications/interactions': () =>
    page(backend.notifications.filter(({ actor }) => actor).slice(0, 5)),
  'GET /api/notifications/highlights': () =>
    page(unread().filter(({ kind }) => kind === 'encourage' || kind === 'milestone')),
  'GET /api/notifications/unread': () => ({ count: unread().length }),
  'PUT /api/notifications/:id/read': ({ params }) =>
    void (found(backend.notifications, params.id).read = true),
  'PUT /api/notifications/read': () => unread().forEach((entry) => (entry.read = true)),
  'GET /api/content': () => page(backend.content),
  'GET /api/content/latest': () => ({ item: backend.content[0] ?? null }),
  'GET /api/content/:id': ({ params }) => found(backend.content, params.id),
  'GET /api/quotes': () => ({ quotes: backend.quotes }),
};
