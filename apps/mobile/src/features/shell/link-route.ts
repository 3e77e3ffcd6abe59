import { APP_LINK_PATHS } from '@tidy/domain';

const NOWHERE = '/unknown-link';
const WITH_TOKEN = ['/sign-in/link', '/join'];
const LINKED = APP_LINK_PATHS.map((route) => new RegExp(`^${route.replaceAll('*', '[\\w-]+')}$`));

// What follows "https://" is a host, but what follows the app's own scheme is already the path.
const LINK = /^(?:https?:\/\/[^/?#]*|[a-z][\w+.-]*:)\/*([^?#]*)[^#]*(#.*)?$/i;
const FRAGMENT = /^(#token=[\w-]+)(?:&to=((?:[\w/#=-]|%2F|%23|%3D)+))?$/;

/** The route for a link that the phone hands to the app: one of a fixed list, with no query. */
export function linkRoute(link: string): string {
  if (link.startsWith('/')) return link;
  const [, named, fragment = ''] = LINK.exec(link) ?? [];
  if (named === undefined) return NOWHERE;
  const path = `/${named.replace(/\/$/, '')}`;
  // A development build is started through a link of its own.
  if (path === '/expo-development-client') return '/';
  if (!LINKED.some((route) => route.test(path))) return NOWHERE;
  return WITH_TOKEN.includes(path) ? path + keptOf(fragment) : path;
}

/** A link keeps its token, and a target that a link could have named itself. */
function keptOf(fragment: string): string {
  const [, token = '', target] = FRAGMENT.exec(fragment) ?? [];
  const isLinked = target && linkRoute(`app:${decodeURIComponent(target)}`) !== NOWHERE;
  return isLinked ? fragment : token;
}
