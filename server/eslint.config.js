import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['dist']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 250],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'max-lines-per-function': ['error', 40],
      'no-restricted-imports': [
        'error',
        {patterns: [{regex: '(^|/)(dev|test|bench|scripts)/', message: 'Production code imports only from src/.'}]},
      ],
    },
  },
  {
    files: ['**/*.test.ts', 'test/**', 'eslint.config.js'],
    extends: [typescript.configs.disableTypeChecked],
  },
);
