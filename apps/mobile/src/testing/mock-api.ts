import { ApiError, splitRouteName, type ErrorCode, type RouteName } from '@tidy/api';
import { routes } from '@tidy/api/routes';
import { findItem } from '@tidy/domain';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { serverUrl } from '@/platform/runtime/server-url';
import { accountRoutes } from './account-routes';
import { accountOf, backend, findMail, onboard, openSession, sendMail } from './backend';
import { memberRoutes } from './member-routes';
import { surroundings } from './native/surroundings';
import { postRoutes } from './post-routes';
import { reachJourney, togetherRoutes } from './together-routes';

/** Answers a route as the real server would: the session first, then the route's own schema. */
function handle(name: RouteName, answer) {
  const { method, path } = splitRouteName(name);
  return http[method.toLowerCase()](serverUrl + path, async ({ request, params }) => {
    if (!surroundings.online) return HttpResponse.error();
    const token = request.headers.get('authorization')?.replace('Bearer ', '');
    const account = backend.sessions.get(token);
    try {
      if (routes[name].access === 'member' && !account) {
        throw new ApiError('unauthenticated', 'Sign in first.');
      }
      const sent = routes[name].body && (await request.json());
      if (sent && !routes[name].body.allows(sent))
        throw new ApiError('invalid_input', 'Bad input.');
      const reply = await answer({ body: sent, params, account, token, request });
      return reply ? HttpResponse.json(reply) : new HttpResponse(null, { status: 204 });
    } catch (error) {
      if (!error.code) throw error;
      const { body, status } = new ApiError(error.code, error.message, error.field);
      return HttpResponse.json(body, { status });
    }
  });
}

export const mockApi = setupServer(
  ...Object.entries({ ...postRoutes, ...memberRoutes, ...accountRoutes, ...togetherRoutes }).map(
    ([name, answer]) => handle(name, answer),
  ),
  handle('POST /api/sign-in', ({ body }) => void sendMail(body.email, body.target)),
  handle('POST /api/sign-in/link', ({ body }) => ({ email: findMail(body).email })),
  handle('POST /api/sessions', ({ body }) => {
    const mail = findMail(body);
    mail.spent = true;
    return openSession(accountOf(mail.email));
  }),
  handle('DELETE /api/sessions/current', ({ token }) => void backend.sessions.delete(token)),
  handle('GET /api/me', ({ account }) => account.user),
  handle('PATCH /api/me', ({ account, body }) => {
    const notifyPrefs = { ...account.user.notifyPrefs, ...body.notifyPrefs };
    return (account.user = { ...account.user, ...body, notifyPrefs });
  }),
  handle('POST /api/onboarding', ({ account, body }) => {
    onboard(account, body);
    return { journeyId: account.user.journeyId };
  }),
  handle('POST /api/journeys/:id/sync', ({ account, params, body }) => {
    const { server, role } = reachJourney(account, params.id);
    return server.sync(body, { userId: account.user.id, role });
  }),
  handle('POST /api/uploads', ({ account, body }) => {
    const hosts = backend.visits.filter((visit) => visit.account === account && visit.role);
    const server = [
      ...hosts.map(({ journeyId }) => reachJourney(account, journeyId).server),
      account.server,
      ...(account.earlier ?? []),
    ].find((each) => findItem(each.journey(), body.itemId));
    backend.uploads.set(body.id, { ...body, account, server: server ?? account.server });
    return { url: `${serverUrl}/api/media?key=${body.id}` };
  }),
  handle('PUT /api/media', async ({ request }) => {
    const upload = backend.uploads.get(new URL(request.url).searchParams.get('key'));
    const objection =
      upload.purpose === 'farewell'
        ? upload.server.addFarewellPhoto(upload.id, upload.farewellId)
        : upload.purpose === 'item' &&
          upload.server.addPhoto(upload.id, upload.itemId, upload.phase);
    if (objection) throw objection;
    upload.bytes = new Uint8Array(await request.arrayBuffer());
  }),
  handle('GET /api/photos/:id', () => {
    throw new ApiError('not_found', 'No such photo.');
  }),
);

/** Makes a route refuse until the test ends or calls `mockApi.resetHandlers()`. */
export function refuse(name: RouteName, code: ErrorCode, field?: string): void {
  mockApi.use(
    handle(name, () => {
      throw new ApiError(code, `Refused with ${code}.`, field);
    }),
  );
}
