import { randomUUID } from 'node:crypto';
import type { Comment, Notification, Post, Profile } from '@tidy/api';
import { newTidier } from './people.ts';
import { requestsOf } from './requests.ts';
import type { TestServer } from './test-server.ts';

/** Someone who has accepted the rules. */
export async function newMember(server: TestServer, displayName = 'Robin') {
  const person = await newTidier(server, displayName);
  const { send, ok } = requestsOf(server, person.token);

  /** The items of all pages. */
  async function list<Item = { id: string }>(name: string, id?: string, query: object = {}) {
    const items: Item[] = [];
    let cursor;
    do {
      const page = await ok(name, id, undefined, { ...query, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  await ok('PATCH /api/me', '', { rulesAccepted: true });
  return {
    ...person,
    send,
    ok,
    list,
    /** The status with the error's code, such as `404 not_found`. */
    async refusal(name: string, id?: string, body?: object) {
      const reply = await send(name, id, body);
      return `${reply.status} ${reply.body.error?.code}`;
    },
    post: (details: object = {}): Promise<Post> => ok('POST /api/posts', '', postBody(details)),
    comment: (postId: string, text = 'Well done'): Promise<Comment> =>
      ok('POST /api/posts/:id/comments', postId, { id: randomUUID(), text }),
    read: (postId: string): Promise<Post> => ok('GET /api/posts/:id', postId),
    feed: (query: object = {}) => list<Post>('GET /api/feed', '', query),
    profile: (id = person.userId): Promise<Profile> => ok('GET /api/users/:id', id),
    notifications: () => list<Notification>('GET /api/notifications'),
  };
}

export type TestMember = Awaited<ReturnType<typeof newMember>>;

export function postBody(details: object = {}) {
  return { id: randomUUID(), type: 'progress', text: 'One drawer done', ...details };
}

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
