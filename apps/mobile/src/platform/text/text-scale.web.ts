const DEFAULT_FONT_SIZE = 16;

/** Styles are in pixels, which ignore the browser's font size setting unless it is applied here. */
export const textScale: number =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
