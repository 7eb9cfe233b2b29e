import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Forbids `files` to import from dev/, test/, bench/ and the given top-level directories. */
function restrictImports(files, directories) {
  const forbidden = ['dev', 'test', 'bench', ...directories];
  const pattern = {
    regex: `^(\\.\\.?/)+(${forbidden.join('|')})/`,
    message: `This layer must not import from: ${forbidden.join(', ')}.`,
  };
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [pattern]}]},
  };
}

const PHONE_RUNTIME_MESSAGE =
  'Missing or incomplete in Hermes or React Native, although browsers and Jest have it.';
const NON_PORTABLE_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'window',
];
const NON_PORTABLE_METHODS = [
  'findLast',
  'findLastIndex',
  'isWellFormed',
  'toLocaleDateString',
  'toLocaleString',
  'toLocaleTimeString',
  'toReversed',
  'toSorted',
  'toSpliced',
  'toWellFormed',
];
const NON_PORTABLE_STATIC_MEMBERS = [
  'Array.fromAsync',
  'Intl.DateTimeFormat',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
];

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...NON_PORTABLE_GLOBALS.map(name => ({
      name,
      message: PHONE_RUNTIME_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...NON_PORTABLE_METHODS.map(property => ({
      property,
      message: PHONE_RUNTIME_MESSAGE,
    })),
    ...NON_PORTABLE_STATIC_MEMBERS.map(member => {
      const [object, property] = member.split('.');
      return {object, property, message: PHONE_RUNTIME_MESSAGE};
    }),
  ],
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      name: 'react-native-gifted-charts',
      message:
        'Import dist/<Chart>. Metro resolves the root to the unpatched src/, which throws without a native gradient package.',
    },
  ],
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    'android/',
    'ios/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: {globals: globals.node},
    plugins: {'react-hooks': reactHooks},
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', '{src,device,backoffice,dev}/**/*.{ts,tsx}'],
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*.js', '.*.js', 'test/**'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['test/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-non-null-assertion': 'off'},
  },
  {
    files: ['{src,device,backoffice/src}/**/*.tsx'],
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{3,8}\\b|rgba?\\(/]',
          message: 'Take colours from the theme module.',
        },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,device,core/src}/**/*.{ts,tsx}'],
    rules: phoneRuntimeRules,
  },
  restrictImports(['index.js', 'device/**'], ['server', 'backoffice']),
  restrictImports(['App.tsx', 'src/**'], ['device', 'server', 'backoffice']),
  restrictImports(['core/**'], ['src', 'device', 'server', 'backoffice']),
  restrictImports(['server/**'], ['device', 'backoffice']),
  restrictImports(['server/src/**'], ['adapters', 'device', 'backoffice']),
  restrictImports(['backoffice/**'], ['device', 'server']),
  {
    files: ['test/simulation/model/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!node:|\\./\\w+$)',
              message:
                'The independent model imports only its own files and Node modules.',
            },
          ],
        },
      ],
      'no-restricted-syntax': ['error', 'ImportExpression'],
      '@typescript-eslint/no-require-imports': 'error',
    },
  },
);
