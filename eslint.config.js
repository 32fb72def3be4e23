import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const TESTS = ['**/__tests__/**', '**/*.test.{ts,tsx}'];

const MISSING_ON_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
].map((member) => ({ ...member, message: 'Hermes, the phone’s engine, does not have it.' }));

const REGEX_FLAG_V = { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not have the v flag.' };

const COLOUR = String.raw`/#[0-9a-fA-F]{3,8}\b|\b(rgb|hsl)a?\(|(^|color: *)(white|black|red|green|blue|gr[ae]y|yellow|orange)(;|$)/`;
const COLOUR_LITERALS = [`Literal[value=${COLOUR}]`, `TemplateElement[value.raw=${COLOUR}]`].map(
  (selector) => ({
    selector,
    message: 'Colours live in constants/palette.json. Read them from the theme.',
  }),
);

function mayNotImport(workspace, group, paths = []) {
  return {
    files: [`${workspace}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths, patterns: [{ group, message: `${workspace} may not import this.` }] },
      ],
    },
  };
}

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', 'mobile/ios', 'mobile/android', 'mobile/public'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript checks these, and knows the workspaces' aliases and platform suffixes.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  mayNotImport('core', [
    '@tracker/server/*',
    '@tracker/mobile/*',
    '**/server/src/**',
    '**/mobile/**',
    'node:*',
    'react',
    'react-native',
    'expo*',
  ]),
  mayNotImport('server', [
    '@tracker/mobile/*',
    '**/mobile/**',
    '**/core/src/**',
    'react',
    'react-native',
    'expo*',
  ]),
  mayNotImport(
    'mobile',
    ['@tracker/server/*', '**/server/src/**', '**/core/src/**'],
    [
      {
        name: 'react-native',
        importNames: ['Alert', 'Button', 'TouchableOpacity', 'TouchableHighlight'],
        message: 'Use Tap, Button or Sheet, which are themed and labelled.',
      },
    ],
  ),
  {
    files: ['core/**', 'mobile/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', REGEX_FLAG_V],
    },
  },
  {
    files: ['mobile/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', REGEX_FLAG_V, ...COLOUR_LITERALS] },
  },
]);
