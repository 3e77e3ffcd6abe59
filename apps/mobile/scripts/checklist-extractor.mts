import path from 'node:path';
import type { ExtractorType } from '@lingui/conf';

export const CHECKLIST_ENTRY = '../../packages/domain/src/default-checklist/index.ts';

/** Puts the default checklist into the catalog, so that it is translated like any other text. */
export const checklistExtractor: ExtractorType = {
  match: (filename) => path.resolve(filename) === path.resolve(CHECKLIST_ENTRY),

  async extract(filename, _code, emit) {
    // Not at the top: every Metro worker loads this file, and none of them extracts.
    const { defaultChecklist } = await import('@tidy/domain/default-checklist');
    const add = (key: string, part: 'title' | 'tip', message: string): void =>
      emit({ id: `checklist.${key}.${part}`, message, origin: [filename, 1] });

    for (const subCategory of Object.values(defaultChecklist).flat()) {
      add(subCategory.key, 'title', subCategory.name);
      for (const item of subCategory.items) {
        add(item.key, 'title', item.title);
        add(item.key, 'tip', item.tip);
      }
    }
  },
};
