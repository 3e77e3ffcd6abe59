import type { Messages } from '@lingui/core';
import type { Language } from '@tidy/domain/languages';
import { afterFirstScreen } from './first-screen';
import { parseOwnJson } from './own-json';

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

/** The first catalog arrives before there is a service worker to see it pass. */
async function keepOffline(language: Language): Promise<void> {
  const urls = document.querySelector<HTMLElement>('[data-catalogs]')?.dataset.catalogs;
  // Browsers offer caches only on HTTPS and localhost.
  if (!urls || !isSecureContext) return;
  const url = parseOwnJson<Record<Language, string>>(urls)[language];
  const cache = await caches.open('catalogs');
  if (!(await cache.match(url))) await cache.add(url);
}

export function settleOn(language: Language): void {
  document.documentElement.lang = language;
  afterFirstScreen(() => void keepOffline(language).catch(console.warn));
}
