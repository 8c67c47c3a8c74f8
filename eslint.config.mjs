import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { createBoundaryRule } from './scripts/eslintBoundaryRule.mjs';

/** A feature imports only from earlier tiers. */
const FEATURE_TIERS = [
  ['settings', 'projects', 'optics'],
  ['coverage', 'cabling'],
  ['cameras', 'equipment', 'placement'],
  ['checks', 'drawing'],
  ['plan-import', 'calibration', 'report', 'backup'],
  ['editor'],
];

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const restrict = (message, key, names) => names.map((name) => ({ [key]: name, message }));

// prettier-ignore
const restrictedGlobals = [
  ...restrict(MISSING_IN_HERMES, 'name', [
    'TextDecoder', 'structuredClone', 'Worker', 'WebAssembly', 'crypto', 'FinalizationRegistry',
  ]),
  ...restrict('The app makes no network request.', 'name', [
    'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource',
  ]),
  ...restrict('A phone has no DOM and no Node API.', 'name', [
    'window', 'document', 'navigator', 'localStorage', 'indexedDB', 'Buffer', 'process',
  ]),
];

// prettier-ignore
const restrictedProperties = [
  ...restrict(MISSING_IN_HERMES, 'property', ['toSorted', 'fromAsync']),
  ...restrict(MISSING_IN_HERMES, 'property', [
    'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale',
  ]).map((entry) => ({ ...entry, object: 'Intl' })),
];

export default [
  { ignores: ['android', 'ios', 'output', 'vendor'] },
  javascript.configs.recommended,
  ...typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: ['error', 'smart'],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', 'test/**', '**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    plugins: { sightcone: { rules: { boundaries: createBoundaryRule(FEATURE_TIERS) } } },
    rules: {
      'sightcone/boundaries': 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', ...restrictedGlobals],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'src/ is written for the phone. Browser code belongs in dev/.',
        },
      ],
    },
  },
];
