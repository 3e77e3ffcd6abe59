import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce } from '../progress.ts';
import { projectRoot } from '../project-paths.ts';
import { run, workspaceScript, type Command } from '../run-program.ts';
import { contentHash } from './content-hash.ts';

export interface Build {
  name: string;
  command: Command;
  inputs: readonly string[];
  /** Environment variables whose values end up in the output. */
  settings: readonly string[];
  output: string;
}

const sharedInputs = [
  'package-lock.json',
  'tsconfig.base.json',
  'packages/*/package.json',
  'packages/*/src/**',
];

const builds: readonly Build[] = [
  {
    name: 'the web app',
    command: workspaceScript('@tidy/mobile', 'build:web'),
    inputs: [
      ...sharedInputs,
      'apps/mobile/{*.js,*.json,*.config.ts,.env*}',
      'apps/mobile/{assets,public,scripts,src}/**',
    ],
    settings: ['EXPO_PUBLIC_SERVER_URL'],
    output: 'apps/mobile/dist',
  },
  {
    name: 'the editor console',
    command: workspaceScript('@tidy/console', 'build'),
    inputs: [...sharedInputs, 'apps/console/{*.html,*.json,*.config.ts}', 'apps/console/src/**'],
    settings: [],
    output: 'apps/console/dist',
  },
];

export async function buildWhatIsStale(): Promise<void> {
  for (const build of builds) await buildIfStale(projectRoot, build);
}

export async function buildIfStale(root: string, build: Build): Promise<void> {
  const record = join(root, build.output, '.built-from');
  const sources = [contentHash(root, build.inputs), build.settings.map((key) => process.env[key])];
  // The output counts too, in case someone has since built over it by hand.
  const state = (): string => JSON.stringify([sources, contentHash(root, [`${build.output}/**`])]);
  if (existsSync(record) && readFileSync(record, 'utf8') === state()) return;

  announce(`Building ${build.name}`);
  await run(build.command);
  writeFileSync(record, state());
}
