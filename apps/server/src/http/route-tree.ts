import { splitRouteName } from '@tidy/api';
import { routes, type Route } from '@tidy/api/routes';
import FindMyWay, { type HTTPMethod } from 'find-my-way';

const table: Record<string, Route> = routes;

const METHODS: HTTPMethod[] = ['HEAD', 'GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

export interface Match {
  /** Its key in the route table. */
  name: string;
  route: Route;
  params: Record<string, string | undefined>;
}

// The routes' schemas say how long a parameter may be, and can name it when they refuse.
const tree = FindMyWay({ ignoreTrailingSlash: true, maxParamLength: Infinity });
for (const name of Object.keys(routes)) {
  const { method, path } = splitRouteName(name);
  const methods = METHODS.filter((each) => method === (each === 'HEAD' ? 'GET' : each));
  tree.on(methods, path, () => {}, name);
}

export function matchRoute(method: string, path: string): Match | null {
  const known = METHODS.find((each) => each === method);
  const found = known && tree.find(known, path);
  if (!found) return null;
  const name = String(found.store);
  const route = table[name];
  return route ? { name, route, params: found.params } : null;
}

export function methodsAt(path: string): string[] {
  return METHODS.filter((method) => matchRoute(method, path));
}
