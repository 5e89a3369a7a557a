// The import rules of docs/architecture.md, as ESLint configuration objects.
const { readdirSync } = require('node:fs');

// From top to bottom. A layer imports only the layers below it.
const LAYERS = [
  ['dev', 'test', 'scripts', 'benchmarks'],
  ['index.js'],
  ['App.tsx'],
  ['src/app'],
  ['src/features'],
  ['src/platform'],
  [
    'src/shared/components',
    'src/shared/game',
    'src/shared/hooks',
    'src/shared/map',
    'src/i18n/index.ts',
  ],
  ['src/services'],
  ['src/database', 'src/store'],
  ['src/domain'],
  [
    'src/shared/constants',
    'src/shared/types',
    'src/shared/utils',
    'src/i18n/locales',
  ],
  ['common'],
];

// A feature imports only the features after it, so no two import each other.
const FEATURES = [
  'settings',
  'invitations',
  'clubs',
  'account',
  'leaderboards',
  'history',
  'trips',
  'replay',
  'sharing',
  'statistics',
  'drives',
  'places',
  'territory',
  'friends',
  'safety',
  'garage',
  'trophies',
  'recording',
  'onboarding',
  'permissions',
  'sync',
  'transfer',
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only the layers below it.',
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [
    feature,
    ...FEATURES.slice(FEATURES.indexOf(feature) + 1).map(
      name => `${name}/index.ts`,
    ),
  ],
  message: 'A feature imports only the index.ts of a later entry of FEATURES.',
}));

const zones = [
  ...layerZones,
  ...featureZones,
  {
    target: ['App.tsx', 'src/app'],
    from: 'src/features',
    except: FEATURES.map(name => `${name}/index.ts`),
    message: 'Import the index.ts of an entry of FEATURES.',
  },
  {
    target: ['App.tsx', 'src/app', 'src/features'],
    from: 'src/platform',
    message: 'Only entry points and tests import an adapter.',
  },
  { target: 'backend/src', from: ['src', ...LAYERS[0]] },
  { target: ['App.tsx', 'index.js', 'common', 'src'], from: 'backend' },
];

const REACT_PACKAGES = {
  regex: '^@?react|react-native|^zustand$',
  message: 'This layer runs without React.',
};

const STATE_PACKAGES = {
  regex: '^(zustand|drizzle-orm|@tanstack)',
  message: 'This layer holds pure functions.',
};

const DATA_ACCESS_MESSAGE = "Use the resource's hooks/*Queries.ts module.";

const DATA_ACCESS_MODULES = [
  { regex: '/database/' },
  { regex: '/services/(sync|transfer)/' },
  { regex: '/services/api/(create|serverQueries)' },
  {
    regex: '/services/session/signIn$',
    allowImportNames: ['parseSignInToken'],
  },
  { regex: '/useApi(Query|Mutation)$', allowImportNames: ['useServerRefetch'] },
  { regex: '^@tanstack/react-query$', importNamePattern: '^use' },
].map(pattern => ({
  ...pattern,
  allowTypeImports: true,
  message: DATA_ACCESS_MESSAGE,
}));

const DATA_ACCESS_SERVICES =
  '/^(apiClient|database|queryClient|session|sqlExecutor|syncQueue)$/';

module.exports = [
  {
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['src/{services,database,store}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [REACT_PACKAGES] }],
    },
  },
  {
    files: ['src/domain/**', 'common/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [REACT_PACKAGES, STATE_PACKAGES] },
      ],
    },
  },
  {
    files: ['src/features/**', 'src/app/home/**', 'src/shared/**/*.tsx'],
    ignores: ['src/features/*/hooks/*Queries.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: DATA_ACCESS_MODULES }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `ObjectPattern > Property[key.name=${DATA_ACCESS_SERVICES}], MemberExpression[property.name=${DATA_ACCESS_SERVICES}]`,
          message: DATA_ACCESS_MESSAGE,
        },
      ],
    },
  },
];
