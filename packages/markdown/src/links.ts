const OUTSIDE = /^(https:\/\/[^\s/\\@]+([/?#]\S*)?|mailto:\S+)$/i;
const PATH = /^(\/|(\/[\w-]+)+)$/;
const NOT_A_SCREEN = /^\/(api|console|config|health|sign-in)(\/|$)/i;

export function isAppRoute(href: string): boolean {
  return PATH.test(href) && !NOT_A_SCREEN.test(href);
}

export function isAllowedLink(href: string): boolean {
  return OUTSIDE.test(href) || isAppRoute(href);
}
