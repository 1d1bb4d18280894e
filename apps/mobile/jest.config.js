const { availableParallelism } = require('node:os');

// Packages that publish ES modules, Flow or TypeScript, which Jest has to transform.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'sonner-native',
  'lucide-react-native',
  'arktype',
  'd3-',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/native-mocks.js', '<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/fake-icon.js' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/*.test.ts';

module.exports = {
  globalSetup: '<rootDir>/test/start-api-host.js',
  globalTeardown: '<rootDir>/test/stop-api-host.js',
  testSequencer: require.resolve('./test/platform-sequencer.js'),
  // The first test of a run also waits for Babel to transform React Native's lazy modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the time on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createProject('ios', [ACCEPTANCE_TESTS, '<rootDir>/src/**/*.test.{ts,tsx}']),
    createProject('android', [ACCEPTANCE_TESTS, '<rootDir>/src/services/native/*.test.{ts,tsx}']),
  ],
};
