import { MAX_GUESTS, MAX_OPEN_INVITATIONS } from '@tidy/domain';
import { expect, it } from 'vitest';
import { DAY, MINUTE } from '../../durations.ts';
import { idsOf, newMember } from '../../testing/community.ts';
import { addPhone } from '../../testing/devices.ts';
import { signIn } from '../../testing/people.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { accept, invite, joined, journeysOf } from '../../testing/together.ts';

const server = await startTestServer();
const preview = ({ token }: { token: string }) =>
  server.call('POST /api/invitations/preview', { body: { token } });

it('shows who invites without spending the link, and then lets one person join', async () => {
  const [ada, sam, kim] = [
    await newMember(server, 'Ada'),
    await newMember(server, 'Sam'),
    await newMember(server),
  ];
  const invitation = await invite(ada, 'watcher');
  expect(invitation.url).toMatch(new RegExp(`^${server.url}/join#token=[\\w-]{43}$`));
  expect(JSON.stringify(await server.rows('TABLE invitations'))).not.toContain(invitation.token);
  expect((await preview(invitation).expect(200)).body).toEqual({
    ownerName: 'Ada',
    journeyName: null,
    role: 'watcher',
    expiresAt: new Date(server.clock() + 7 * DAY).toISOString(),
  });
  expect((await accept(ada, invitation).expect(200)).body.role).toBe('owner');

  const { body, text } = await accept(sam, invitation).expect(200);
  expect(body).toMatchObject({
    id: ada.journeyId,
    role: 'watcher',
    owner: { displayName: 'Ada' },
    guests: [{ id: sam.userId, displayName: 'Sam', role: 'watcher' }],
  });
  expect(text).not.toContain('@');
  expect((await accept(sam, invitation).expect(200)).body).toEqual(body);
  expect((await accept(kim, invitation).expect(400)).body.error.code).toBe('link_expired');
  await preview(invitation).expect(400);
  expect(idsOf(await journeysOf(sam))).toEqual([sam.journeyId, ada.journeyId]);
  expect((await sam.ok('GET /api/me')).journeyId).toBe(sam.journeyId);
});

it('makes a watcher a helper by an unspent link only, and demotes nobody', async () => {
  const ada = await newMember(server);
  const sam = await joined(server, ada, 'watcher');
  const [toHelp, toWatch] = [await invite(ada, 'helper'), await invite(ada, 'watcher')];
  const roleAfter = async (invitation) => (await accept(sam, invitation).expect(200)).body.role;
  expect([await roleAfter(toHelp), await roleAfter(toWatch)]).toEqual(['helper', 'helper']);
  await preview(toHelp).expect(400);
  await preview(toWatch).expect(200);

  const params = { id: ada.journeyId, userId: sam.userId };
  const demotion = { token: ada.token, params, body: { role: 'watcher' } };
  await server.call('PATCH /api/journeys/:id/guests/:userId', demotion).expect(200);
  expect(await roleAfter(toHelp)).toBe('watcher');
});

it('tells its members, and nobody else, which journey a link is for', async () => {
  const [ada, sam, kim] = [
    await newMember(server),
    await newMember(server),
    await newMember(server),
  ];
  const { token } = await invite(ada);
  await accept(sam, { token }).expect(200);
  const replies = [ada, sam, kim].map(({ ok }) =>
    ok('POST /api/invitations/membership', '', { token }),
  );
  expect(await Promise.all(replies)).toMatchObject([
    { journey: { id: ada.journeyId, role: 'owner' } },
    { journey: { id: ada.journeyId, role: 'helper' } },
    { journey: null },
  ]);
});

it('lets exactly one of five people in who race for a link', async () => {
  const ada = await newMember(server);
  const racers = await Promise.all(Array.from({ length: 5 }, () => newMember(server)));
  const invitation = await invite(ada);
  const replies = await Promise.all(racers.map((racer) => accept(racer, invitation)));
  expect(replies.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([
    200, 400, 400, 400, 400,
  ]);
  expect((await journeysOf(ada))[0]?.guests).toHaveLength(1);
});

it('ends a link when it is revoked, and after seven days', async () => {
  const [ada, sam] = [await newMember(server), await newMember(server)];
  const [revoked, kept] = [await invite(ada), await invite(ada)];
  const open = async () =>
    idsOf(await ada.list('GET /api/journeys/:id/invitations', ada.journeyId));
  await ada.ok('DELETE /api/invitations/:id', revoked.id);
  await accept(sam, revoked).expect(400);

  server.advance(7 * DAY - MINUTE);
  expect(await open()).toEqual([kept.id]);
  server.advance(MINUTE);
  expect(await open()).toEqual([]);
  await preview(kept).expect(400);
  await accept(sam, kept).expect(400);
  await server.runJob('purge-expired');
  expect(await server.rows('TABLE invitations')).toEqual([]);
});

it('keeps the link for someone new until they have a name', async () => {
  const invitation = await invite(await newMember(server));
  const { token } = await signIn(server);
  const join = () =>
    server.call('POST /api/invitations/acceptance', { token, body: { token: invitation.token } });
  expect((await join().expect(409)).body.error.code).toBe('not_onboarded');
  const body = { displayName: 'Sam', timeZone: 'UTC' };
  await server.call('POST /api/onboarding', { token, body }).expect(200);
  await join().expect(200);
});

it('limits open invitations and guests', async () => {
  const ada = await newMember(server);
  const another = () =>
    ada.refusal('POST /api/journeys/:id/invitations', ada.journeyId, { role: 'helper' });
  const early = await joined(server, ada);
  const invitations = [];
  while (invitations.length < MAX_OPEN_INVITATIONS) invitations.push(await invite(ada));
  expect(await another()).toBe('409 no_room');

  for (const invitation of invitations.splice(0, MAX_GUESTS - 1)) {
    await accept(await newMember(server), invitation).expect(200);
  }
  const late = await newMember(server);
  expect((await accept(late, invitations[0]).expect(409)).body.error.code).toBe('no_room');
  expect(await another()).toBe('409 no_room');
  await early.leave().expect(204);
  await accept(late, invitations[0]).expect(200);
});

it('tells the owner who joined', async () => {
  const ada = await newMember(server);
  await ada.ok('PATCH /api/me', '', { notifyPrefs: { news: false } });
  const phone = await addPhone(server, ada);
  const sam = await joined(server, ada);
  const { journeyId } = ada;
  expect(await ada.notifications()).toMatchObject([
    { kind: 'joined', actor: { id: sam.userId }, payload: { journeyId, joinedAs: 'helper' } },
  ]);
  expect(await phone.received()).toMatchObject([
    { title: 'Sam joined your journey', data: { kind: 'joined', journeyId } },
  ]);
});
