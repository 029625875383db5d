import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

// A folder imports only from those after it.
const LAYERS = [
  'app',
  'features',
  'study',
  'ui',
  'state',
  'sync',
  'storage',
  'course',
  'device',
  'data',
  'domain',
];
const FEATURES = readdirSync(new URL('src/features', import.meta.url));
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

const zone = (target, from, message) => ({ target, from, message });
const inSrc = folders => folders.map(folder => `src/${folder}`);
const zones = [
  ...LAYERS.slice(1).map((layer, index) =>
    zone(`src/${layer}`, inSrc(LAYERS.slice(0, index + 1)), 'This import goes up the layers.'),
  ),
  ...FEATURES.map(feature => ({
    ...zone(`src/features/${feature}`, 'src/features', 'One feature navigates to another.'),
    except: [`./${feature}`],
  })),
  zone(
    'src/ui',
    inSrc(['state', 'sync', 'storage', 'course']),
    'ui knows domain types, never state.',
  ),
  zone(
    inSrc(['features', 'study']),
    inSrc(['sync', 'storage', 'course']),
    'Screens go through state.',
  ),
  zone(
    'src',
    ['stand-in', 'web', 'bench', 'tools', 'testing'],
    'This must stay out of phone bundles.',
  ),
  zone('stand-in', 'src', 'The stand-in shares no logic with the app, so that it can disagree.'),
];

const notOnHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'fromAsync'].map(property => ({ property })),
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(rule => ({ ...rule, message: 'Hermes lacks this.' }));
const regexVFlag = { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' };
const impure = 'The domain has no clock or randomness: take them as arguments.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'test-results', 'playwright-report', '**/generated']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['e2e/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,stand-in,web,bench,tools}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules', 'generated'],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', '**/*.worker.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'URL',
        'URLSearchParams',
        'Temporal',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
        'process',
      ],
      'no-restricted-properties': ['error', ...notOnHermes],
      'no-restricted-syntax': ['error', regexVFlag],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'zustand'] }],
      'no-restricted-properties': [
        'error',
        ...notOnHermes,
        { object: 'Date', property: 'now', message: impure },
        { object: 'Math', property: 'random', message: impure },
      ],
      'no-restricted-syntax': [
        'error',
        regexVFlag,
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: impure },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
