const WORDS_PER_MINUTE = 200;
const CHARACTERS_PER_MINUTE = 500;

/** Kana, kanji and their punctuation, which have no spaces to count words by. */
const JAPANESE = /[\u3001-\u30FF\u3400-\u9FFF\uFF01-\uFF9F]/g;

/** Rounded up, and at least 1. Markdown's marks are no words. */
export function readingMinutes(markdown: string): number {
  const characters = markdown.match(JAPANESE)?.length ?? 0;
  const spaced = markdown.replace(JAPANESE, ' ');
  const words = spaced.split(/\s+/).filter((word) => /[^#>*+-]/.test(word)).length;
  return Math.max(1, Math.ceil(words / WORDS_PER_MINUTE + characters / CHARACTERS_PER_MINUTE));
}
