/** A browser keeps each `ServerImage` among its account's photo files, and erases it with them. */
export const clearImageCache = (): Promise<boolean> => Promise.resolve(true);
