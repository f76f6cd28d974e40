import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const SOURCE = [
  '{shared,server,mobile}/src/**/*.{ts,tsx}',
  'mobile/{App.tsx,index.ts}',
  '{scripts,bench}/**/*.ts',
];

/** The app's folders from top to bottom. None imports from a row above its own. */
const APP_LAYERS = [
  ['screens', 'navigation'],
  ['viewer'],
  ['components', 'hooks'],
  ['store', 'library', 'meeting', 'documents'],
  ['api', 'platform', 'device'],
].map((layer) => layer.map((folder) => `mobile/src/${folder}`));

const zones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: see APP_LAYERS in eslint.config.js.',
  })),
  { target: 'shared/src', from: ['server', 'mobile', 'testkit'] },
  { target: 'server/src', from: ['mobile', 'testkit'] },
  { target: 'mobile/src', from: ['server', 'testkit'] },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/{ios,android}/', 'test-results/', 'data/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="waitForTimeout"]',
          message: 'Wait for what should happen, not for a fixed time.',
        },
        {
          selector:
            'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip)$/]',
          message: 'Every test runs.',
        },
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'On a tablet, a space outside a Text is an error.',
        },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: SOURCE,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // A twin keeps its interface's Promise even where its library answers at once.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(lucide-react-native|es-toolkit(/[a-z]+)?)$',
              message: 'Import icons and helpers singly: an index brings all of them along.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { console: 'readonly', process: 'readonly', URL: 'readonly' } },
  },
  {
    // Metro, Babel and Jest load their configuration and mocks with require().
    files: ['mobile/*.js', 'mobile/plugins/**', 'mobile/tests/native/**'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/public/*.js'],
    languageOptions: {
      sourceType: 'script',
      globals: { window: 'readonly', document: 'readonly', navigator: 'readonly' },
    },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { caughtErrors: 'none' }] },
  },
  { files: ['mobile/**/*.{ts,tsx}'], languageOptions: { sourceType: 'module' } },
);
