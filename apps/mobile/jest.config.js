// Expo replaces fetch with a native one, which msw cannot intercept.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_PUBLIC_SERVER_URL = 'http://localhost:3000';

const ESM_PACKAGES = [
  '@ark',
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
  'expo',
  'fractional-indexing',
  'headers-polyfill',
  'lucide',
  'msw',
  'react-native',
  'rettime',
  'sonner-native',
  'standard-navigation',
  'until-async',
];

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.po$': '<rootDir>/src/testing/catalog-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!.*(${ESM_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    fakeTimers: { doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
