import { formattingLocale, i18n } from '@/i18n';

/** Builds a formatter on first use, and again once the language has changed. */
export function perLocale<Format>(build: (locale: string) => Format): () => Format {
  let built: { language: string; format: Format } | undefined;
  return () => {
    if (built?.language !== i18n.locale) {
      built = { language: i18n.locale, format: build(formattingLocale()) };
    }
    return built.format;
  };
}
