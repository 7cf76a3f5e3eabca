import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**'];
const FEATURE_NAMES = readdirSync(new URL('mobile-app/features', import.meta.url));

const WORKSPACE_ZONES = [
  { target: './core', from: ['./mobile-app', './backend', './dev'] },
  { target: './backend', from: ['./mobile-app', './dev'] },
  { target: './mobile-app', from: ['./backend', './dev'] },
];

const APP_ZONES = [
  {
    target: './mobile-app/!(platform)/**',
    from: './mobile-app/platform',
    message: 'Only entry points import platform/. Call useServices() instead.',
  },
  {
    target: './mobile-app/@(components|constants|hooks|i18n|services|store)/**',
    from: ['./mobile-app/features', './mobile-app/app'],
    message: 'Shared modules must not depend on features/ or app/.',
  },
  { target: './mobile-app/features', from: './mobile-app/app' },
  ...FEATURE_NAMES.map((name) => ({
    target: [`./mobile-app/features/!(${name})/**`, './mobile-app/app'],
    from: `./mobile-app/features/${name}`,
    except: ['./index.js'],
    message: `Import features/${name} through its index.js.`,
  })),
];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<code>.' },
];

const TEXT_PROP_PATTERNS = [
  'aria-label',
  'accessibility(Label|Hint)',
  '(.*L|l)abel',
  '(sub)?title',
  'message',
  'placeholder',
  'hint',
  'detail',
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      // Node gives CommonJS packages such as chinese-days a default export only.
      'import/no-named-as-default-member': 'off',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...WORKSPACE_ZONES, ...APP_ZONES] },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: [...TEST_FILES, 'core/scripts/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'core/ has no clock. Take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['mobile-app/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: TEXT_PROP_PATTERNS } },
      ],
    },
  },
  {
    files: [
      '*.js',
      '**/*.cjs',
      '{backend,bench,dev,e2e}/**',
      '**/{scripts,plugins}/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.jsx', 'mobile-app/testing/**'],
    languageOptions: { globals: globals.jest },
  },
]);
