export const LANGUAGES = ['en', 'ja', 'es', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that its readers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  es: 'Español',
  de: 'Deutsch',
};

/** The language that the source is written in, and that serves when no other fits. */
export const SOURCE_LANGUAGE = 'en' satisfies Language;

/** The first of these tags, such as `de-AT`, whose language the product speaks. */
export function firstLanguage(tags: readonly string[]): Language | undefined {
  return tags.flatMap((tag) => LANGUAGES.filter((known) => known === tag.split('-')[0]))[0];
}
