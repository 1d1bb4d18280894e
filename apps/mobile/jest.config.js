// Packages that publish ES modules, Flow or TypeScript, which Jest has to transform.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'sonner-native',
  'arktype',
  'd3-',
];

// Code that runs in Jest without React Native's Babel preset.
const PLAIN_MODULE_PATHS = [
  'packages/(domain|api-contract)/',
  'node_modules/(arktype|d3-|@react-navigation|standard-navigation|react-native-reanimated)',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/native-mocks.js', '<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/fake-icon.js' },
    transform: {
      [`/(${PLAIN_MODULE_PATHS.join('|')}).*\\.[jt]sx?$`]: '<rootDir>/test/esbuild-transformer.js',
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/*.test.ts';

module.exports = {
  globalSetup: '<rootDir>/test/start-api-host.js',
  globalTeardown: '<rootDir>/test/stop-api-host.js',
  // The first test of a run also waits for Babel to transform React Native's lazy modules.
  testTimeout: 120_000,
  // Jest kills a worker that takes 500 ms to free its memory, so `npm test` runs shards instead.
  maxWorkers: 1,
  projects: [
    createProject('ios', [ACCEPTANCE_TESTS, '<rootDir>/src/**/*.test.{ts,tsx}']),
    createProject('android', [ACCEPTANCE_TESTS, '<rootDir>/src/services/native/*.test.{ts,tsx}']),
  ],
};
