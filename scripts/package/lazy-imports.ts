import { pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';

const namespace = 'with-names';

async function isCommonJs(path: string): Promise<boolean> {
  const { metafile } = await build({
    entryPoints: [path],
    format: 'esm',
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  return Object.values(metafile.inputs).some(({ format }) => format === 'cjs');
}

/** A module that exports what Node finds in a CommonJS file. */
async function withNames(path: string): Promise<string> {
  const found = await import(pathToFileURL(path).href).then(Object.keys);
  const exported = [...new Set(['default', ...found])].map((name, nth) => {
    const key = JSON.stringify(name);
    const value = ['default', 'module.exports'].includes(name) ? 'library' : `library[${key}]`;
    return `const value${nth} = ${value}; export { value${nth} as ${key} };`;
  });
  return [`const library = require(${JSON.stringify(path)});`, ...exported].join('\n');
}

/**
 * In a split bundle, `import()` of a CommonJS library gives only `default`, while Node finds its
 * names too. Without this, code that uses them passes every test of the source and fails for users.
 */
export const lazyImportsKeepNames: Plugin = {
  name: namespace,
  setup(bundler) {
    bundler.onResolve({ filter: /./ }, async ({ path, kind, resolveDir, pluginData }) => {
      // Resolving from here passes through this hook again.
      if (kind !== 'dynamic-import' || pluginData === namespace) return null;
      const found = await bundler.resolve(path, { kind, resolveDir, pluginData: namespace });
      const needsNames = found.namespace === 'file' && (await isCommonJs(found.path));
      return needsNames ? { path: found.path, namespace } : null;
    });
    bundler.onLoad({ filter: /./, namespace }, async ({ path }) => ({
      contents: await withNames(path),
      resolveDir: '/',
    }));
  },
};
