import { randomUUID } from 'node:crypto';
import type { RouteName } from '@tidy/api';
import { setPostState } from '../../features/community/posts/index.ts';
import { photosOf } from '../../features/photos/testing/uploading.ts';
import { newMember, postBody } from '../../testing/community.ts';
import { newEditor } from '../../testing/editorial.ts';
import { itemChange, signIn } from '../../testing/people.ts';
import type { Call, TestServer } from '../../testing/test-server.ts';
import { invite, joined } from '../../testing/together.ts';

/** Someone with one of everything, and a request for each route that is aimed at it. */
export async function ownerOfSecrets(server: TestServer) {
  const owner = await newMember(server, 'Owner of secrets');
  await owner.sync([itemChange(server, owner.item.id, { notes: 'A private note' })]).expect(200);
  const photo = await photosOf(server, owner).add();

  /** A held post is its author's alone. */
  async function heldPost() {
    const { id } = await owner.post({ text: 'A private note', photoIds: [photo.id] });
    await server.db.transaction((tx) => setPostState(tx, id, 'held'));
    return { id };
  }
  const [post, postToDelete] = [await heldPost(), await heldPost()];
  const commentToDelete = { id: (await owner.comment(post.id, 'A private note')).id };
  const goal = { id: randomUUID() };
  await owner.ok('POST /api/goals', '', { ...goal, text: 'A private note' });
  await owner.ok('PATCH /api/me', '', { goalsPrivate: true, idealLifeGoal: 'A private note' });
  const neighbour = await newMember(server);
  await neighbour.ok('PUT /api/users/:id/follow', owner.userId);
  await signIn(server, owner.email);
  const [, spareDevice] = (await owner.ok('GET /api/sessions')).items;
  const [notification] = await owner.notifications();
  const guest = await joined(server, owner, 'helper');
  const leavingGuest = await joined(server, owner, 'helper');
  const [invitation, invitationToRevoke] = [await invite(owner), await invite(owner)];
  const editor = await newEditor(server);
  const article = await editor.publish(await editor.write());

  /** A valid request for each guarded route, which names the owner's things wherever it can. */
  const aimedAtOwner: Partial<Record<RouteName, Call>> = {
    'DELETE /api/sessions/current': {},
    'POST /api/onboarding': { body: { displayName: 'Stranger', timeZone: 'UTC' } },
    'GET /api/me': {},
    'DELETE /api/me': {},
    'POST /api/me/address': { body: { email: 'elsewhere@example.com' } },
    'POST /api/me/address/confirmation': { body: { code: '123456' } },
    'POST /api/me/export': {},
    'GET /api/sessions': {},
    'DELETE /api/sessions/others': {},
    'DELETE /api/sessions/:id': { params: { id: spareDevice.id } },
    'PATCH /api/me': { body: { startDate: '2030-01-01' } },
    'GET /api/journeys/:id': { params: { id: owner.journeyId } },
    'POST /api/journeys/:id/sync': {
      params: { id: owner.journeyId },
      body: { cursor: null, changes: [itemChange(server, owner.item.id, { done: true })] },
    },
    'GET /api/calendars': {},
    'GET /api/journeys/:id/calendar': { params: { id: owner.journeyId } },
    'PUT /api/journeys/:id/calendar': { params: { id: owner.journeyId } },
    'POST /api/journeys/:id/calendar/renewal': { params: { id: owner.journeyId } },
    'DELETE /api/journeys/:id/calendar': { params: { id: owner.journeyId } },
    'GET /api/journeys': {},
    'POST /api/journeys': { body: { id: owner.journeyId } },
    'PATCH /api/journeys/:id': { params: { id: owner.journeyId }, body: { name: 'The flat' } },
    'PATCH /api/journeys/:id/guests/:userId': {
      params: { id: owner.journeyId, userId: guest.userId },
      body: { role: 'watcher' },
    },
    'DELETE /api/journeys/:id/guests/:userId': {
      params: { id: owner.journeyId, userId: leavingGuest.userId },
    },
    'POST /api/journeys/:id/invitations': {
      params: { id: owner.journeyId },
      body: { role: 'helper' },
    },
    'GET /api/journeys/:id/invitations': { params: { id: owner.journeyId } },
    'DELETE /api/invitations/:id': { params: { id: invitationToRevoke.id } },
    // All that a stranger could have learnt of it.
    'POST /api/invitations/membership': { body: { token: invitation.token } },
    'POST /api/invitations/acceptance': { body: { token: invitation.id } },
    'POST /api/uploads': {
      body: { id: randomUUID(), purpose: 'item', itemId: owner.item.id, phase: 'after' },
    },
    'GET /api/photos/:id': { params: { id: photo.id } },
    'GET /api/photos/:id/posts': { params: { id: photo.id } },
    'GET /api/feed': {},
    'POST /api/posts': { body: postBody({ photoIds: [photo.id] }) },
    'GET /api/posts/:id': { params: post },
    'DELETE /api/posts/:id': { params: postToDelete },
    'PUT /api/posts/:id/encouragement': { params: post },
    'DELETE /api/posts/:id/encouragement': { params: post },
    'GET /api/posts/:id/comments': { params: post },
    'POST /api/posts/:id/comments': { params: post, body: { id: randomUUID(), text: 'Hello' } },
    'DELETE /api/comments/:id': { params: commentToDelete },
    'GET /api/users/:id': { params: { id: owner.userId } },
    'GET /api/users/:id/posts': { params: { id: owner.userId } },
    'GET /api/users/:id/followers': { params: { id: owner.userId } },
    'GET /api/users/:id/following': { params: { id: owner.userId } },
    'PUT /api/users/:id/follow': { params: { id: neighbour.userId } },
    'DELETE /api/users/:id/follow': { params: { id: neighbour.userId } },
    'GET /api/suggestions': {},
    'POST /api/goals': { body: { ...goal, text: 'Mine now' } },
    'PATCH /api/goals/:id': { params: goal, body: { achieved: true } },
    'DELETE /api/goals/:id': { params: goal },
    'GET /api/content': {},
    'GET /api/content/latest': {},
    'GET /api/content/:id': { params: { id: article.id } },
    'GET /api/quotes': {},
    'POST /api/reports': {
      get body() {
        return {
          id: randomUUID(),
          targetType: 'profile',
          targetId: neighbour.userId,
          reason: 'spam',
        };
      },
    },
    'GET /api/notifications': {},
    'GET /api/notifications/interactions': {},
    'GET /api/notifications/highlights': {},
    'GET /api/notifications/unread': {},
    'PUT /api/notifications/:id/read': { params: { id: notification?.id ?? '' } },
    'PUT /api/notifications/read': {},
    'PUT /api/device-token': { body: { platform: 'ios', token: 'ab'.repeat(32) } },
    'DELETE /api/device-token': {},
  };

  return { owner, neighbour, guest, photo, invitation, aimedAtOwner };
}
