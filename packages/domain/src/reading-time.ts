const WORDS_PER_MINUTE = 200;

/** Rounded up, and at least 1. Markdown's marks are no words. */
export function readingMinutes(markdown: string): number {
  const words = markdown.split(/\s+/).filter((word) => /[^#>*+-]/.test(word));
  return Math.max(1, Math.ceil(words.length / WORDS_PER_MINUTE));
}
