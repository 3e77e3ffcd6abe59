/** Phones scale text themselves. */
export const textScale: number = 1;
