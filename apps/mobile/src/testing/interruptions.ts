import { splitRouteName, type RouteName } from '@tidy/api';
import { getResponse, http, HttpResponse } from 'msw';
import { serverUrl } from '@/platform/runtime/server-url';
import { mockApi } from './mock-api';

function intercept(name: RouteName, resolver): void {
  const { method, path } = splitRouteName(name);
  mockApi.use(http[method.toLowerCase()](serverUrl + path, resolver));
}

/** Keeps a route's requests from the server until the function that it gives is called. */
export function holdBack(name: RouteName): () => void {
  const { promise, resolve } = Promise.withResolvers<void>();
  intercept(name, () => promise);
  return resolve;
}

/** The server acts on a route's requests, but its replies are lost until `resetHandlers`. */
export function loseReplies(name: RouteName): void {
  const handlers = [...mockApi.listHandlers()];
  intercept(name, async ({ request }) => {
    await getResponse(handlers, request);
    return HttpResponse.error();
  });
}
