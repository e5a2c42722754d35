import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/e2e/**'];
const PRODUCTION_PATHS = [
  './domain',
  './server/src',
  './client/index.ts',
  './client/app',
  './client/components',
  './client/constants',
  './client/features',
  './client/patient-app',
  './client/shared',
];

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/test-results/',
      '**/playwright-report/',
      '**/expo-env.d.ts',
    ],
  },
  eslint.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { import: importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': { typescript: { project: 'client/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'no-console': ['error', { allow: ['info', 'warn', 'error'] }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './domain', from: ['./client', './server'] },
            { target: './client', from: './server' },
            { target: './server', from: './client' },
            { target: PRODUCTION_PATHS, from: ['./client/dev', './server/dev'] },
          ],
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    ignores: ['client/e2e/**'],
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: ['**/*.{js,cjs}', ...TEST_FILES],
    languageOptions: {
      globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
