import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DOMAIN = 'packages/domain/src/**';
const SYNC = 'packages/sync/src/**';
const APP = 'apps/mobile/src/**';
const WEB_TWINS = 'apps/mobile/src/**/*.web.{ts,tsx}';
const TYPED_SOURCE = ['{apps,packages}/*/src/**/*.{ts,tsx}', '{scripts,demo,e2e/support,e2e/screens}/**/*.ts'];

const NODE = { regex: `^(node:.*|${builtinModules.join('|')})$`, message: 'This code runs where Node does not.' };
const USER_INTERFACE = {
  regex: '^@?(react|expo)([-/]|$)',
  message: 'Only the app imports React and Expo; pass in what is needed.',
};
const ANOTHER_WORKSPACE_BY_PATH = {
  regex: '^(\\.\\./)+(apps/|packages/)?(mobile|server|bridge|sync|domain)/(src|test)(/|$)',
  message: 'Import another workspace by its package name.',
};

function importsOnly(workspaces, ...forbidden) {
  const others = {
    regex: `^@clinic-photos/(?!(${workspaces.join('|')})(/pictures)?$)`,
    message: 'Imports run one way: mobile, bridge → sync → domain ← server.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [others, ANOTHER_WORKSPACE_BY_PATH, ...forbidden] }] };
}

/** The server's groups. Each may import those before it, and none after it. */
const SERVER_GROUPS = [
  'runtime',
  'storage',
  'http',
  'features/accounts',
  'features/files',
  'features/charts',
  'features/oversight',
  'commands',
];
const SERVER_RUNS_ONE_WAY = SERVER_GROUPS.map((group, rank) => {
  const later = SERVER_GROUPS.slice(rank + 1).map((name) => name.replace('features/', ''));
  const closed = group.startsWith('features/') ? later : [...later, 'features'];
  const upwards = {
    regex: `^(\\.\\./)+(features/)?(${closed.join('|')})/`,
    message: `The server's imports run one way: ${SERVER_GROUPS.toReversed().join(' → ')}.`,
  };
  return { files: [`apps/server/src/${group}/**`], rules: importsOnly(['domain'], USER_INTERFACE, upwards) };
}).slice(0, -1);

const message = 'Hermes, the phone’s JavaScript engine, lacks this.';
const MISSING_IN_HERMES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'WebAssembly', 'Buffer', 'SharedArrayBuffer', 'Atomics'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'AbortSignal.any',
      'AbortSignal.timeout',
      'Intl.Segmenter',
      'Intl.RelativeTimeFormat',
      'Intl.ListFormat',
      'Intl.PluralRules',
      'globalThis.crypto',
    ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message })),
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'screenshots', 'apps/mobile/{ios,android,public}']),
  js.configs.recommended,
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc checks these too, and they parse every imported package again.
    rules: Object.fromEntries(
      ['no-unresolved', 'named', 'namespace', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  // Jest hoists its mock factories above the imports.
  { files: ['apps/mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TYPED_SOURCE,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // An adapter that wraps a synchronous call is async so that its errors reject.
      '@typescript-eslint/require-await': 'off',
      // Hooks and ports hand out plain functions, which this rule takes for methods.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: [DOMAIN], rules: importsOnly([], NODE, USER_INTERFACE) },
  { files: [SYNC], rules: importsOnly(['domain'], NODE, USER_INTERFACE) },
  { files: [APP], rules: importsOnly(['domain', 'sync'], NODE) },
  { files: ['apps/server/src/**'], rules: importsOnly(['domain'], USER_INTERFACE) },
  SERVER_RUNS_ONE_WAY,
  { files: ['apps/bridge/src/**'], rules: importsOnly(['domain', 'sync/transport'], USER_INTERFACE) },
  { files: ['apps/server/src/commands/bridge.ts'], rules: importsOnly(['bridge'], USER_INTERFACE) },
  { files: [DOMAIN, SYNC, APP], ignores: [WEB_TWINS, 'apps/mobile/src/platform/web/**'], rules: MISSING_IN_HERMES },
  {
    files: ['{apps,packages}/*/src/**/*.{web,native,ios,android}.{ts,tsx}'],
    ignores: ['apps/mobile/src/platform/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Platform twins live only in apps/mobile/src/platform.' },
      ],
    },
  },
);
