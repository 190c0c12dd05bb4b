const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'kdbush',
  'react-native',
  'standard-navigation',
  'supercluster',
];

// Worklets are mocked, and compiling Reanimated's would slow every run with an empty cache.
const BABEL_PRESETS = [['babel-preset-expo', { reanimated: false, worklets: false }]];

function createProject({ watchPlugins, ...preset }, platform, testFiles) {
  // Tests run the code as the app ships it, through React Compiler.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...preset,
    testMatch: [`<rootDir>/**/__tests__/${testFiles}`],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { presets: BABEL_PRESETS, caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

/** Screen tests (.tsx) run on both platforms, and logic tests (.ts) once. */
module.exports = {
  projects: [
    createProject(iosPreset, 'ios', '*.test.{ts,tsx}'),
    createProject(androidPreset, 'android', '*.test.tsx'),
  ],
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.min(4, availableParallelism()),
  // V8 retains about 150 MB per screen test file. A larger worker misses Jest's deadline to exit.
  workerIdleMemoryLimit: '800MB',
  // With an empty cache, the first screen test compiles the whole app.
  testTimeout: 300_000,
};
