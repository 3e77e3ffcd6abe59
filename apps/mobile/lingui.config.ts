import { extractor as sourceExtractor } from '@lingui/cli/api';
import { defineConfig } from '@lingui/conf';
import { formatter } from '@lingui/format-po';
import { LANGUAGES, SOURCE_LANGUAGE } from '@tidy/domain/languages';
import { CHECKLIST_ENTRY, checklistExtractor } from './scripts/checklist-extractor.mts';

export default defineConfig({
  sourceLocale: SOURCE_LANGUAGE,
  locales: [...LANGUAGES],
  fallbackLocales: { default: SOURCE_LANGUAGE },
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['<rootDir>/src', `<rootDir>/${CHECKLIST_ENTRY}`],
      exclude: ['**/*.test.*', '**/*.d.ts', '**/testing/**'],
    },
  ],
  extractors: [checklistExtractor, sourceExtractor],
  format: formatter({ lineNumbers: false }),
});
