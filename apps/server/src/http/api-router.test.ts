import type { RouteName } from '@tidy/api';
import { routes, type Route } from '@tidy/api/routes';
import { beforeAll, describe, expect, it } from 'vitest';
import { askToMove } from '../features/accounts/address-change/testing/codes.ts';
import { newMember } from '../testing/community.ts';
import { WITH_EDITOR } from '../testing/editorial.ts';
import { itemChange, newAddress, signIn } from '../testing/people.ts';
import { startTestServer, type Call } from '../testing/test-server.ts';
import { joined } from '../testing/together.ts';
import { ownerOfSecrets } from './testing/owner-of-secrets.ts';

const server = await startTestServer(WITH_EDITOR);
const { owner, neighbour, guest, photo, invitation, aimedAtOwner } = await ownerOfSecrets(server);

const table: [string, Route][] = Object.entries(routes);
const guarded = table.filter(([, route]) => route.access === 'member');
const signed = table.filter(([, route]) => route.access === 'signed');

/** What a stranger gets, where the request's path alone does not tell. */
const strangersStatus: Partial<Record<string, number>> = {
  'POST /api/me/address/confirmation': 400,
  'POST /api/posts': 404,
  'POST /api/goals': 409,
  'POST /api/journeys': 409,
  'POST /api/invitations/acceptance': 400,
  'GET /api/content/:id': 200,
  'GET /api/photos/:id/posts': 200,
  'GET /api/users/:id': 200,
  'GET /api/users/:id/posts': 200,
  'GET /api/users/:id/followers': 200,
  'GET /api/users/:id/following': 200,
  'PUT /api/users/:id/follow': 200,
  'DELETE /api/users/:id/follow': 200,
};

function namesOwnersThing(name: string, { params }: Route): boolean {
  return (
    params !== undefined ||
    JSON.stringify(aimedAtOwner[name as RouteName] ?? {}).includes(owner.item.id)
  );
}

async function ownersData() {
  const me = await server.call('GET /api/me', { token: owner.token }).expect(200);
  return [
    me.body,
    await owner.ok('GET /api/sessions').then(({ items }) => items.length),
    await owner.view(),
    await owner.ok('GET /api/journeys'),
    await owner.ok('GET /api/journeys/:id/invitations', owner.journeyId),
    await owner.profile(),
    await owner.notifications(),
    (await owner.feed()).map(({ photos, ...rest }) => rest),
  ];
}

it('opens only the status, sign-in, unsubscribing, pages, link files, invitations and calendars to the public', () => {
  expect(table.filter(([, route]) => route.access === 'public').map(([name]) => name)).toEqual([
    'GET /health',
    'GET /ready',
    'GET /config',
    'POST /api/sign-in',
    'POST /api/sign-in/link',
    'POST /api/sessions',
    'GET /api/accounts/:id/state',
    'GET /api/unsubscribe',
    'POST /api/unsubscribe',
    'GET /api/pages/:name',
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /api/openapi.json',
    'GET /api/docs',
    'POST /api/invitations/preview',
    'GET /api/calendars/:token/tidying.ics',
  ]);
});

describe.each(guarded)('%s', (name, route) => {
  const request = aimedAtOwner[name as RouteName];

  it('refuses a missing, an unknown and an ended session', async () => {
    const ended = await signIn(server);
    await server.call('DELETE /api/sessions/current', ended).expect(204);
    for (const token of [undefined, 'unknown', ended.token]) {
      const reply = await server.call(name, { ...request, token }).expect(401);
      expect(reply.body.error.code).toBe('unauthenticated');
    }
  });

  it("neither shows nor changes another user's data", async () => {
    expect(request, 'Add this route to aimedAtOwner').toBeDefined();
    const before = await ownersData();
    const { token } = await newMember(server);
    const reply = await server.call(name, { ...request, token });

    const ownStatus = route.reply ? 200 : 204;
    expect(reply.status).toBe(
      strangersStatus[name] ?? (namesOwnersThing(name, route) ? 404 : ownStatus),
    );
    for (const secret of [owner.email, owner.journeyId, 'A private note']) {
      expect(reply.text).not.toContain(secret);
    }
    expect(reply.text.includes('Owner of secrets')).toBe(name === 'GET /api/users/:id');
    expect(await ownersData()).toEqual(before);
  });
});

