import { randomUUID } from 'node:crypto';
import { itemsOf, MAX_OWN_JOURNEYS } from '@tidy/domain';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { newMember, type TestMember } from '../../testing/community.ts';
import { itemChange, signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { joined, journeysOf } from '../../testing/together.ts';
import { download, photosOf } from '../photos/testing/uploading.ts';

const server = await startTestServer();

async function beginAnew(member: TestMember, details: object = {}) {
  const id = randomUUID();
  await member.ok('POST /api/journeys', '', { id, ...details });
  return id;
}

async function finishClothing(member: TestMember, journeyId: string) {
  const { categories } = await member.ok('GET /api/journeys/:id', journeyId);
  const changes = itemsOf(categories[0]).map(({ id }) => itemChange(server, id, { done: true }));
  await member.ok('POST /api/journeys/:id/sync', journeyId, { cursor: null, changes });
}

it('begins one journey however often it is asked, and keeps the old with its guests', async () => {
  const ada = await newMember(server);
  const sam = await joined(server, ada);
  const body = { id: randomUUID(), name: ' The new flat ', startDate: '2027-05-01' };
  await Promise.all([1, 2, 3].map(() => ada.ok('POST /api/journeys', '', body)));

  expect(await journeysOf(ada)).toMatchObject([
    { id: body.id, name: 'The new flat', endedAt: null, guests: [] },
    { id: ada.journeyId, endedAt: expect.stringMatching(/^2027-03-01T/), guests: [{}] },
  ]);
  expect(await ada.ok('GET /api/me')).toMatchObject({
    journeyId: body.id,
    startDate: '2027-05-01',
  });
  await sam.syncShared().expect(200);
  expect(await sam.refusal('GET /api/journeys/:id', body.id)).toBe('404 not_found');
});

it('adds an earlier journey with its own times, and leaves the current one current', async () => {
  const ada = await newMember(server);
  const times = { createdAt: '2026-01-05T10:00:00.000Z', endedAt: '2026-08-01T10:00:00.000Z' };
  const id = await beginAnew(ada, times);
  await beginAnew(ada, { id, ...times });
  expect(await journeysOf(ada)).toMatchObject([
    { id: ada.journeyId, endedAt: null },
    { id, ...times },
  ]);
});

it('dates no journey ahead of now', async () => {
  const ada = await newMember(server);
  await beginAnew(ada, { createdAt: '2040-01-01T00:00:00Z', endedAt: '2041-01-01T00:00:00Z' });
  const today = expect.stringMatching(/^2027-03-01T/);
  expect((await journeysOf(ada))[1]).toMatchObject({ createdAt: today, endedAt: today });
});

it('lists a journey as dormant only until its owner changes something in it', async () => {
  const { token } = await signIn(server);
  const call = async (name, body?) => (await server.call(name, { token, body }).expect(200)).body;
  await call('POST /api/onboarding', { displayName: 'Cy', timeZone: 'UTC', dormant: true });
  expect((await call('GET /api/journeys')).items[0].dormant).toBe(true);
  await call('PATCH /api/me', { startDate: '2027-04-01' });
  expect((await call('GET /api/journeys')).items[0]).not.toHaveProperty('dormant');
  expect((await journeysOf(await newMember(server)))[0]).not.toHaveProperty('dormant');
});

it('keeps badges, counts progress afresh, and marks a milestone in each journey', async () => {
  const ada = await newMember(server);
  await finishClothing(ada, ada.journeyId);
  const id = await beginAnew(ada);
  expect(await ada.profile()).toMatchObject({ badges: ['clothing'], overallPercent: 0 });

  server.advance(1);
  await finishClothing(ada, id);
  expect(await ada.profile()).toMatchObject({ badges: ['clothing'], overallPercent: 20 });
  expect((await ada.notifications()).map(({ payload }) => payload?.journeyId)).toEqual([
    id,
    ada.journeyId,
  ]);
});

it('exports the old journey with its photos beside the new', async () => {
  const ada = await newMember(server);
  const photo = await photosOf(server, ada).add();
  await beginAnew(ada);
  const files = unzipSync(await download((await ada.ok('POST /api/me/export')).url));
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining([
      'checklist.csv',
      `earlier/${ada.journeyId}/checklist.csv`,
      `earlier/${ada.journeyId}/photos/clothing/Tops-and-shirts-before-${photo.id}.jpg`,
    ]),
  );
});

it('limits the journeys of an account', async () => {
  const ada = await newMember(server);
  for (let count = 1; count < MAX_OWN_JOURNEYS; count += 1) await beginAnew(ada);
  expect(await ada.refusal('POST /api/journeys', '', { id: randomUUID() })).toBe(
    '409 quota_exceeded',
  );
});
