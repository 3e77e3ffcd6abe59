import { randomUUID } from 'node:crypto';
import { ApiError, type Post } from '@tidy/api';
import { backend } from './backend';

const page = (items) => ({ items, nextCursor: null });

function writing({ id: userId, displayName }, fields) {
  const author = { id: userId, displayName, avatarPhotoId: null, avatarUrl: null };
  return {
    id: randomUUID(),
    author,
    held: false,
    canDelete: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function addPost({ user }, fields): Post {
  const blank = { type: 'progress', text: '', categoryKind: null, photos: [], encouraged: false };
  const post = writing(user, { ...blank, encourageCount: 0, commentCount: 0, ...fields });
  backend.posts.unshift(post);
  return post;
}

function postOf({ id }) {
  const post = backend.posts.find((each) => each.id === id);
  if (!post) throw new ApiError('not_found', 'No such post.');
  return post;
}

function encourage(params, encouraged) {
  const post = postOf(params);
  post.encourageCount += encouraged - post.encouraged;
  post.encouraged = encouraged;
  return { encouraged, encourageCount: post.encourageCount };
}

/** The feed, posts and comments. Nobody follows anyone, and one member at a time looks on. */
export const postRoutes = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /config': () => ({ flags: backend.flags }),
  'GET /api/suggestions': () => page([]),
  'GET /api/photos/:id/posts': () => page([]),
  'GET /api/feed'({ request, account }) {
    const { scope, type } = Object.fromEntries(new URL(request.url).searchParams);
    return page(
      backend.posts
        .filter(({ author }) => scope === 'everyone' || author.id === account.user.id)
        .filter((post) => !type || post.type === type),
    );
  },
  'POST /api/posts'({ account, body: { photoIds: _, ...fields } }) {
    if (!account.user.rulesAccepted) throw new ApiError('rules_not_accepted', 'Accept the rules.');
    return (
      backend.posts.find(({ id }) => id === fields.id) ??
      addPost(account, { ...fields, canDelete: true })
    );
  },
  'GET /api/posts/:id': ({ params }) => postOf(params),
  'DELETE /api/posts/:id': ({ params }) =>
    void backend.posts.splice(backend.posts.indexOf(postOf(params)), 1),
  'PUT /api/posts/:id/encouragement': ({ params }) => encourage(params, true),
  'DELETE /api/posts/:id/encouragement': ({ params }) => encourage(params, false),
  'GET /api/posts/:id/comments': ({ params }) =>
    page(backend.comments.filter(({ postId }) => postId === params.id)),
  'POST /api/posts/:id/comments'({ account, params, body }) {
    const earlier = backend.comments.find(({ id }) => id === body.id);
    if (earlier) return earlier;
    postOf(params).commentCount += 1;
    backend.comments.push(writing(account.user, { ...body, postId: params.id, canDelete: true }));
    return backend.comments.at(-1);
  },
  'POST /api/reports': ({ body }) => void backend.reports.push(body),
};
