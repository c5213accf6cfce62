const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const UI = ['screens', 'components', 'hooks', 'navigation', 'theme'];

/** Imports run one way: screens → store → services → domain. */
const forbid = (folder, ...above) => ({
  target: `./${folder}`,
  from: above.map((name) => `./src/${name}`),
});

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'server/**', 'scripts/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbid('src/domain', ...UI, 'store', 'services', 'contract'),
            forbid('src/contract', ...UI, 'store', 'services'),
            forbid('src/services', ...UI, 'store'),
            forbid('src/store', ...UI),
            forbid('src/components', 'screens'),
            forbid('server', ...UI, 'store', 'services'),
            { target: './src', from: ['./server', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      // Item names must never reach a log.
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import single icons: the barrel adds 2.6 MB.',
            },
          ],
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its destructured first argument, even an empty one.
  { files: ['e2e/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['src/{domain,contract}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo', 'expo-*', '@react*', 'node:*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The rules are handed the time.' },
      ],
    },
  },
]);
