import { splitRouteName } from '@tidy/api';
import { routes, type Route } from '@tidy/api/routes';
import FindMyWay, { type HTTPMethod } from 'find-my-way';

const METHODS: HTTPMethod[] = ['HEAD', 'GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

export interface Match {
  /** Its key in the route table. */
  name: string;
  route: Route;
  params: Record<string, string | undefined>;
}

// The routes' schemas say how long a parameter may be, and can name it when they refuse.
const tree = FindMyWay({ ignoreTrailingSlash: true, maxParamLength: Infinity });
for (const [name, route] of Object.entries<Route>(routes)) {
  const { method, path } = splitRouteName(name);
  const methods = METHODS.filter((each) => method === (each === 'HEAD' ? 'GET' : each));
  tree.on(methods, path, () => {}, { name, route });
}

export function matchRoute(method: string, path: string): Match | null {
  const known = METHODS.find((each) => each === method);
  const found = known && tree.find(known, path);
  if (!found) return null;
  const { name, route }: Omit<Match, 'params'> = found.store;
  return { name, route, params: found.params };
}

export function methodsAt(path: string): string[] {
  return METHODS.filter((method) => matchRoute(method, path));
}
