import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Metafile } from 'esbuild';

/**
 * In the bundle, `import()` of a CommonJS library gives only `default`, while Node finds its names
 * too. So such a mistake would pass every test of the source, and fail for users.
 */
export async function checkLazyImports(root: string, { inputs }: Metafile): Promise<void> {
  for (const [file, { imports }] of Object.entries(inputs)) {
    if (file.includes('node_modules/')) continue;
    for (const { kind, path, original } of imports) {
      if (kind !== 'dynamic-import' || inputs[path]?.format !== 'cjs') continue;
      const lines = (await readFile(join(root, file), 'utf8')).split('\n');
      if (
        lines.some((line) => line.includes(`import('${original}')`) && !line.includes('default'))
      ) {
        throw new Error(`${file} must take the default export of ${original}, which is CommonJS.`);
      }
    }
  }
}
