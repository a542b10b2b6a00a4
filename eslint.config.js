const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'domain',
  'constants',
  'locales',
];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: ['src/App.tsx', ...LAYERS.slice(0, index).map((upperLayer) => `src/${upperLayer}`)],
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'process', 'window', 'document'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'src', from: '.', except: ['src', 'node_modules'] },
            {
              target: ['src/components/common', 'src/components/charts'],
              from: ['src/store', 'src/hooks/useAppStore.ts'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|redux|@reduxjs|@?expo)([-/]|$)' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Pass the current time in as an argument.',
        },
      ],
    },
  },
]);
