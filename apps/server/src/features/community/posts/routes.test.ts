import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../../durations.ts';
import { idsOf, newMember, postBody, type TestMember } from '../../../testing/community.ts';
import { signIn } from '../../../testing/people.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { reviewLinks } from '../../photos/index.ts';
import { smallJpeg } from '../../photos/testing/images.ts';
import { download, filesOf, outcome, photosOf, put } from '../../photos/testing/uploading.ts';
import { setPresence } from '../members/index.ts';
import { postsForReview, setPostState } from './index.ts';

const server = await startTestServer();
const [ada, ben] = [await newMember(server, 'Ada'), await newMember(server, 'Ben')];

async function upload(member: TestMember, details: object) {
  const id = randomUUID();
  const { url } = await member.ok('POST /api/uploads', '', { id, ...details });
  expect(await outcome(put(url, await smallJpeg()))).toBe('204');
  return id;
}

const urlOf = ({ photos }: { photos: { url: string }[] }) => photos[0]?.url ?? '';

describe('posting', () => {
  it('keeps markup as text, and makes one post however often it is sent', async () => {
    const cat = await newMember(server, 'Cat');
    const body = postBody({ text: '<script>1</script>', categoryKind: 'books' });
    const [post] = await Promise.all([1, 2, 3].map(() => cat.post(body)));
    expect(post).toMatchObject({ ...body, author: { displayName: 'Cat' }, canDelete: true });
    expect(await cat.feed()).toEqual([post]);
    expect((await cat.profile()).postCount).toBe(1);
    expect(await ben.refusal('POST /api/posts', '', body)).toBe('409 id_taken');
  });

  it.each([
    { text: ' \n' },
    { type: 'question', text: '', photoIds: [randomUUID()] },
    { text: 'a'.repeat(501) },
    { photoIds: Array.from({ length: 5 }, () => randomUUID()) },
  ])('refuses what is empty or too much (%#)', async (details) => {
    expect(await ada.refusal('POST /api/posts', '', postBody(details))).toBe('400 invalid_input');
  });

  it('needs onboarding, then the rules, and no suspension', async () => {
    const { token, userId } = await signIn(server);
    const { id } = await ada.post();
    const codes = async () =>
      [
        await server.call('POST /api/posts', { token, body: postBody() }),
        await server.call('POST /api/posts/:id/comments', {
          token,
          params: { id },
          body: { id: randomUUID(), text: 'Hello' },
        }),
      ].map(({ body }) => body.error.code);

    await server.call('PATCH /api/me', { token, body: { displayName: 'Early' } }).expect(200);
    expect(await codes()).toEqual(['not_onboarded', 'not_onboarded']);
    expect(await ada.refusal('GET /api/users/:id', userId)).toBe('404 not_found');
    const body = { displayName: 'Dee', timeZone: 'UTC' };
    await server.call('POST /api/onboarding', { token, body }).expect(200);
    expect(await codes()).toEqual(['rules_not_accepted', 'rules_not_accepted']);
    await server.db.transaction((tx) => setPresence(tx, userId, { suspended: true }));
    expect(await codes()).toEqual(['suspended', 'suspended']);
    expect((await ada.read(id)).commentCount).toBe(0);
  });

  it('stops at 100 posts an hour, and still answers a repeat', async () => {
    const eager = await newMember(server);
    const posts = await Promise.all(Array.from({ length: 100 }, () => eager.post()));
    expect(await eager.refusal('POST /api/posts', '', postBody())).toBe('429 rate_limited');
    expect(await eager.post({ id: posts[0]?.id })).toMatchObject({ id: posts[0]?.id });
  });

  it('lets only the author delete', async () => {
    const { id } = await ada.post();
    expect((await ben.read(id)).canDelete).toBe(false);
    expect(await ben.refusal('DELETE /api/posts/:id', id)).toBe('403 forbidden');
    await ada.ok('DELETE /api/posts/:id', id);
    expect(await ada.refusal('GET /api/posts/:id', id)).toBe('404 not_found');
  });
});

