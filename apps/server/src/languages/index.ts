import { SOURCE_LANGUAGE, type Language } from '@tidy/domain/languages';
import { checklistTitles } from './checklist-titles.ts';
import type { Pages, Texts } from './texts.ts';

export interface Words extends Texts {
  language: Language;
  /** A default item's title is translated, unless its user has renamed it. */
  itemTitle: (item: { title: string; templateKey?: string | null; renamed?: boolean }) => string;
}

const TEXTS: Record<Language, () => Promise<{ texts: Texts }>> = {
  en: () => import('./en/texts.ts'),
  ja: () => import('./ja/texts.ts'),
  es: () => import('./es/texts.ts'),
  de: () => import('./de/texts.ts'),
};

const PAGES: Record<Language, () => Promise<{ pages: Pages }>> = {
  en: () => import('./en/pages.ts'),
  ja: () => import('./ja/pages.ts'),
  es: () => import('./es/pages.ts'),
  de: () => import('./de/pages.ts'),
};

async function load(language: Language): Promise<Words> {
  const [{ texts }, titles] = await Promise.all([TEXTS[language](), checklistTitles(language)]);
  return {
    ...texts,
    language,
    itemTitle: ({ title, templateKey, renamed }) =>
      renamed || !templateKey ? title : (titles.get(templateKey) ?? title),
  };
}

const loaded = new Map<Language, Promise<Words>>();

/** All that the server says to a reader of this language. It is loaded when first needed. */
export function wordsIn(language: Language = SOURCE_LANGUAGE): Promise<Words> {
  const words =
    loaded.get(language) ??
    load(language).catch((error: unknown) => {
      loaded.delete(language);
      throw error;
    });
  loaded.set(language, words);
  return words;
}

export async function defaultPagesIn(language: Language): Promise<Pages> {
  return (await PAGES[language]()).pages;
}
