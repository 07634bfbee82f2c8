const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**'];
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'The phone app never imports from dev/.' };
const DEVICE_IMPORTS = {
  group: ['**/device/**'],
  message: 'Only index.js imports device services; use useDevice().',
};
const ICON_INDEX = { name: 'lucide-react-native', message: 'Import icons from src/theme/icons.' };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'src/services/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_INDEX], patterns: [DEV_IMPORTS, DEVICE_IMPORTS] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
    },
  },
  {
    files: ['index.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
]);
