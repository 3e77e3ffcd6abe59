// A lint rule. A library's private files change without notice, and a part that is swapped or
// emptied passes every other check and is missing only in a release.

/** The paths inside libraries that their own documentation tells users to import. */
const DOCUMENTED = [
  '@electric-sql/pglite/(node-postgres|nodefs)',
  '@exodus/bytes/[\\w-]+.js',
  '@expo-google-fonts/newsreader/\\d\\w+',
  '@formatjs/[\\w-]+/(polyfill-force|locale-data/\\w+).js',
  '@lingui/(cli/api|core/macro|message-utils/compileMessage|metro-transformer/expo|react/macro)',
  '@lukeed/uuid/secure',
  'arktype/config',
  'core-js/es/[\\w/-]+',
  'csv-stringify/sync',
  'entities/decode',
  'expo/(config|config-plugins|metro-config)',
  'expo-router/(js-tabs|testing-library)',
  'expo-sqlite/kv-store',
  'fake-indexeddb/auto',
  'hyphen/de',
  'libheif-js/libheif-wasm/libheif-bundle.js',
  'lucide-react-native/icons/[\\w-]+',
  'msw/node',
  'react-dom/client',
  'react-native-gesture-handler/jestSetup',
  'react-native-keyboard-controller/jest',
  'react-native-reanimated/jest/resolver',
  'read-excel-file/universal',
  'unicode-segmenter/grapheme',
  'vitest/(config|node)',
  'wouter/use-browser-location',
  'zustand/(middleware|shallow|traditional)',
];

const PUBLIC_ENTRY = new RegExp(`^((@[^/]+/)?[^/]+|${DOCUMENTED.join('|')})$`);
const NO_LIBRARY = /^(\.|@\/|@tidy\/|node:)(?!.*node_modules)/;
const TAKES_A_MODULE =
  /^(require(\.resolve)?|import\.meta\.resolve|(jest|vi)\.\w*([mM]ock|Actual))$/;

/** How Metro, Jest, Vite and esbuild are told to put one module in the place of another. */
const SWAPPING_OPTIONS = new Set(['alias', 'extraNodeModules', 'moduleNameMapper']);
const METRO_RESOLUTIONS = new Set(['empty', 'sourceFile']);
const BUILD_SETTINGS = /\.config\.\w+$|[\\/]scripts[\\/]/;

function create(context) {
  function checkSource(node) {
    const path = node?.value;
    if (typeof path !== 'string' || NO_LIBRARY.test(path) || PUBLIC_ENTRY.test(path)) return;
    context.report({
      node,
      message: `"${path}" is inside a library. If the library documents it, list it in scripts/checks/private-files.js.`,
    });
  }

  const checkImport = ({ source }) => checkSource(source);
  return {
    ImportDeclaration: checkImport,
    ImportExpression: checkImport,
    ExportAllDeclaration: checkImport,
    ExportNamedDeclaration: checkImport,
    CallExpression(node) {
      if (TAKES_A_MODULE.test(context.sourceCode.getText(node.callee)))
        checkSource(node.arguments[0]);
    },
    Property(node) {
      const name = node.key.name ?? node.key.value;
      const swaps =
        SWAPPING_OPTIONS.has(name) || (name === 'type' && METRO_RESOLUTIONS.has(node.value.value));
      if (swaps && BUILD_SETTINGS.test(context.filename)) {
        context.report({
          node,
          message: 'This swaps or empties a module. Give a file of our own a twin instead.',
        });
      }
    },
  };
}

export default { meta: { name: 'tidy' }, rules: { 'no-private-files': { create } } };
