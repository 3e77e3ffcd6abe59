import { SERVER_PATHS } from '@tidy/domain';

const OUTSIDE = /^(https:\/\/[^\s/\\@]+([/?#]\S*)?|mailto:\S+)$/i;
const PATH = /^(\/|(\/[\w-]+)+)$/;
const NOT_FOR_ARTICLES = [...SERVER_PATHS, 'sign-in'];

export function isAppRoute(href: string): boolean {
  const [, first = ''] = href.toLowerCase().split('/');
  return PATH.test(href) && !NOT_FOR_ARTICLES.includes(first);
}

export function isAllowedLink(href: string): boolean {
  return OUTSIDE.test(href) || isAppRoute(href);
}
