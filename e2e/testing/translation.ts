import { readFileSync } from 'node:fs';
import { parsePo } from 'pofile-ts';

/** What the app shows, which is English while a translation is missing. */
export function translation(language: string, id: string): string {
  const file = new URL(`../../apps/mobile/src/locales/${language}.po`, import.meta.url);
  const entry = parsePo(readFileSync(file, 'utf8')).items.find(
    ({ msgid, msgctxt }) => msgid === id && !msgctxt,
  );
  if (!entry) throw new Error(`${language}.po has no entry "${id}".`);
  return entry.msgstr[0] || translation('en', id);
}
