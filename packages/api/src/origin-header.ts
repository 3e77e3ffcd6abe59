/** Tells the server its address as the caller knows it, which a proxy in between may hide. */
export const ORIGIN_HEADER = 'Tidy-Origin';