describe("a post's photos", () => {
  it('are copies that keep their labels and outlive the originals', async () => {
    const before = await photosOf(server, ada).add();
    const after = await upload(ada, { purpose: 'post', phase: 'after' });
    const post = await ada.post({ text: '', photoIds: [before.id, after] });
    expect(post.photos.map(({ phase }) => phase)).toEqual(['before', 'after']);
    expect(JSON.stringify(await ben.read(post.id))).not.toContain(before.id);
    expect(await ben.refusal('GET /api/photos/:id', before.id)).toBe('404 not_found');
    expect(idsOf(await ada.list('GET /api/photos/:id/posts', before.id))).toEqual([post.id]);
    expect(await ben.list('GET /api/photos/:id/posts', before.id)).toEqual([]);

    const original = await download(before.url);
    await ada.sync([{ type: 'photo', id: before.id, at: server.clock(), set: { deleted: true } }]);
    expect(await outcome(fetch(before.url))).toBe('404 not_found');
    expect(await download(urlOf(await ben.read(post.id)))).toEqual(original);
  });

  it('are traced to the photo that an upload was drawn from, for its author alone', async () => {
    const copyOf = randomUUID();
    const post = await ada.post({ photoIds: [await upload(ada, { purpose: 'post', copyOf })] });
    await ben.post({ photoIds: [await upload(ben, { purpose: 'post', copyOf })] });
    expect(idsOf(await ada.list('GET /api/photos/:id/posts', copyOf))).toEqual([post.id]);
    expect(JSON.stringify(await ben.read(post.id))).not.toContain(copyOf);
  });

  it("are never another member's", async () => {
    const posted = await upload(ada, { purpose: 'post' });
    await ada.post({ photoIds: [posted] });
    const item = await photosOf(server, ada).add();
    for (const id of [posted, item.id, await upload(ada, { purpose: 'post' }), randomUUID()]) {
      const body = postBody({ photoIds: [id] });
      expect(await ben.refusal('POST /api/posts', '', body)).toBe('404 not_found');
    }
  });

  it('are out of reach while the post is hidden, except for review', async () => {
    const photoId = await upload(ada, { purpose: 'post' });
    const post = await ada.post({ photoIds: [photoId] });
    await server.db.transaction((tx) => setPostState(tx, post.id, 'hidden'));

    expect(await outcome(fetch(urlOf(post)))).toBe('404 not_found');
    for (const member of [ada, ben]) {
      expect([
        await member.refusal('GET /api/photos/:id', photoId),
        await member.refusal('GET /api/posts/:id', post.id),
        await member.refusal('GET /api/posts/:id/comments', post.id),
        await member.refusal('PUT /api/posts/:id/encouragement', post.id),
        await member.refusal('POST /api/posts', '', postBody({ photoIds: [photoId] })),
      ]).toEqual(Array(5).fill('404 not_found'));
    }
    const request = { ip: '', origin: server.url, now: server.clock() };
    const links = reviewLinks(server.urlSigningKey, request);
    const reviewed = [...(await postsForReview(server.db, [post.id], links)).values()];
    expect(await Promise.all(reviewed.map((each) => outcome(fetch(urlOf(each)))))).toEqual(['200']);

    await server.db.transaction((tx) => setPostState(tx, post.id, 'visible'));
    expect(await outcome(fetch(urlOf(post)))).toBe('200');
  });

  it('leave the disk with their post, as do unused uploads and replaced avatars', async () => {
    const eve = await newMember(server);
    const kept = await upload(eve, { purpose: 'post' });
    await eve.post({ photoIds: [kept] });
    const gone = await eve.post({ photoIds: [kept] });
    await eve.ok('DELETE /api/posts/:id', gone.id);
    expect(await outcome(fetch(urlOf(gone)))).toBe('404 not_found');
    await upload(eve, { purpose: 'post' });

    const setAvatar = (avatarPhotoId: string | null) =>
      eve.ok('PATCH /api/me', '', { avatarPhotoId });
    const avatarPhotoId = await upload(eve, { purpose: 'avatar' });
    expect(await ben.refusal('PATCH /api/me', '', { avatarPhotoId })).toBe('404 not_found');
    const { avatarUrl } = await setAvatar(avatarPhotoId);
    expect(await outcome(fetch((await ben.profile(eve.userId)).avatarUrl ?? ''))).toBe('200');
    await server.db.transaction((tx) => setPresence(tx, eve.userId, { suspended: true }));
    expect(await outcome(fetch(avatarUrl))).toBe('404 not_found');
    await server.db.transaction((tx) => setPresence(tx, eve.userId, { suspended: false }));
    expect((await setAvatar(null)).avatarUrl).toBeNull();
    expect(await outcome(fetch(avatarUrl))).toBe('404 not_found');

    server.advance(DAY);
    await server.runJob('clean-up-photos');
    expect(await filesOf(server.settings.dataDir, eve)).toEqual(
      ['jpg', 'thumb.jpg'].map((end) => `u/${eve.userId}/posts/${kept}.${end}`),
    );
  });
});
