import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { startJobQueue } from '../../../db/job-queue.ts';
import { mailingServer } from '../../../services/mail/testing/mailing-server.ts';
import { newMember } from '../../../testing/community.ts';
import { addFinishingRecords } from '../../../testing/finishing.ts';
import { askForMail, itemChange, newAddress, signIn } from '../../../testing/people.ts';
import { startTestServer } from '../../../testing/test-server.ts';
import { createFeatures } from '../../index.ts';
import { photosOf } from '../../photos/testing/uploading.ts';
import { purgeDeletedAccounts } from './purge.ts';

const EDITOR = 'editor@example.com';
const server = await startTestServer({ env: { EDITOR_EMAILS: EDITOR } });
const refusalOf = async ({ token }: { token: string }) =>
  (await server.call('GET /api/me', { token }).expect(401)).body.error.code;

/** The tables of every schema, and the media folder, that hold any of these words. */
async function placesHolding(words: string[]) {
  const tables = await server.rows(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`);
  expect(tables).toContainEqual({ name: 'pgboss.job' });
  const places = [];
  for (const { name } of tables) {
    const holding = `SELECT FROM ${name} entry WHERE entry::text ILIKE ANY($1)`;
    const patterns = words.map((word) => `%${word}%`);
    if ((await server.rows(holding, patterns)).length > 0) places.push(name.replace('public.', ''));
  }
  const paths = await readdir(join(server.settings.dataDir, 'media'), { recursive: true });
  if (paths.some((path) => words.some((word) => path.includes(word)))) places.push('media');
  return places;
}

it('at once signs every device out, hides the member and frees the address', async () => {
  const [leaver, friend] = [await newMember(server), await newMember(server)];
  const tablet = await signIn(server, leaver.email);
  const { linkToken } = await askForMail(server, leaver.email);
  const photo = await photosOf(server, leaver).add();
  const [post, friendsPost] = [await leaver.post(), await friend.post()];
  await leaver.comment(friendsPost.id);
  await leaver.ok('PUT /api/users/:id/follow', friend.userId);
  const { url } = await leaver.ok('POST /api/me/export');

  await leaver.ok('DELETE /api/me');
  expect([await refusalOf(leaver), await refusalOf(tablet)]).toEqual([
    'account_deleted',
    'account_deleted',
  ]);
  await server.call('POST /api/sessions', { body: { linkToken } }).expect(400);
  expect([(await fetch(photo.url)).status, (await fetch(url)).status]).toEqual([404, 403]);
  expect(await friend.refusal('GET /api/users/:id', leaver.userId)).toBe('404 not_found');
  expect(await friend.refusal('GET /api/posts/:id', post.id)).toBe('404 not_found');
  expect(await friend.notifications()).toEqual([]);

  const anew = await signIn(server, leaver.email);
  expect(anew.userId).not.toBe(leaver.userId);
  for (const purged of [false, true]) {
    if (purged) await server.runJob('purge-accounts');
    expect(await friend.read(friendsPost.id)).toMatchObject({ commentCount: 0 });
    expect(await friend.profile()).toMatchObject({ followerCount: 0 });
    expect(server.mailsTo(leaver.email)).toHaveLength(Number(purged));
  }
  await server.call('GET /api/me', { token: anew.token }).expect(200);
});

it('leaves the account for the next purge when its files cannot be removed', async () => {
  const leaver = await newMember(server);
  await leaver.ok('DELETE /api/me');
  const removeFolder = () => Promise.reject(new Error('The disk failed.'));
  const failing = await server.another({}, { media: { ...server.media, removeFolder } });
  await failing.runJob('purge-accounts');
  expect(server.mailsTo(leaver.email)).toEqual([]);
  await server.runJob('purge-accounts');
  await server.runJob('purge-accounts');
  expect(server.mailsTo(leaver.email)).toMatchObject([
    { subject: 'Your account has been deleted' },
  ]);
});

it('leaves nothing of the user in any table or media folder after the purge', async () => {
  const scheduled = createFeatures(server).jobs.filter((job) => 'cron' in job);
  await (await startJobQueue(server.db, scheduled, server.log)).stop();
  const mailing = await mailingServer(server);
  const text = 'Zanzibar';
  const [leaver, friend] = [await newMember(server, text), await newMember(server)];
  const { token, userId } = leaver;
  const nextAddress = newAddress();

  await leaver.sync([itemChange(server, leaver.item.id, { notes: text })]).expect(200);
  const records = await addFinishingRecords(server, leaver, text);
  await fetch((await leaver.ok('PUT /api/journeys/:id/calendar', leaver.journeyId)).url);
  await leaver.ok('PUT /api/device-token', '', { platform: 'android', token: text.repeat(4) });
  await leaver.ok('POST /api/goals', '', { id: randomUUID(), text });
  await leaver.ok('POST /api/me/export');
  await mailing.call('POST /api/me/address', { token, body: { email: nextAddress } }).expect(204);
  await mailing.call('POST /api/sign-in', { body: { email: leaver.email } }).expect(204);
  const photo = await photosOf(server, leaver).add();
  const post = await leaver.post({ text, photoIds: [photo.id] });
  for (let count = 0; count < 11; count += 1) await leaver.post({ text });
  const friendsPost = await friend.post();
  for (const [one, other, { id }] of [
    [leaver, friend, friendsPost],
    [friend, leaver, post],
  ] as const) {
    await one.ok('PUT /api/users/:id/follow', other.userId);
    await one.ok('PUT /api/posts/:id/encouragement', id);
    await one.comment(id, text);
    const report = { targetType: 'profile', targetId: other.userId, reason: 'spam', note: text };
    await one.ok('POST /api/reports', '', { id: randomUUID(), ...report });
  }
  const editor = await signIn(server, EDITOR);
  const decision = { targetType: 'profile', targetId: userId, action: 'suspend' };
  await server
    .call('POST /api/editor/decisions', { token: editor.token, body: decision })
    .expect(204);

  const traces = [text, userId, leaver.email, nextAddress, leaver.journeyId, photo.id, post.id];
  traces.push(...records);
  expect(await placesHolding(traces)).toEqual(
    expect.arrayContaining(
      `address_changes calendar_feeds comments device_tokens encouragements follows goals journey_records journeys
      mail_outbox media moderation_log notifications photos posts rate_limits reports sessions
      sign_ins timelines users`.split(/\s+/),
    ),
  );

  await leaver.ok('DELETE /api/me');
  await mailing.runJob('purge-accounts');
  expect(await placesHolding(traces)).toEqual(['mail_outbox']);
  await mailing.drain();
  expect(mailing.smtp.received).toMatchObject([
    { to: { text: leaver.email }, subject: 'Your account has been deleted' },
  ]);
  expect(await placesHolding(traces)).toEqual([]);
  expect(await refusalOf(leaver)).toBe('account_deleted');
  expect(await friend.read(friendsPost.id)).toMatchObject({ commentCount: 0, encourageCount: 0 });
}, 60_000);

it('tells a device without a session that its account is deleted, also after the purge', async () => {
  const stateOf = async (id: string) =>
    (await server.call('GET /api/accounts/:id/state', { params: { id } }).expect(200)).body;
  const leaver = await newMember(server);
  expect(await stateOf(leaver.userId)).toEqual({ state: 'exists' });
  await leaver.ok('DELETE /api/me');
  expect(await stateOf(leaver.userId)).toEqual({ state: 'deleted' });
  await purgeDeletedAccounts(server);
  expect(await server.rows('SELECT FROM users WHERE id = $1', leaver.userId)).toEqual([]);
  expect(await stateOf(leaver.userId)).toEqual({ state: 'deleted' });
  expect(await stateOf(randomUUID())).toEqual({ state: 'missing' });
});
