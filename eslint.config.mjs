import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (target, from, message) => ({ target, from, message });

const importDirections = [
  forbid('./rules', ['./server', './mobile'], 'Rules import nothing from either side.'),
  forbid('./server', './mobile', 'The server shares code with the app only through rules/.'),
  forbid('./mobile', './server', 'The app shares code with the server only through rules/.'),
  forbid('./server/wallet', ['./server/rewards', './server/orders'], 'orders → rewards → wallet.'),
  forbid('./server/rewards', './server/orders', 'orders → rewards → wallet.'),
  forbid('./server/catalogue', './server/orders', 'orders → catalogue.'),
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
