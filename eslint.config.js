const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_LAYERS = ['app', 'components', 'contexts', 'lib', 'stores', 'domain'];
const TOOLING = ['dev', 'bench', 'e2e', 'scripts'];
const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'];

const folders = (names) => names.map((name) => `./${name}`);

const oneWayImports = [
  ...APP_LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: folders([...APP_LAYERS.slice(0, index), 'server', ...TOOLING]),
  })),
  { target: './server', from: folders([...APP_LAYERS.slice(0, -1), ...TOOLING]) },
  { target: './scripts', from: './dev' },
  { target: './components/shared', from: './components', except: ['./shared'] },
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache', 'android', 'ios', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc checks these, and they make ESLint parse every imported package.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: oneWayImports }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['e2e/support/**'],
    // Playwright reads a fixture's needs from this pattern, even if it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
  {
    files: ['app/**/*.tsx', 'components/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['axios', '@/lib/api/client'], message: 'Use a hook of lib/features.' }] },
      ],
    },
  },
]);
