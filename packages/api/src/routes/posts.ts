import { type } from 'arktype';
import { MAX_PHOTOS_PER_POST, POST_TYPES, textRules } from '@tidy/domain';
import { categoryKind, id, photoPhase, text } from '@tidy/domain/schemas';
import { member } from './members.ts';
import { nextCursor, pageQuery } from './paging.ts';
import { listedPhoto } from './photos.ts';
import { idParams, type RouteTable } from './route.ts';

const postType = type.enumerated(...POST_TYPES);

const postPhoto = listedPhoto.merge({ phase: photoPhase.or('null') });

/** What is `held` waits for an editor's review, and only its author sees it. */
const writing = type({
  id: 'string',
  author: member,
  text: 'string',
  held: 'boolean',
  canDelete: 'boolean',
  createdAt: 'string',
});

const post = writing.and({
  type: postType.configure({ default: 'progress' }),
  categoryKind: categoryKind.or('null'),
  photos: postPhoto.array(),
  encourageCount: 'number.integer',
  commentCount: 'number.integer',
  encouraged: 'boolean',
});

const comment = writing.and({ postId: 'string' });

const posts = type({ items: post.array(), nextCursor });
const encouragement = type({ encouraged: 'boolean', encourageCount: 'number.integer' });

export const postRoutes = {
  'GET /api/feed': {
    summary: "List posts, newest first. The default scope, following, includes the caller's own",
    access: 'member',
    query: pageQuery.merge({ 'scope?': "'following' | 'everyone'", 'type?': postType.or("''") }),
    reply: posts,
  },
  'GET /api/users/:id/posts': {
    summary: "List a member's posts, newest first",
    access: 'member',
    params: idParams,
    query: pageQuery,
    reply: posts,
  },
  'GET /api/photos/:id/posts': {
    summary: "List the caller's posts that hold a copy of this item photo",
    access: 'member',
    params: idParams,
    query: pageQuery,
    reply: posts,
  },
  'POST /api/posts': {
    summary: "Post, with the caller's own item photos or post uploads. Safe to repeat",
    access: 'member',
    body: type({
      '+': 'reject',
      id,
      type: postType,
      'text?': text(textRules.postText),
      'categoryKind?': categoryKind.or('null'),
      'photoIds?': id.array().atMostLength(MAX_PHOTOS_PER_POST),
    }),
    reply: post,
  },
  'GET /api/posts/:id': { summary: 'Get a post', access: 'member', params: idParams, reply: post },
  'DELETE /api/posts/:id': {
    summary: "Delete one of the caller's posts, with its photos and comments",
    access: 'member',
    params: idParams,
  },
  'PUT /api/posts/:id/encouragement': {
    summary: 'Encourage a post. Safe to repeat',
    access: 'member',
    params: idParams,
    reply: encouragement,
  },
  'DELETE /api/posts/:id/encouragement': {
    summary: 'Take an encouragement back. Safe to repeat',
    access: 'member',
    params: idParams,
    reply: encouragement,
  },
  'GET /api/posts/:id/comments': {
    summary: "List a post's comments, oldest first",
    access: 'member',
    params: idParams,
    query: pageQuery,
    reply: type({ items: comment.array(), nextCursor }),
  },
  'POST /api/posts/:id/comments': {
    summary: 'Comment on a post. Safe to repeat',
    access: 'member',
    params: idParams,
    body: type({ '+': 'reject', id, text: text(textRules.comment) }),
    reply: comment,
  },
  'DELETE /api/comments/:id': {
    summary: "Delete the caller's comment, or any comment on the caller's post",
    access: 'member',
    params: idParams,
  },
} satisfies RouteTable;
