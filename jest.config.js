const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@rn-primitives',
  'gifted-charts-core',
  'standard-navigation',
  'text-readability',
  'syllable',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/test/setup/environment.js',
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/consoleGuard.js',
    '<rootDir>/test/setup/nativeMocks.js',
    '<rootDir>/test/setup/stackTraceLimit.js',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // The first render of a run also transforms every module of the app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // A worker's heap otherwise grows to 2 GB.
  workerIdleMemoryLimit: '900MB',
  testSequencer: '<rootDir>/test/setup/sequencer.js',
  projects: [
    {
      ...sharedConfig,
      preset: 'jest-expo/ios',
      setupFiles: ['<rootDir>/test/setup/svgMock.js'],
      testMatch: ['<rootDir>/**/*.test.js?(x)'],
      testPathIgnorePatterns: ['/node_modules/', '\\.android\\.test\\.'],
    },
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      testMatch: [
        '<rootDir>/test/acceptance/*.test.js?(x)',
        '<rootDir>/adapters/__tests__/files.test.js',
        '<rootDir>/**/*.android.test.js?(x)',
      ],
    },
  ],
};
