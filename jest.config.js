const { availableParallelism } = require('node:os');
const preset = require('@react-native/jest-preset');
const nodeProject = require('./test/support/nodeJestProject');

// Packages that publish untranspiled or ESM-only code, matched by name prefix.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@exodus/bytes',
  '@invertase/react-native-apple-authentication',
  '@shopify/flash-list',
  'cookie',
  'intl-pluralrules',
  'jose',
  'uuid',
  'yaml',
];

// More workers would exhaust PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 4;

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      sandboxInjectedGlobals: nodeProject.sandboxInjectedGlobals,
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
      transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))(?!.*\\.mjs$)`,
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        ...nodeProject.setupFilesAfterEnv,
        '<rootDir>/test/support/setupLibraries.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/backend/test/**/*.test.ts'],
    },
  ],
};