/** What a guest may do with the owner's things beyond what a stranger may. */
const openToGuests = [
  'GET /api/journeys/:id',
  'POST /api/journeys/:id/sync',
  'GET /api/journeys/:id/calendar',
  'PUT /api/journeys/:id/calendar',
  'POST /api/journeys/:id/calendar/renewal',
  'DELETE /api/journeys/:id/calendar',
  'GET /api/photos/:id',
];

function guestsStatus(role: string, name: string, route: Route): number | undefined {
  if (role === 'former helper') return name.includes('/api/journeys/:id') ? 410 : undefined;
  if (name === 'POST /api/uploads') return role === 'helper' ? 200 : 403;
  if (openToGuests.includes(name)) return route.reply ? 200 : 204;
  return name.includes('/api/journeys/:id') ? 403 : undefined;
}

describe.each(['helper', 'watcher', 'former helper'] as const)('a %s', (role) => {
  const aimed = guarded.filter(
    ([name, route]) => namesOwnersThing(name, route) || name in strangersStatus,
  );
  let visitor = guest;
  beforeAll(async () => {
    visitor = await joined(server, owner, role === 'watcher' ? role : 'helper');
    if (role === 'former helper') await visitor.beRemoved();
  });

  it.each(aimed)('gets no more from %s than the role allows', async (name, route) => {
    const before = await ownersData();
    const request = aimedAtOwner[name as RouteName];
    const deletion = {
      cursor: null,
      changes: [itemChange(server, owner.item.id, { deleted: true })],
    };
    const body = name === 'POST /api/journeys/:id/sync' ? deletion : request?.body;
    const reply = await server.call(name, { ...request, body, token: visitor.token });

    expect(reply.status).toBe(guestsStatus(role, name, route) ?? strangersStatus[name] ?? 404);
    expect(reply.text).not.toContain(owner.email);
    expect(await ownersData()).toEqual(before);
  });
});

it.each(signed)("%s takes no session, not even the owner's, for a signature", async (name) => {
  const { signature, ...unsigned } = Object.fromEntries(new URL(photo.url).searchParams);
  for (const query of [{}, unsigned, { ...unsigned, signature: signature?.toLowerCase() }]) {
    const reply = await server.call(name, { token: owner.token }).query(query).expect(403);
    expect(reply.body.error.code).toBe('bad_signature');
  }
});

/** What would take the owner away from the other tests is tried on an account of its own. */
async function ownRequest(name: string): Promise<Call> {
  if (name === 'DELETE /api/me' || name === 'DELETE /api/sessions/others') return signIn(server);
  if (name === 'POST /api/invitations/acceptance') {
    return { token: neighbour.token, body: { token: invitation.token } };
  }
  if (name === 'POST /api/me/address/confirmation') {
    const { token } = await signIn(server);
    return { token, body: { code: await askToMove(server, token, newAddress()) } };
  }
  return { ...aimedAtOwner[name as RouteName], token: (await signIn(server, owner.email)).token };
}

it.each(guarded)('%s answers the owner as the route table says', async (name, route) => {
  const reply = await server.call(name, await ownRequest(name));
  expect(reply.status).toBe(route.reply ? 200 : 204);
  expect(route.reply?.allows(reply.body) ?? reply.text === '').toBe(true);
});

const publicBodies: Record<string, object> = {
  'POST /api/sign-in': { email: owner.email },
  'POST /api/sign-in/link': { linkToken: 'a' },
  'POST /api/sessions': { linkToken: 'a' },
  'POST /api/invitations/preview': { token: 'a' },
};

it.each(table.filter(([, route]) => route.body && route.access !== 'editor'))(
  '%s refuses an unknown key',
  async (name) => {
    const request = aimedAtOwner[name as RouteName] ?? { body: publicBodies[name] };
    const body = { ...request.body, isEditor: true };
    const reply = await server.call(name, { ...request, body, token: owner.token }).expect(400);
    expect(reply.body.error).toMatchObject({ code: 'invalid_input', field: 'isEditor' });
  },
);

it("accepts the tests' own stand-in token", async () => {
  const reply = await server.call('GET /api/me', { token: `test-${owner.userId}` }).expect(200);
  expect(reply.body.email).toBe(owner.email);
});
