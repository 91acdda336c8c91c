const { availableParallelism } = require('node:os');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Prefixes of the packages that ship JSX, Flow or ES modules, which Babel has to transform. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@exodus',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/react-native-skia',
  'd3-',
  'ensure-string',
  'expo',
  'internmap',
  'marked',
  'nativewind',
  'react-native',
  'standard-navigation',
  'victory-native',
];

const GESTURE_HANDLER_SOURCES = '<rootDir>/node_modules/react-native-gesture-handler/src';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, testSelection) {
  return {
    ...sharedConfig,
    ...testSelection,
    displayName,
    testEnvironment: 'node',
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  };
}

function createNativeProject(displayName, platformPreset, testMatch) {
  const { watchPlugins: _watchPlugins, ...preset } = platformPreset;
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/support/jest/NativeEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpNativeTests.js'],
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/jest/emptyStylesheet.js',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // Metro bundles the sources too. Babel cannot find the worklets in the CommonJS build.
      '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCES}/index.ts`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCES}/components/ReanimatedSwipeable`,
      ...preset.moduleNameMapper,
      ...sharedConfig.moduleNameMapper,
    },
  };
}

const ADAPTER_TESTS = '<rootDir>/src/adapters/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 120_000,
  // Jest's default is one worker on two cores. The cap bounds the servers' database connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createNodeProject('logic', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/adapters/', '/test/e2e/', '/test/real-data/'],
    }),
    createNativeProject('android', getAndroidPreset(), ['**/*.test.tsx', ADAPTER_TESTS]),
    // Screens have no platform branches, so iOS repeats only the adapters, the first launch,
    // recording offline and a refused permission.
    createNativeProject('ios', getIOSPreset(), [
      '<rootDir>/test/acceptance/{01,02,07}-*.test.tsx',
      ADAPTER_TESTS,
    ]),
    createNodeProject('browser', { testMatch: ['<rootDir>/test/e2e/**/*.test.ts'] }),
    createNodeProject('real-data', { testMatch: ['<rootDir>/test/real-data/**/*.test.ts'] }),
  ],
};
