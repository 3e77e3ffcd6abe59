export const PACES = ['weekEach', 'threeMonths', 'sixMonths', 'byDate'] as const;
export type Pace = (typeof PACES)[number];

/** 0 is Sunday, as in `Date`. */
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** How far back the forecast looks. */
export const FORECAST_DAYS = 56;

/** `notSure` is the box that comes back for review. */
export const DESTINATIONS = ['donate', 'sell', 'give', 'recycle', 'bin', 'notSure'] as const;
export type Destination = (typeof DESTINATIONS)[number];

export const CHECK_UP_ANSWERS = ['stillTidy', 'creptBack', 'skipped'] as const;
export type CheckUpAnswer = (typeof CHECK_UP_ANSWERS)[number];

export const KOMONO_TOPICS = ['children', 'pets', 'garden', 'garage', 'hobbies', 'office'] as const;
export type KomonoTopic = (typeof KOMONO_TOPICS)[number];
