const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const importPlugin = require('eslint-plugin-import-x');

const SHIPPED_PATHS = ['index.js', 'App.tsx', 'src', 'common', 'backend/src'];
const BASE_LAYERS = ['src/store', 'src/database', 'src/shared', 'src/i18n'];

// Each zone forbids files in `target` from importing files in `from`.
const IMPORT_ZONES = [
  { target: SHIPPED_PATHS, from: ['dev', 'test', 'scripts', 'benchmarks'] },
  { target: ['App.tsx', 'src/features', ...BASE_LAYERS], from: 'src/platform' },
  { target: BASE_LAYERS, from: 'src/features' },
  { target: ['common', 'backend/src'], from: 'src' },
  { target: ['common', 'src'], from: 'backend' },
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
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'eslint-comments/no-use': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
];
