export const PROTOCOL_HEADER = 'Tidy-Protocol';

/** Raise it with a change to the API that apps built before it cannot live with. */
export const PROTOCOL_VERSION = 2;

/** Apps below this keep one journey for each account, and would mix a second one into it. */
export const SEVERAL_JOURNEYS_PROTOCOL = 2;

/** Apps below this are told to update. Raise it only once the stores offer a newer app. */
export const OLDEST_PROTOCOL = 1;
