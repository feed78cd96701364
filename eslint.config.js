const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const PRODUCT_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

const LAYER_ZONES = [
  { target: ['./index.ts', './app', './src'], from: ['./dev', './test', './bench', './scripts'] },
  { target: ['./src/shared', './src/providers', './src/stores', './src/theme', './src/i18n'], from: './src/features' },
  { target: ['./src/data', './src/services'], from: ['./src/features', './src/providers', './src/stores'] },
  { target: './src/services', from: './src/data' },
  { target: './src/shared', from: ['./src/data/repositories', './src/providers/queries.ts'] },
  { target: ['./app', './src/features', './src/shared'], from: './src/data/schema.ts' },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const DOM_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'global', 'globalThis', 'self', '__DEV__'];

const RESTRICTED_IMPORTS = [
  { name: 'react-native', importNames: ['Modal', 'Alert'], message: 'It draws above the lock. Use Sheet.' },
  { name: 'expo/fetch', message: 'The app has no network code.' },
  ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({ name, message: 'It bundles every locale. Import zod/v3.' })),
  ...['date-fns', 'date-fns-jalali', '@expo/vector-icons'].map((name) => ({ name, message: 'Import by subpath.' })),
];

const RESTRICTED_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]:not([object.type="CallExpression"][property.name="groupBy"])',
    message: 'Hermes lacks this method.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|forEach|find|some|every|take|drop|toArray)$/]',
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(toLocaleString|toLocaleDateString|toLocaleTimeString|parseFloat|toFixed)$/]',
    message: 'Use the money, digit and date functions in src/shared/lib.',
  },
  {
    selector:
      'Identifier[name=/^(downloadFileAsync|createDownloadTask|createUploadTask|DownloadTask|UploadTask|upload|uploadAsync)$/]',
    message: 'The app has no network code.',
  },
  {
    selector: 'Property[key.name=/^(fontWeight|letterSpacing|textTransform)$/]',
    message: 'This style breaks the font on Android, or joined Dari letters.',
  },
  {
    selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
    message: 'Use a start or end style, so that the layout mirrors.',
  },
  { selector: 'Literal[value="web"]', message: 'Product code has no browser branch.' },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Take colours from src/theme.',
};

module.exports = defineConfig([
  globalIgnores(['.expo', 'android', 'ios', 'dist', 'test-results', 'expo-env.d.ts']),
  expoConfig,
  { files: ['*.js', 'plugins/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|png|jpg|wasm)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibility(Label|Hint)',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app has no network code.' })),
        ...DOM_GLOBALS.map((name) => ({ name, message: 'Reach the platform through a service.' })),
        ...['Intl', 'Iterator'].map((name) => ({ name, message: 'Hermes lacks it, or its output varies by system.' })),
        { name: 'parseFloat', message: 'Money is parsed into integer minor units by parseAmount.' },
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] } },
  {
    files: ['src/data/**/*.ts', 'src/services/**/*.ts', 'src/**/lib/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORTS,
          patterns: [
            {
              regex: '^(react|react-i18next|react-hook-form|zustand|expo-router|@tanstack/.*)$',
              message: 'This layer imports no React.',
            },
          ],
        },
      ],
    },
  },
]);
