const {defineConfig, globalIgnores} = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');
const {readdirSync} = require('node:fs');
const path = require('node:path');

// A directory of src/ never imports from a layer listed before its own.
const LAYERS = [
  ['startup'],
  ['navigation'],
  ['screens'],
  ['components', 'redux'],
  ['catalogSync', 'backup'],
  ['api', 'database', 'device'],
  ['i18n', 'styles'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: layer.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      except: upperDirectory === 'navigation' ? ['./routes.ts'] : [],
    })),
);

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map((directory) => ({
  target: `./src/screens/${directory}`,
  from: './src/screens',
  except: [`./${directory}`],
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([callee.object.callee.object.name="Object"])';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: __dirname}},
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Loaded on the first online search instead of at app start.
      '@typescript-eslint/no-require-imports': ['error', {allow: ['^wtf_wikipedia$']}],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', {considerDefaultExhaustiveForUnions: true}],
      // Redux Toolkit types the functions of its listener API, which are meant to be destructured, as methods.
      '@typescript-eslint/unbound-method': 'off',
      // tsc already checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {target: ['./index.ts', './src'], from: ['./dev', './test', './scripts']},
            {target: './src/components', from: './src/redux', message: 'Shared components take props only.'},
            ...layerZones,
            ...screenZones,
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {name: 'zod', message: 'Import zod/v3: the main entry adds 0.5 MB of bytecode, with every locale.'},
        {name: 'date-fns', message: 'Import each function by its path, so that only it ships.'},
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'location', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE},
        {property: 'toSorted', message: HERMES_MESSAGE},
        {property: 'localeCompare', message: 'Slow on Hermes: compare normalized text instead.'},
      ],
      'no-restricted-syntax': ['error', {selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE}],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: ['react', 'react-*', 'expo', 'expo-*']}]},
  },
  {
    // Jest's matchers and mocks, and the Testing Library's element props, are typed as `any`.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
]);
