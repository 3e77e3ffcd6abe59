import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '@tidy/api';
import { PAGE_NAMES } from '@tidy/domain';
import type { Context } from '../../context.ts';
import type { Handlers } from '../../http/handlers.ts';
import { unlessMissing } from '../../services/missing-file.ts';
import { defaultPages } from './default-pages.ts';

const TITLE_LINE = /^\s*# +(.+)/;

export function pageRoutes({ settings }: Context): Handlers<'GET /api/pages/:name'> {
  const defaults = defaultPages(settings.contactEmail);
  return {
    async 'GET /api/pages/:name'({ params }) {
      const name = PAGE_NAMES.find((known) => known === params.name);
      if (!name) throw new ApiError('not_found', 'There is no such page.');
      const own = await unlessMissing(readFile(join(settings.pagesDir, `${name}.md`), 'utf8'));
      if (!own?.trim()) return defaults[name];
      return {
        title: TITLE_LINE.exec(own)?.[1]?.trim() ?? defaults[name].title,
        markdown: own.replace(TITLE_LINE, '').trim(),
      };
    },
  };
}
