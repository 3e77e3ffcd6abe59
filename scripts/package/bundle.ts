import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { announce } from '../progress.ts';
import { projectRoot } from '../project-paths.ts';
import { lazyImportsKeepNames } from './lazy-imports.ts';
import { licenceNotices } from './licence-notices.ts';

const dist = join(projectRoot, 'dist');

// dist/ mirrors apps/, so that the server finds these at the same relative paths in both.
const SHIPPED_FOLDERS = {
  'apps/mobile/dist': 'mobile/dist',
  'apps/mobile/src/locales': 'mobile/src/locales',
  'apps/console/dist': 'console/dist',
  'apps/server/src/features/library/starter/pictures': 'server/src/pictures',
};

/** typeorm names every driver that it could use, and the phone app happens to install this one. */
const UNUSED_DRIVER = 'expo-sqlite';

// The CommonJS libraries in the bundle load Node's own modules with `require`.
const REQUIRE = `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** Fills dist/ with what the installed command runs. The web app and console must be built. */
export async function bundleCommand(): Promise<void> {
  announce('Bundling the server');
  await rm(dist, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: projectRoot,
    entryPoints: ['apps/server/src/main.ts'],
    outdir: join(dist, 'server/src'),
    bundle: true,
    // What the source loads on first use stays in a file of its own, and out of an idle server.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node22.19',
    // The dependencies bring native code or WebAssembly, so npm installs them.
    external: [...Object.keys(manifest.dependencies), UNUSED_DRIVER],
    banner: { js: REQUIRE },
    plugins: [lazyImportsKeepNames],
    // The database knows each migration by the name of its class.
    keepNames: true,
    // Comments would stay in memory with the source. Their licences are gathered below.
    legalComments: 'none',
    metafile: true,
    logLevel: 'warning',
  });
  for (const [from, to] of Object.entries(SHIPPED_FOLDERS)) {
    await cp(join(projectRoot, from), join(dist, to), { recursive: true });
  }
  // A plugin's own modules are named `namespace:path`.
  const files = Object.keys(metafile.inputs).filter((input) => !input.includes(':'));
  const notices = await licenceNotices(projectRoot, files);
  await writeFile(join(dist, 'server/LICENCES.txt'), notices);
}
