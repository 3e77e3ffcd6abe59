// Fails on a missing or broken translation in the languages given, or in all.
import { readFile } from 'node:fs/promises';
import { formatter } from '@lingui/format-po';
import { LANGUAGES, SOURCE_LANGUAGE } from '@tidy/domain/languages';
import { translationFault } from './catalog-faults.mts';

const MOST_SHOWN = 40;

async function catalogOf(locale: string) {
  const filename = `src/locales/${locale}.po`;
  const text = await readFile(new URL(`../${filename}`, import.meta.url), 'utf8');
  return formatter().parse(text, { locale, sourceLocale: SOURCE_LANGUAGE, filename });
}

const source = await catalogOf(SOURCE_LANGUAGE);
const given = process.argv.slice(2);

for (const language of given.length > 0 ? given : LANGUAGES) {
  const catalog = await catalogOf(language);
  const faults = Object.entries(source).flatMap(([id, { translation: text = '' }]) => {
    const fault = translationFault(text, catalog[id]?.translation ?? '', language);
    return fault ? [`  "${text}" ${fault}`] : [];
  });
  const heading = `${language}.po: ${faults.length} of ${Object.keys(source).length} texts need work`;
  console.log([heading, ...faults.slice(0, MOST_SHOWN)].join('\n'));
  if (faults.length > 0) process.exitCode = 1;
}
