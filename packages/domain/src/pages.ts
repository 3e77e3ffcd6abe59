/** The pages that the server's operator writes, which the app shows at `/pages/<name>`. */
export const PAGE_NAMES = ['rules', 'privacy', 'contact', 'delete-account'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

/** The first parts of the paths that the server answers by itself. Any other is a screen of the app. */
export const SERVER_PATHS = ['api', 'console', 'health', 'ready', 'config', '.well-known'];

/**
 * The screens whose links a phone opens in the app, where `*` stands for one part of the path.
 * The app's build and the server's well-known files both claim these, so the browser gets the rest.
 */
export const APP_LINK_PATHS = [
  '/',
  '/sign-in/link',
  '/join',
  '/together',
  '/journeys',
  '/journeys/*/*',
  '/checklists',
  '/checklists/*',
  '/items/*',
  '/search',
  '/bags',
  '/farewells',
  '/farewells/*',
  '/import',
  '/print',
  '/community',
  '/posts/*',
  '/users/*',
  '/users/*/followers',
  '/users/*/following',
  '/profile',
  '/notifications',
  '/library',
  '/library/*',
  '/plan',
  '/calendar',
  '/settings',
  '/pages/*',
];
