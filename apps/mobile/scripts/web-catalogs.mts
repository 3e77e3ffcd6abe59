import { glob, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CATALOG_PRELOAD } from '@tidy/api/catalog-preload';
import { LANGUAGES } from '@tidy/domain/languages';

const chunkOf = (language: string): string =>
  `_expo/static/js/web/${language}-${'[0-9a-f]'.repeat(32)}.js`;

async function urlOf(folder: string, language: string): Promise<[string, string]> {
  const [file] = await Array.fromAsync(glob(chunkOf(language), { cwd: folder }));
  if (!file) throw new Error(`The build has no file of its own for the catalog "${language}".`);
  return [language, `/${file}`];
}

/** Tells the page which file holds each language. */
export async function announceCatalogs(folder: string): Promise<void> {
  const pairs = await Promise.all(LANGUAGES.map((language) => urlOf(folder, language)));
  const urls = JSON.stringify(Object.fromEntries(pairs));

  const page = path.join(folder, 'index.html');
  const script = `<script data-catalogs='${urls}'>${CATALOG_PRELOAD}</script>`;
  // Ahead of the style sheets, which a script would have to wait for.
  await writeFile(page, (await readFile(page, 'utf8')).replace('<title>', `${script}<title>`));
}
