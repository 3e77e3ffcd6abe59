/** The pages that the server's operator writes, which the app shows at `/pages/<name>`. */
export const PAGE_NAMES = ['rules', 'privacy', 'contact', 'delete-account'] as const;
export type PageName = (typeof PAGE_NAMES)[number];
