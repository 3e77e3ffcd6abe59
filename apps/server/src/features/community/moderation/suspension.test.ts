import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import type { Sql } from '../../../db/database.ts';
import { idsOf, newMember, type TestMember } from '../../../testing/community.ts';
import { newEditor, WITH_EDITOR } from '../../../testing/editorial.ts';
import { signIn } from '../../../testing/people.ts';
import { onPostgres } from '../../../testing/storage.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { joined, journeysOf } from '../../../testing/together.ts';
import { smallJpeg } from '../../photos/testing/images.ts';
import { outcome, photosOf, put } from '../../photos/testing/uploading.ts';
import { lockMembers } from '../members/index.ts';

const server = await startTestServer(WITH_EDITOR);
const editor = await newEditor(server);

const decide = (action: string, targetType: string, targetId: string) =>
  editor.send('POST /api/editor/decisions', '', { action, targetType, targetId });
const suspend = ({ userId }: { userId: string }) => decide('suspend', 'profile', userId);
const commentsOn = async (member: TestMember, postId: string) =>
  idsOf(await member.list('GET /api/posts/:id/comments', postId));

async function addAvatar(member: TestMember) {
  const avatarPhotoId = randomUUID();
  const upload = await member.ok('POST /api/uploads', '', { id: avatarPhotoId, purpose: 'avatar' });
  await put(upload.url, await smallJpeg());
  await member.ok('PATCH /api/me', '', { avatarPhotoId });
}

it("keeps a suspended member's avatar from those who share a journey with them", async () => {
  const owner = await newMember(server);
  const guest = await joined(server, owner);
  for (const member of [owner, guest]) {
    await addAvatar(member);
    await suspend(member).expect(204);
  }
  async function avatarsSeenBy(member: TestMember) {
    const shared = (await journeysOf(member)).find(({ id }) => id === owner.journeyId);
    return [shared?.owner.avatarUrl, shared?.guests[0]?.avatarUrl];
  }
  expect(await avatarsSeenBy(owner)).toEqual([expect.any(String), null]);
  expect(await avatarsSeenBy(guest)).toEqual([null, expect.any(String)]);
});

it('lets a suspended member see and delete what they wrote, and nobody else', async () => {
  const [sam, jo] = [await newMember(server), await newMember(server)];
  const [own, other] = [await sam.post(), await jo.post()];
  const comment = await sam.comment(other.id);
  await suspend(sam).expect(204);

  expect(idsOf(await sam.list('GET /api/users/:id/posts', sam.userId))).toEqual([own.id]);
  expect((await sam.profile()).postCount).toBe(1);
  expect(await commentsOn(sam, other.id)).toEqual([comment.id]);
  expect((await sam.read(other.id)).commentCount).toBe(1);
  expect(await jo.refusal('GET /api/posts/:id', own.id)).toBe('404 not_found');
  expect(await commentsOn(jo, other.id)).toEqual([]);

  await sam.ok('DELETE /api/posts/:id', own.id);
  await sam.ok('DELETE /api/comments/:id', comment.id);
  await decide('reinstate', 'profile', sam.userId).expect(204);
  expect((await jo.profile(sam.userId)).postCount).toBe(0);
  expect((await jo.read(other.id)).commentCount).toBe(0);
});

it("shows a suspended member's photos to them alone, until their post is hidden", async () => {
  const [sam, jo] = [await newMember(server), await newMember(server)];
  await addAvatar(sam);
  const { id } = await sam.post({ photoIds: [(await photosOf(server, sam).add()).id] });
  const urlsFor = async (member: TestMember) => {
    const { author, photos } = await member.read(id);
    return [author.avatarUrl, photos[0]?.url, photos[0]?.thumbnailUrl].map(String);
  };
  const open = (urls: string[]) => Promise.all(urls.map((url) => outcome(fetch(url))));
  const given = await urlsFor(jo);
  await suspend(sam).expect(204);

  const own = [...(await urlsFor(sam)), (await sam.ok('GET /api/me')).avatarUrl];
  expect(await open(own)).toEqual(['200', '200', '200', '200']);
  expect(await open(given)).toEqual(Array(3).fill('404 not_found'));
  await decide('hide', 'post', id).expect(204);
  expect(await open(own)).toEqual(['200', '404 not_found', '404 not_found', '200']);
});

it('knows no profile of an account that never joined the community', async () => {
  await suspend(await signIn(server)).expect(404);
});

/** Takes two locks in the agreed order, with a suspension starting in between. */
async function suspendBetween(member: TestMember, ids: string[], lock) {
  const [first, second] = ids.toSorted();
  const { suspension } = await server.db.transaction(async (tx) => {
    await lock(tx, first);
    const started = suspend(member).then(({ status }) => status);
    await vi.waitUntil(async () => (await server.rows(WAITING)).length > 0, 10_000);
    await lock(tx, second);
    return { suspension: started };
  });
  return suspension;
}

const WAITING = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

it.runIf(onPostgres)('takes turns with a follow of the member, without a deadlock', async () => {
  const [ada, ben] = [await newMember(server), await newMember(server)];
  const [fan, sam] = ada.userId < ben.userId ? [ada, ben] : [ben, ada];
  await fan.ok('PUT /api/users/:id/follow', sam.userId);
  const lock = (tx: Sql, id: string) => lockMembers(tx, [id]);
  expect(await suspendBetween(sam, [fan.userId, sam.userId], lock)).toBe(204);
});

it.runIf(onPostgres)('recounts posts in the order of their ids, without a deadlock', async () => {
  const [sam, jo] = [await newMember(server), await newMember(server)];
  const ids = Array.from({ length: 6 }, (_, nth) => `${nth}0000000-0000-4000-8000-000000000000`);
  for (const id of ids.toReversed()) {
    await jo.post({ id });
    await sam.ok('PUT /api/posts/:id/encouragement', id);
  }
  const lock = (tx: Sql, id: string) =>
    tx.query({ text: 'SELECT FROM posts WHERE id <= $1 FOR NO KEY UPDATE', values: [id] });
  expect(
    await suspendBetween(
      sam,
      ids.filter((_, nth) => nth % 5 === 0),
      lock,
    ),
  ).toBe(204);
});
