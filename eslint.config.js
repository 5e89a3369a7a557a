const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const importPlugin = require('eslint-plugin-import-x');
const layerConfigs = require('./eslint.layers');

const LOCAL_TIME_METHODS = [
  ...['FullYear', 'Month', 'Date', 'Hours', 'Minutes'].flatMap(field => [
    `get${field}`,
    `set${field}`,
  ]),
  'getDay',
  'getTimezoneOffset',
  'toLocaleDateString',
  'toLocaleString',
  'toLocaleTimeString',
];

module.exports = [
  { ignores: ['android', 'ios', '.cache', 'coverage', 'vendor'] },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'eslint-comments/no-use': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-empty': 'error',
    },
  },
  ...layerConfigs,
  {
    // A deployed server has only the dependencies of backend/package.json.
    files: ['backend/src/**/*.ts', 'common/**/*.ts'],
    rules: {
      'import-x/no-extraneous-dependencies': [
        'error',
        { packageDir: `${__dirname}/backend`, devDependencies: false },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'common/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...LOCAL_TIME_METHODS.map(property => ({
          property,
          message:
            'Hermes caches the time zone. Add clock.getUtcOffsetMinutes and use UTC.',
        })),
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
];
