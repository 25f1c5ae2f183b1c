const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A feature may import only the features before it, and only through their `index.ts`. */
const FEATURE_ORDER = [
  'account',
  'profiles',
  'credits',
  'sharing',
  'scanning',
  'reports',
  'medications',
  'labs',
  'appointments',
  'pharmacy',
  'reminders',
  'calendar',
  'visits',
  'household',
  'backup',
  'settings',
  'onboarding',
];

const RELEASE_PATHS = [
  './index.ts',
  './app',
  './shell',
  './features',
  './components',
  './lib',
  './store',
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

const featureZones = FEATURE_ORDER.flatMap((feature, featureIndex) => [
  {
    target: [
      './app',
      './shell',
      ...FEATURE_ORDER.slice(featureIndex + 1).map((name) => `./features/${name}`),
    ],
    from: `./features/${feature}`,
    except: ['./index.ts'],
    message: `Import ${feature} through its index.ts.`,
  },
  {
    target: [
      './components',
      './lib',
      './store',
      ...FEATURE_ORDER.slice(0, featureIndex).map((name) => `./features/${name}`),
    ],
    from: `./features/${feature}`,
    message: `${feature} is a later layer; navigate to it by route.`,
  },
]);

const layerZones = [
  { target: RELEASE_PATHS, from: ['./dev', './test', './e2e', './scripts'] },
  { target: ['./features', './components', './lib', './store'], from: ['./app', './shell'] },
  { target: ['./lib', './store'], from: './components' },
  { target: ['./features', './components', './shell'], from: './lib/device/phone' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/*.generated.*', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    // The type check covers these, and they are the slowest rules.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      'import/default': 'off',
      'import/export': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...featureZones, ...layerZones] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // Jest's mock factories load their modules with `require`.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
