const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const PRODUCTION_PATHS = [...LAYERS, 'constants', 'modules', 'widgets', 'index.ts', 'root.tsx'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports point down: ${LAYERS.join(' -> ')}.`,
}));
const toolingZone = {
  target: PRODUCTION_PATHS,
  from: TOOLING_DIRECTORIES,
  message: 'Production code imports nothing from dev/, test/ or bench/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, toolingZone] }],
      // TypeScript already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|@react-native|jotai|node:|@/)', message: 'lib/ is pure TypeScript.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take `createId` as a parameter.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    // `jest.mock` factories need `require`.
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
