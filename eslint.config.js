const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/__tests__/**'];

/** From top to bottom. A layer imports only from itself and from the layers below it. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['theme'],
  ['services', 'store'],
  ['i18n', 'database'],
  ['utils'],
  ['constants'],
];

const toPaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  // Screens need the route types, which import nothing of the app.
  from: toPaths(LAYERS.slice(0, index + 1).flat()).flatMap((path) =>
    path === './src/navigation' ? ['./src/navigation/RootNavigator.tsx', './src/navigation/TabBar.tsx'] : [path],
  ),
  message: 'Imports point downward; see docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['build/', 'dev/dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          'newlines-between': 'always',
        },
      ],
      'max-lines': ['error', { max: 300 }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test'],
              message: 'The app must work without dev/ and test/.',
            },
            { target: toPaths(LAYERS.flat()), from: './src/device', message: 'Only entry points import src/device/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{services,store,database,utils,constants,i18n}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', '@react-*', 'expo', 'expo-*'],
              message: 'This layer also runs under Node, with no React tree.',
            },
          ],
        },
      ],
    },
  },
]);
