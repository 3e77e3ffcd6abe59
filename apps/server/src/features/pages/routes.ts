import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '@tidy/api';
import { PAGE_NAMES } from '@tidy/domain';
import { SOURCE_LANGUAGE } from '@tidy/domain/languages';
import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { defaultPagesIn } from '../../languages/index.ts';
import { unlessMissing } from '../../services/missing-file.ts';

const TITLE_LINE = /^\s*# +(.+)/;

export function pageRoutes({ settings }: Context): Handlers<'GET /api/pages/:name'> {
  async function ownPage(file: string): Promise<string | undefined> {
    const text = await unlessMissing(readFile(join(settings.pagesDir, file), 'utf8'));
    return text?.trim() ? text : undefined;
  }

  return {
    async 'GET /api/pages/:name'({ params, query: { language = SOURCE_LANGUAGE } }) {
      const name = PAGE_NAMES.find((known) => known === params.name);
      if (!name) throw new ApiError('not_found', 'There is no such page.');
      const builtIn = (await defaultPagesIn(language))(settings.contactEmail)[name];
      // The operator's terms hold in any language, so they come before a translated default.
      const own = (await ownPage(`${name}.${language}.md`)) ?? (await ownPage(`${name}.md`));
      if (!own) return builtIn;
      return {
        title: TITLE_LINE.exec(own)?.[1]?.trim() ?? builtIn.title,
        markdown: own.replace(TITLE_LINE, '').trim(),
      };
    },
  };
}
