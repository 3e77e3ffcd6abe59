import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { MINUTE } from '../../../durations.ts';
import { newMember } from '../../../testing/community.ts';
import { addFinishingRecords } from '../../../testing/finishing.ts';
import { itemChange, signIn } from '../../../testing/people.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { download, outcome, photosOf } from '../../photos/testing/uploading.ts';

const server = await startTestServer();
const askForUrl = (token: string, { call } = { call: server.call }) =>
  call('POST /api/me/export', { token });
const urlFor = async (token: string) => String((await askForUrl(token).expect(200)).body.url);

it("holds all of the user's data, and nothing private of anyone else's", async () => {
  const [robin, friend] = [await newMember(server), await newMember(server, 'Sam')];
  const notes = '=SUM(A1), "ok"\n🧦';
  await robin
    .sync([itemChange(server, robin.item.id, { title: '../Socks: all', notes, done: true })])
    .expect(200);
  const photo = await photosOf(server, robin).add();
  const post = await robin.post({ text: 'My drawer', photoIds: [photo.id] });
  await robin.comment(post.id, 'Thank you');
  await friend.comment(post.id, 'Words of another');
  await robin.ok('POST /api/goals', '', { id: randomUUID(), text: 'A clear table' });
  await robin.ok('PUT /api/users/:id/follow', friend.userId);

  const reply = await fetch(await urlFor(robin.token));
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'application/zip',
    'content-disposition': 'attachment; filename="home-tidying-2027-03-01.zip"',
  });
  const files = unzipSync(new Uint8Array(await reply.arrayBuffer()));
  const text = (path: string) => Buffer.from(files[path] ?? []).toString();
  const json = (name: string) => JSON.parse(text(`${name}.json`));

  expect(json('account')).toMatchObject({ email: robin.email, displayName: 'Robin' });
  expect(json('journey')).toEqual(await robin.view());
  expect(json('posts')).toMatchObject([{ text: 'My drawer' }]);
  expect(json('comments')).toMatchObject([{ text: 'Thank you', postId: post.id }]);
  expect(json('goals')).toMatchObject([{ text: 'A clear table' }]);
  expect([json('following'), json('followers')]).toMatchObject([[{ displayName: 'Sam' }], []]);

  const path = `photos/clothing/Socks-all-before-${photo.id}.jpg`;
  const paths = Object.keys(files);
  expect(paths.filter((each) => each.endsWith('.jpg'))).toEqual([
    path,
    `photos/post/${post.photos[0]?.id}.jpg`,
  ]);
  expect(Buffer.from(files[path] ?? [])).toEqual(await download(photo.url));
  expect(text('checklist.csv')).toMatch(/^\uFEFF"Category","Sub-category","Item"/);
  expect(text('checklist.csv')).toContain(`"2027-03-08","'=SUM(A1), ""ok""\n🧦","${path}",\r\n`);
  expect(paths.map(text).join()).not.toMatch(new RegExp(`${friend.email}|Words of another`));
});

it("gives the spreadsheet the member's own day of a tick, and what they never owned", async () => {
  const robin = await newMember(server);
  await robin.ok('PATCH /api/me', '', { timeZone: 'Pacific/Auckland' });
  const doneAt = '2027-02-27T20:00:00.000Z';
  await robin
    .sync([itemChange(server, robin.item.id, { done: true, noneOwned: true, doneAt })])
    .expect(200);
  const files = unzipSync(await download(await urlFor(robin.token)));
  expect(Buffer.from(files['checklist.csv'] ?? []).toString()).toContain(
    `"${robin.item.title}","none owned","2027-02-28","2027-03-08"`,
  );
});

it('has a spreadsheet each for the plan, sittings, bags and check-ups', async () => {
  const robin = await newMember(server);
  await addFinishingRecords(server, robin, '=1+1');
  const files = unzipSync(await download(await urlFor(robin.token)));
  const text = (path: string) => Buffer.from(files[path] ?? []).toString();
  const firstRow = (name: string) => text(`${name}.csv`).split('\r\n')[1];

  expect(['plan', 'sittings', 'bags', 'check-ups'].map(firstRow)).toEqual([
    '"2027-03-01","six months",,"Tuesday, Saturday","2027-04-01","2027-04-09","on"',
    '"2027-02-28","clothing","Tops and shirts","25","12","30"',
    `"'=1+1","donate","2027-03-22","2027-02-28"`,
    '"clothing","2027-04-07","still tidy"',
  ]);
  expect(firstRow('checklist')).toMatch(/,"'=1\+1"$/);
  expect(JSON.parse(text('journey.json'))).toEqual(await robin.view());
});

it('serves someone who never finished onboarding', async () => {
  const files = unzipSync(await download(await urlFor((await signIn(server)).token)));
  expect(Object.keys(files)).toContain('account.json');
  expect(Object.keys(files)).not.toContain('journey.json');
});

it('gives five URLs an hour, which end with time or with their session', async () => {
  const { token } = await signIn(server);
  const early = await urlFor(token);
  server.advance(21 * MINUTE);
  expect(await outcome(fetch(early))).toBe('403 bad_signature');
  for (let count = 0; count < 3; count += 1) await urlFor(token);
  const last = await urlFor(token);
  await askForUrl(token).expect(429);
  await server.call('DELETE /api/sessions/current', { token }).expect(204);
  expect(await outcome(fetch(last))).toBe('403 bad_signature');
});

async function exportWithPhoto(stream: Readable) {
  const robin = await newMember(server);
  await photosOf(server, robin).add();
  const open = async () => ({ stream, bytes: 1 });
  const other = await server.another({}, { media: { ...server.media, open } });
  return String((await askForUrl(robin.token, other)).body.url);
}

it('breaks the download when a photo cannot be read', async () => {
  const failing = new Readable({ read: () => failing.destroy(new Error('The disk failed.')) });
  await expect(download(await exportWithPhoto(failing))).rejects.toThrow(/terminated|fetch failed/);
});

it('streams, and lets go of the open file when the reader leaves', async () => {
  const endless: Readable = new Readable({ read: () => endless.push(Buffer.alloc(65_536)) });
  const reply = await fetch(await exportWithPhoto(endless));
  let bytes = 0;
  for await (const chunk of reply.body ?? []) if ((bytes += chunk.length) > 1e6) break;
  await expect.poll(() => endless.destroyed, { timeout: 10_000 }).toBe(true);
});
