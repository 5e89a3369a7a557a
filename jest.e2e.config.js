const nodeProject = require('./test/support/nodeJestProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  testTimeout: 180_000,
  maxWorkers: 2,
};
