import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { SOURCE_LANGUAGE, type Language } from '@tidy/domain/languages';
import { CATALOGS_FOLDER } from '../shipped-folders.ts';

const TITLE_ID = /^checklist\.(.+)\.title$/;

/** Default items' titles by template key. A journey already holds them in the source language. */
export async function checklistTitles(language: Language): Promise<Map<string, string>> {
  if (language === SOURCE_LANGUAGE) return new Map();
  const { parsePo } = await import('pofile-ts');
  const { items } = parsePo(await readFile(resolve(CATALOGS_FOLDER, `${language}.po`), 'utf8'));
  return new Map(
    items.flatMap(({ msgid, msgstr: [title] }) => {
      const key = TITLE_ID.exec(msgid)?.[1];
      return key && title ? [[key, title] as const] : [];
    }),
  );
}
