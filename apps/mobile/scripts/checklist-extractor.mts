import path from 'node:path';
import type { ExtractorType } from '@lingui/conf';

export const CHECKLIST_ENTRY = '../../packages/domain/src/default-checklist/index.ts';

/** Puts the default checklist into the catalog, so that it is translated like any other text. */
export const checklistExtractor: ExtractorType = {
  match: (filename) => path.resolve(filename) === path.resolve(CHECKLIST_ENTRY),

  async extract(filename, _code, emit) {
    // Not at the top: every Metro worker loads this file, and none of them extracts.
    const { defaultChecklist, komonoQuestions } = await import('@tidy/domain/default-checklist');
    // An entry with an id of its own shows translators its English only as a comment.
    const add = (key: string, part: 'title' | 'tip', message: string): void =>
      emit({ id: `checklist.${key}.${part}`, message, comment: message, origin: [filename, 1] });

    const lists = Object.values(defaultChecklist).flat();
    for (const { key, name } of lists) add(key, 'title', name);
    for (const { key, title, tip } of [
      ...lists.flatMap(({ items }) => items),
      ...Object.values(komonoQuestions).flatMap(({ pieces }) => pieces),
    ]) {
      add(key, 'title', title);
      add(key, 'tip', tip);
    }
  },
};
