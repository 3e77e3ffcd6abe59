import { randomUUID } from 'node:crypto';
import { CATEGORY_KINDS } from '@tidy/domain';
import { expect, it } from 'vitest';
import { DAY, HOUR } from '../../durations.ts';
import { idsOf, newMember } from '../../testing/community.ts';
import { draftOf, newEditor, WITH_EDITOR } from '../../testing/editorial.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { smallJpeg } from '../photos/testing/images.ts';
import { outcome, put } from '../photos/testing/uploading.ts';
import { seedStarterArticles } from './index.ts';

const server = await startTestServer(WITH_EDITOR);
const [editor, member] = [await newEditor(server), await newMember(server)];

const library = (query = {}) => member.list('GET /api/content', '', query);
const read = (id) => member.ok('GET /api/content/:id', id);
const unpublish = ({ id }) => editor.ok('DELETE /api/editor/content/:id/publication', id);
const noticesOf = async ({ id }) =>
  (await member.notifications()).filter(({ refId }) => refId === id);
const inAnHour = () => new Date(server.clock() + HOUR).toISOString();

async function upload() {
  const id = randomUUID();
  const { url } = await editor.ok('POST /api/uploads', '', { id, purpose: 'content' });
  expect(await outcome(put(url, await smallJpeg()))).toBe('204');
  return id;
}

it('seeds an illustrated article per category, and never again', async () => {
  expect(await member.ok('GET /api/content/latest')).toEqual({ item: null });
  await Promise.all([seedStarterArticles(server), seedStarterArticles(server)]);
  const starters = await library();
  expect(starters.map(({ categoryKind }) => categoryKind)).toEqual(CATEGORY_KINDS);
  for (const { id, image } of starters) {
    expect(await outcome(fetch(image.thumbnailUrl))).toBe('200');
    await editor.ok('DELETE /api/editor/content/:id', id);
  }
  await seedStarterArticles(server);
  expect(await library()).toEqual([]);
});

it('shows members an article and its picture only while it is published', async () => {
  const draft = await editor.write({
    imageId: await upload(),
    bodyMarkdown: '## word '.repeat(401),
  });
  async function expectUnseen() {
    expect(await member.refusal('GET /api/content/:id', draft.id)).toBe('404 not_found');
    expect(await member.refusal('GET /api/photos/:id', draft.image.id)).toBe('404 not_found');
    expect(idsOf(await library())).not.toContain(draft.id);
    expect(await outcome(fetch(draft.image.url))).toBe('200');
  }
  await expectUnseen();

  await editor.publish(draft);
  const { image, readingMinutes } = await read(draft.id);
  expect(readingMinutes).toBe(3);
  expect(await outcome(fetch(image.url))).toBe('200');
  expect((await member.ok('GET /api/content/latest')).item.id).toBe(draft.id);
  expect(await noticesOf(draft)).toEqual([]);

  await unpublish(draft);
  await expectUnseen();
  expect(await outcome(fetch(image.url))).toBe('404 not_found');
});

it('keeps edits from members until they are published, and keeps the date', async () => {
  const first = await editor.publish(await editor.write());
  const second = await editor.write({ title: 'Half a thou' }, first);
  expect(second).toMatchObject({ status: 'published', changed: true });
  expect((await read(first.id)).title).toBe('A clear table');
  await editor.publish(second);
  expect(await read(first.id)).toMatchObject({
    title: 'Half a thou',
    publishedAt: first.publishedAt,
  });
});

it('lets one of two rival saves win, and publishes no version unseen', async () => {
  const { id, version } = await editor.write();
  const save = (title) =>
    editor.send('PUT /api/editor/content/:id', id, { version, draft: draftOf({ title }) });
  const replies = await Promise.all([save('One'), save('Two')]);
  expect(replies.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 409]);
  const winner = replies.find(({ ok }) => ok).body;
  expect((await save(winner.title).expect(200)).body.version).toBe(winner.version);
  await editor.send('PUT /api/editor/content/:id/publication', id, { version }).expect(409);
});

it('notifies of news once, when its time comes', async () => {
  const news = await editor.publish(await editor.write({ kind: 'news' }), inAnHour());
  await server.runJob('announce-news');
  expect([news.status, await noticesOf(news), await library({ kind: 'news' })]).toEqual([
    'scheduled',
    [],
    [],
  ]);

  server.advance(HOUR);
  await server.runJob('announce-news');
  expect(idsOf(await library({ kind: 'news' }))).toEqual([news.id]);
  const latecomer = await newMember(server);
  await editor.publish(await unpublish(news));
  expect(await noticesOf(news)).toMatchObject([
    { kind: 'news', payload: { title: 'A clear table' } },
  ]);
  expect(await latecomer.notifications()).toEqual([]);
});

it('refuses to publish what is empty, or for a time that has passed', async () => {
  const [empty, written] = [await editor.write({ title: ' ' }), await editor.write()];
  const name = 'PUT /api/editor/content/:id/publication';
  await editor.send(name, empty.id, { version: 1 }).expect(400);
  const reply = await editor.send(name, written.id, { version: 1, at: '2020-01-01T00:00:00Z' });
  expect(reply.body.error.field).toBe('at');
});

it("takes pictures only from editors, and never a member's photo", async () => {
  const id = randomUUID();
  expect(await member.refusal('POST /api/uploads', '', { id, purpose: 'content' })).toBe(
    '403 editors_only',
  );
  const { url } = await member.ok('POST /api/uploads', '', { id, purpose: 'post' });
  await put(url, await smallJpeg());
  await editor
    .send('PUT /api/editor/content/:id', randomUUID(), {
      version: 0,
      draft: draftOf({ imageId: id }),
    })
    .expect(400);
});

it('lists every article once across pages', async () => {
  const added = [];
  for (let count = 0; count < 22; count++)
    added.unshift(await editor.publish(await editor.write()));
  expect(idsOf(await library()).slice(0, 22)).toEqual(idsOf(added));
});

it('refuses members, and holds news back, while the library is off', async () => {
  const off = await server.another({ FLAG_CONTENT: 'off' });
  const news = await editor.publish(await editor.write({ kind: 'news' }), inAnHour());
  server.advance(HOUR);
  await off.runJob('announce-news');
  expect(await noticesOf(news)).toEqual([]);
  for (const name of ['GET /api/content', 'GET /api/content/latest', 'GET /api/content/:id']) {
    const reply = await off.call(name, { ...member, params: { id: news.id } }).expect(403);
    expect(reply.body.error.code).toBe('feature_off');
  }
});

it('clears a picture that nothing has used for a month, and keeps one in a draft', async () => {
  const [used, unused] = [await upload(), await upload()];
  await editor.write({ imageId: used });
  server.advance(32 * DAY);
  await server.runJob('clean-up-photos');
  expect(await server.rows('SELECT id FROM photos WHERE id = ANY($1)', [used, unused])).toEqual([
    { id: used },
  ]);
});
