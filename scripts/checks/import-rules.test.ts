import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { projectRoot } from '../project-paths.ts';
import { temporaryTree } from '../testing/temporary-tree.ts';

const app = 'apps/mobile/src';
const community = 'apps/server/src/features/community';
const imports = (...paths: string[]) => paths.map((path) => `import '${path}';`).join('\n');

const soundProject = {
  'apps/mobile/tsconfig.json': '{ "compilerOptions": { "paths": { "@/*": ["./src/*"] } } }',
  'packages/domain/src/index.ts': '',
  'packages/sync/src/index.ts': imports('../../domain/src/index.ts'),
  'packages/api/src/index.ts': imports('../../sync/src/index.ts'),
  'apps/server/src/main.ts': imports('../../../packages/api/src/index.ts'),
  [`${community}/a/index.ts`]: imports('./queries.ts'),
  [`${community}/a/queries.ts`]: '',
  [`${community}/b/index.ts`]: imports('../a/index.ts'),
  [`${app}/features/a/index.ts`]: imports('./screen'),
  [`${app}/features/a/screen.tsx`]: '',
  [`${app}/features/b/index.ts`]: imports('@/features/a'),
  [`${app}/features/b/index.test.ts`]: imports('@/testing/render'),
  [`${app}/platform/store.web.ts`]: '',
  [`${app}/testing/render.ts`]: '',
};

function brokenRules(files: Record<string, string>) {
  const { stdout } = spawnSync(
    join(projectRoot, 'node_modules/.bin/depcruise'),
    ['--config', join(projectRoot, '.dependency-cruiser.js'), '-T', 'json', '.'],
    { cwd: temporaryTree({ ...soundProject, ...files }).root, encoding: 'utf8' },
  );
  const { violations } = JSON.parse(stdout).summary;
  return violations.map(({ from, rule }) => `${rule.name}: ${from}`).toSorted();
}

test('each import rule catches the file that breaks it, and nothing else', () => {
  const offenders = [
    ['no-cycles', `${app}/ui/loop-a.ts`, imports('./loop-b')],
    ['no-unresolved-imports', `${app}/ui/lost.ts`, imports('./missing')],
    ['domain-imports-no-other-part', 'packages/domain/src/up.ts', imports('../../sync/src')],
    ['sync-imports-only-domain', 'packages/sync/src/up.ts', imports('../../api/src')],
    ['shared-parts-import-only-domain', 'packages/table/up.ts', imports('../api/src')],
    ['packages-import-only-packages', 'packages/api/up.ts', imports('../../apps/server/src/main')],
    ['apps-import-only-packages', `${app}/across.ts`, imports('../../server/src/main')],
    ['features-meet-at-their-index', `${app}/features/b/deep.ts`, imports('@/features/a/screen')],
    ['features-meet-at-their-index', `${community}/b/deep.ts`, imports('../a/queries.ts')],
    ['app-foundations-import-no-feature', `${app}/data/up.ts`, imports('@/features/a')],
    ['app-test-kit-imports-no-feature', `${app}/testing/up.ts`, imports('@/features/a')],
    ['twins-live-in-platform', `${app}/ui/button.web.tsx`, ''],
    ['source-imports-no-test-code', `${app}/ui/shipped.ts`, imports('@/testing/render')],
  ];

  const found = brokenRules({
    ...Object.fromEntries(offenders.map(([, file, text]) => [file, text])),
    [`${app}/ui/loop-b.ts`]: imports('./loop-a'),
  });

  expect(found).toEqual(offenders.map(([rule, file]) => `${rule}: ${file}`).toSorted());
});
