// Expo replaces fetch with a native one, which msw cannot intercept.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_PUBLIC_SERVER_URL = 'http://localhost:3000';

const ESM_PACKAGES = [
  '@ark',
  '@exodus',
  '@expo',
  '@formatjs',
  '@lingui',
  '@messageformat',
  '@msw',
  '@open-draft',
  '@react-native',
  '@shopify',
  'ark',
  'cookie',
  'entities',
  'expo',
  'fast-check',
  'fractional-indexing',
  'headers-polyfill',
  'image-meta',
  'lucide',
  'marked',
  'msw',
  'node-diff3',
  'ofetch',
  'pure-rand',
  'react-native',
  'rettime',
  'sonner-native',
  'standard-navigation',
  'thumbhash',
  'until-async',
  'uuid',
];

// The presets set these, but Jest takes them only at the top level.
const ROOT_OPTIONS = new Set(['maxWorkers', 'passWithNoTests', 'watchPlugins']);

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...Object.fromEntries(Object.entries(preset).filter(([name]) => !ROOT_OPTIONS.has(name))),
    roots: ['<rootDir>/src'],
    resolver: '<rootDir>/src/testing/native/resolver.js',
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.po$': '<rootDir>/src/testing/catalog-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!.*(${ESM_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['<rootDir>/src/testing/native/hermes.js', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    // A faked Intl would bring back what hermes.js hides.
    fakeTimers: { doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Intl'] },
  };
}

// The first test of a run also waits while Jest compiles the app, which takes minutes on two cores.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 400_000 };
