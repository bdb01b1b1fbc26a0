const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function restrictImports(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@/dev/*', '@/test/*'], message: 'Production code imports no dev code.' },
            { group, message },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['server', 'dist', 'android', 'ios', '**/.expo', 'lib/api/generated'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  restrictImports(['app/*/**'], ['@/app/*'], 'A flow reaches another flow by navigation only.'),
  restrictImports(['components/**', 'hooks/**'], ['@/app/*'], 'Shared code imports no flow.'),
  restrictImports(
    ['lib/**'],
    ['@/app/*', '@/components/*', '@/hooks/*'],
    'lib imports no user interface code.',
  ),
]);
