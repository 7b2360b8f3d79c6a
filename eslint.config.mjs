import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'server/',
    'e2e/test-results/',
    'api-types/src/generated.ts',
  ]),
  expoConfig,
  {
    rules: {
      // The type checker and the bundlers already resolve every import, workspace aliases included.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**', 'console/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: ['@qapha/dev', '@qapha/preview', '**/dev/**'] },
      ],
    },
  },
]);
