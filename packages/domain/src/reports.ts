export const REPORT_TARGETS = ['post', 'comment', 'profile'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

/** `private` is someone's personal details, such as an address in a photo. */
export const REPORT_REASONS = ['unkind', 'spam', 'private', 'unsuitable', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_LISTED_WORDS = 1000;
