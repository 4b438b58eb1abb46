const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import the layers after it, and none before it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/data', 'src/storage'];
const TEST_FILES = ['**/__tests__/**', 'src/testing/**', 'e2e/**', 'jest.setup.js'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: ['./app', './src', './index.ts'],
  from: ['./dev', './e2e', './src/testing'],
  message: 'Production code must not import stand-ins or test helpers.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'android',
    'ios',
    'server',
    'src/data/generated',
    'playwright-report',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and ESLint would parse every dependency to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Provide stand-ins from dev/.' },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        beforeEach: 'readonly',
        afterAll: 'readonly',
      },
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixtures call a parameter named `use`, which is not React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
