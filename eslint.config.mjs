import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    'build',
    'coverage',
    'test-results',
    'playwright-report',
    'src/types/api.ts',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        console: 'readonly',
        module: 'writable',
        process: 'readonly',
        require: 'readonly',
      },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'eqeqeq': ['error', 'smart'],
      'max-lines': ['error', 400],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Props and services declare callbacks as methods; none uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    // Playwright fixtures take a `use` callback, which is not a React hook.
    ignores: ['test/e2e/**', 'test/screenshots/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.{1,2}/)+(dev|test)(/|$)',
              message: 'Production code must not import from dev/ or test/.',
            },
            {
              regex: '^(zod(?!/v3$)(/.*)?|@hookform/resolvers/zod)$',
              message:
                'Use zod/v3 with @hookform/resolvers/standard-schema; the other entry points add 0.5 MB of bytecode.',
            },
            {
              regex: '^lucide-react-native$',
              allowTypeImports: true,
              message:
                'Import from lucide-react-native/icons/<name>; the index bundles every icon.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/console.tsx', 'src/services/browser/**', '**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
    },
  }
);
