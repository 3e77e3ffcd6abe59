import type { Messages } from '@lingui/core';
import type { Language } from '@tidy/domain/languages';

interface Catalog {
  messages: Messages;
}

// A phone has every catalog in its bundle, and evaluates one when it is first required.
const CATALOGS: Record<Language, () => Catalog> = {
  en: () => require<Catalog>('@/locales/en.po'),
  ja: () => require<Catalog>('@/locales/ja.po'),
  es: () => require<Catalog>('@/locales/es.po'),
  de: () => require<Catalog>('@/locales/de.po'),
};

/** A phone calls back at once, so its first frame has its words. */
export async function openCatalog(
  language: Language,
  onOpen: (messages: Messages) => void,
): Promise<void> {
  onOpen(CATALOGS[language]().messages);
}

/** Only a web page has a language to declare. */
export function settleOn(_language: Language): void {}
