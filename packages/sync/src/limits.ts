export const MAX_CHANGES_PER_REQUEST = 500;
export const MAX_RECORDS_PER_REPLY = 500;
/** A page also ends with the record that takes its text past this many UTF-16 units. */
export const MAX_TEXT_PER_REPLY = 500_000;

/** UTF-16 units of JSON. At three bytes each, a request stays under the server's 1 MB. */
export const MAX_REQUEST_LENGTH = 300_000;

/** How far a stamp may lie ahead of the server's clock. */
export const CLOCK_TOLERANCE_MS = 5000;

/** How many texts that were replaced unseen a field remembers, for devices that are still away. */
export const MAX_OVERWRITTEN = 16;

/** Deleted and erased ones included, so that adding and deleting cannot grow a journey for ever. */
export const MAX_RECORDS = 50_000;

/** UTF-16 units in a journey, deleted records included, since a download holds it all in memory. */
export const MAX_TEXT_LENGTH = 16_000_000;
