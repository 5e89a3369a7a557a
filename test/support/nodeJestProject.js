// Packages that publish ESM-only code.
const TRANSFORMED_PACKAGES = ['jose', 'uuid', 'cookie'];

/** Jest options for tests that run on plain Node.js, without React Native. */
module.exports = {
  testEnvironment: 'node',
  // Global lookups are slow in Jest's sandbox, and the geometry code makes millions of them.
  sandboxInjectedGlobals: ['Math'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupConsole.ts'],
  transform: {
    '\\.(ts|js|mjs)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
