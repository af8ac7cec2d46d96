import reactNativeConfig from '@react-native/eslint-config/flat';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  'newlines-between': 'always',
  alphabetize: {order: 'asc', caseInsensitive: true},
  named: {import: true, types: 'types-last'},
};

const LAYER_BOUNDARIES = [
  {target: 'src/shared', from: ['src/entities', 'src/features', 'src/app']},
  {target: 'src/native', from: ['src/entities', 'src/features', 'src/app']},
  {target: 'src/entities', from: ['src/features', 'src/app']},
  {target: 'src/features', from: 'src/app'},
].map(zone => ({...zone, message: 'Imports go one way: app → features → entities → shared, and native → shared.'}));

const NATIVE_BOUNDARY = {
  target: ['src/app', 'src/features', 'src/entities', 'src/shared', 'dev'],
  from: 'src/native',
  message: 'Only index.js imports the native adapters. Use the interface in src/shared/services.',
};

const RELEASE_BOUNDARY = {
  target: ['src', 'index.js'],
  from: ['dev', 'e2e', 'server'],
  message: 'The release bundle contains no development or server code.',
};

const STYLE_OBJECT =
  ':matches(VariableDeclarator[id.name=/styles?$/i], CallExpression[callee.name=/styles?$/i], JSXAttribute[name.name=/style$/i]) ObjectExpression';

const PHYSICAL_DIRECTION_SYNTAX = [
  'ObjectExpression > Property[key.name=/^(margin|padding|border).*(Left|Right)/]',
  `${STYLE_OBJECT} > Property[key.name=/^(left|right)$/]`,
].map(selector => ({selector, message: 'Use start or end, so that the layout is mirrored in Arabic.'}));

const LETTER_PATTERN = String.raw`/\p{Letter}/u`;
const TEXT_LITERAL = `Literal[value=${LETTER_PATTERN}][value=type(string)]`;
const TEXT_PROP = 'JSXAttribute[name.name=/^(alt|placeholder|text|body)$|(label|hint|title|message|description)$/i]';
const TEXT_EXPRESSION = `:matches(JSXElement, JSXFragment, ${TEXT_PROP}) > JSXExpressionContainer`;

const UNTRANSLATED_TEXT_SYNTAX = [
  `JSXText[value=${LETTER_PATTERN}]`,
  `${TEXT_PROP} > ${TEXT_LITERAL}`,
  `${TEXT_EXPRESSION} > ${TEXT_LITERAL}`,
  `${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
  `${TEXT_EXPRESSION} > TemplateLiteral > TemplateElement[value.cooked=${LETTER_PATTERN}]`,
].map(selector => ({selector, message: 'Text that the courier reads comes from the translations. Use t().'}));

export default defineConfig(
  // server/ has its own ESLint version and configuration.
  globalIgnores(['android', 'ios', 'server', 'build', 'coverage', 'test-results', 'src/shared/api/generated.ts']),
  reactNativeConfig,
  {
    name: 'all code',
    plugins: {'import-x': importX},
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/internal-regex': '^@/',
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/order': ['error', IMPORT_ORDER],
    },
  },
  {
    name: 'Node scripts',
    files: ['**/*.mjs'],
    languageOptions: {globals: globals.node},
  },
  {
    name: 'Jest setup',
    files: ['jest.setup.js'],
    languageOptions: {globals: globals.jest},
  },
  {
    name: 'TypeScript',
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    name: 'type-checked source',
    files: ['{src,dev/fakes,dev/preview}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    name: 'import boundaries',
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: [...LAYER_BOUNDARIES, NATIVE_BOUNDARY, RELEASE_BOUNDARY]},
      ],
    },
  },
  {
    name: 'app source',
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...PHYSICAL_DIRECTION_SYNTAX, ...UNTRANSLATED_TEXT_SYNTAX],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The package root bundles every icon. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
);
