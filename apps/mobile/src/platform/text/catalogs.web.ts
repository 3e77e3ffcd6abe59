import type { Messages } from '@lingui/core';
import type { Language } from '@tidy/domain/languages';

const CATALOGS: Record<Language, () => Promise<{ messages: Messages }>> = {
  en: () => import('@/locales/en.po'),
  ja: () => import('@/locales/ja.po'),
  es: () => import('@/locales/es.po'),
  de: () => import('@/locales/de.po'),
};

export async function openCatalog(
  language: Language,
  onOpen: (messages: Messages) => void,
): Promise<void> {
  onOpen((await CATALOGS[language]()).messages);
}

export function settleOn(language: Language): void {
  document.documentElement.lang = language;
}
