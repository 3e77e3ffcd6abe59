import '@/platform/text/plural-rules';
import { i18n } from '@lingui/core';
import { LANGUAGE_KEY } from '@tidy/api/catalog-preload';
import { firstLanguage, LANGUAGES, SOURCE_LANGUAGE, type Language } from '@tidy/domain/languages';
import { getLocales } from 'expo-localization';
import { onVisibilityChange } from '@/device/visibility';
import { deviceStore, onStoreChangedElsewhere } from '@/platform/storage/device-store';
import { openCatalog, settleOn } from '@/platform/text/catalogs';

const RETRY_MS = 3000;

/** The language picked in Settings. Without one the device decides. */
export function chosenLanguage(): Language | undefined {
  return firstLanguage([deviceStore.get(LANGUAGE_KEY) ?? '']);
}

function deviceLanguage(): Language {
  return firstLanguage(getLocales().map(({ languageTag }) => languageTag)) ?? SOURCE_LANGUAGE;
}

/** The language that should show. The screen may still be in another while the catalog loads. */
export function wantedLanguage(): Language {
  return chosenLanguage() ?? deviceLanguage();
}

/** The language on the screen. */
export function currentLanguage(): Language {
  return firstLanguage([i18n.locale]) ?? SOURCE_LANGUAGE;
}

/** The language with the device's region, which decides how dates and numbers are written. */
export function formattingLocale(language: Language = currentLanguage()): string {
  const locales = getLocales();
  const { regionCode } = locales.find((each) => each.languageCode === language) ?? locales[0];
  return regionCode ? `${language}-${regionCode}` : language;
}

let latest: Language | undefined;

function show(language: Language): Promise<void> {
  latest = language;
  return openCatalog(language, (messages) => {
    if (latest !== language) return;
    settleOn(language);
    i18n.loadAndActivate({ locale: language, locales: [formattingLocale(language)], messages });
  });
}

/** Rejects, and changes nothing, when a browser cannot fetch the catalog. */
export async function chooseLanguage(language: Language | undefined): Promise<void> {
  await openCatalog(language ?? deviceLanguage(), () => {});
  if (language) deviceStore.set(LANGUAGE_KEY, language);
  else deviceStore.remove(LANGUAGE_KEY);
  await show(wantedLanguage());
}

/** A browser that starts offline may lack the wanted catalog. Any that it has beats a blank page. */
async function followDevice(): Promise<void> {
  const wanted = wantedLanguage();
  if (wanted === i18n.locale) return;
  for (const language of [wanted, ...LANGUAGES]) {
    await show(language).catch(console.warn);
    if (i18n.locale) return;
  }
  setTimeout(() => void followDevice(), RETRY_MS);
}

void followDevice();
onVisibilityChange(() => void followDevice());
onStoreChangedElsewhere(() => void followDevice());

export { i18n };
