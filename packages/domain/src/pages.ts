/** The pages that the server's operator writes, which the app shows at `/pages/<name>`. */
export const PAGE_NAMES = ['rules', 'privacy', 'contact', 'delete-account'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

/** The first parts of the paths that the server answers by itself. Any other is a screen of the app. */
export const SERVER_PATHS = ['api', 'console', 'health', 'ready', 'config', '.well-known'];
