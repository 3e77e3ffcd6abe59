import { expect, it } from 'vitest';
import { HOUR } from '../../../durations.ts';
import { idsOf, newMember, postBody } from '../../../testing/community.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { photosOf } from '../../photos/testing/uploading.ts';
import { setPostState } from '../posts/index.ts';

const server = await startTestServer();

it("follows one's own posts and those of the followed, earlier ones too", async () => {
  const [ada, ben, cat] = await Promise.all([
    newMember(server),
    newMember(server),
    newMember(server),
  ]);
  const earlier = await ben.post({ type: 'question' });
  const strangers = await cat.post({ type: 'question' });
  expect(idsOf(await ada.list('GET /api/suggestions')).toSorted()).toEqual(
    [ben.userId, cat.userId].toSorted(),
  );
  await ada.ok('PUT /api/users/:id/follow', ben.userId);
  const [own, later] = [await ada.post(), await ben.post()];

  expect(idsOf(await ada.list('GET /api/suggestions'))).toEqual([cat.userId]);
  expect(idsOf(await ada.feed())).toEqual(idsOf([later, own, earlier]));
  expect(idsOf(await ada.feed({ type: 'question' }))).toEqual([earlier.id]);
  expect(idsOf(await ada.feed({ scope: 'everyone', type: 'question' }))).toEqual(
    idsOf([strangers, earlier]),
  );
  await ada.ok('DELETE /api/users/:id/follow', ben.userId);
  expect(idsOf(await ada.feed({ type: '' }))).toEqual([own.id]);
});

it('pages through posts of one instant without a gap or a repeat, while more arrive', async () => {
  const ada = await newMember(server);
  const bodies = Array.from({ length: 40 }, () => postBody());
  for (const body of bodies) await server.call('POST /api/posts', { ...ada, body }).expect(200);
  const first = await ada.ok('GET /api/feed');
  await ada.post();
  const second = await ada.ok('GET /api/feed', '', undefined, { cursor: first.nextCursor });
  expect(first.items).toHaveLength(20);
  expect(second.nextCursor).toBeNull();
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(bodies).toSorted().toReversed());
});

it('names a cursor that is none', async () => {
  const ada = await newMember(server);
  const reply = await ada.send('GET /api/feed').query({ cursor: 'yesterday' }).expect(400);
  expect(reply.body.error.field).toBe('cursor');
});

it('refuses the Everyone feed when its flag is off, and says so in the config', async () => {
  const { token } = await newMember(server);
  const { call } = await server.another({ FLAG_EVERYONE_FEED: 'off' });
  expect((await call('GET /config')).body.flags).toEqual({ everyoneFeed: false, content: true });
  const reply = await call('GET /api/feed', { token }).query({ scope: 'everyone' }).expect(403);
  expect(reply.body.error.code).toBe('feature_off');
  await call('GET /api/feed', { token }).expect(200);
});

it('shows each reader a post as it is now, however lately it was shown to another', async () => {
  const [ada, ben, cat] = [
    await newMember(server),
    await newMember(server),
    await newMember(server),
  ];
  const photo = await photosOf(server, ada).add();
  const { id } = await ada.post({ text: 'すっきり "✨"', photoIds: [photo.id] });
  const inFeedOf = async (reader: typeof ada) =>
    (await reader.feed({ scope: 'everyone' })).find((post) => post.id === id);

  for (const change of [
    async () => {},
    () => ben.ok('PUT /api/posts/:id/encouragement', id),
    () => cat.comment(id),
    () => ada.ok('PATCH /api/me', '', { displayName: 'Ada L.' }),
    async () => server.advance(HOUR),
  ]) {
    await change();
    for (const reader of [ben, ada, cat])
      expect(await inFeedOf(reader)).toEqual(await reader.read(id));
  }

  const elsewhere = await ben
    .send('GET /api/feed')
    .query({ scope: 'everyone' })
    .set('Host', 'tidy.lan');
  expect(elsewhere.body.items[0].photos[0].url).toMatch(/^http:\/\/tidy\.lan\//);
  await server.db.transaction((tx) => setPostState(tx, id, 'hidden'));
  expect(await inFeedOf(ben)).toBeUndefined();
});
