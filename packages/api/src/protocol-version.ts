/** An app names its version of the API in each request, and the server its own in each reply. */
export const PROTOCOL_HEADER = 'Tidy-Protocol';

/**
 * Raise it with a change to the API that apps built before it cannot live with. A new field, error
 * code or enumerated value is no such change.
 */
export const PROTOCOL_VERSION = 3;

/** Apps below this are told to update. Raise it only once the stores offer a newer app. */
export const OLDEST_PROTOCOL = 3;
