import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (target, from, message) => ({ target, from, message });

// From the bottom up, so that no two areas can depend on each other.
const SERVER_AREAS = [
  'db',
  'http',
  'gateways',
  'staff',
  'notifications',
  'wallet',
  'media',
  'catalogue',
  'rewards',
  'settings',
  'pages',
  'invoices',
  'payments',
  'orders',
  'support',
  'sellers',
  'accounts',
  'membership',
  'reports',
  'console',
  'audit',
];

const importDirections = [
  forbid('./rules', ['./server', './mobile'], 'Rules import nothing from either side.'),
  forbid('./server', './mobile', 'The server shares code with the app only through rules/.'),
  forbid('./mobile', './server', 'The app shares code with the server only through rules/.'),
  ...SERVER_AREAS.slice(0, -1).map((area, at) =>
    forbid(
      `./server/${area}/**/!(*.test).js`,
      SERVER_AREAS.slice(at + 1).map((above) => `./server/${above}`),
      'An area imports only those before it in SERVER_AREAS.',
    ),
  ),
  forbid(
    './server/!(demo|testing)/**/!(*.test).js',
    './server/demo',
    'Production never imports the demo.',
  ),
];

export default [
  { ignores: ['dist/', '.expo/', '.data/', 'android/', 'ios/', 'coverage/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: importDirections }],
    },
  },
  {
    ignores: ['mobile/**', 'rules/**/!(*.test).js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['rules/**', 'server/**'],
    ignores: ['**/*.test.js', 'server/clock.js', 'server/testing/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the injected clock.',
        },
      ],
    },
  },
  {
    files: ['mobile/**', 'index.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: false,
        requestAnimationFrame: false,
        cancelAnimationFrame: false,
        process: false,
        require: false,
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['mobile/device/**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.test.js', 'mobile/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node, shop: false, arrange: false } },
  },
];
