const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const DEV_IMPORTS = { group: ['**/dev/**', '**/test/**'], message: 'Source must not import dev/ or test/.' };
const PLATFORM_IMPORTS = {
  group: ['react', 'react-*', 'expo', 'expo-*', '../*'],
  message: 'src/domain must not import React, Expo or another layer.',
};
const FEATURE_IMPORTS = { group: ['**/features/**'], message: 'Shared layers must not import a feature.' };

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['android', 'build', 'dist', '**/.expo', '**/target', 'src/db/migrations']),
  expoConfig,
  {
    // tsc checks imports; these rules parse every imported package a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
        { object: 'Platform', property: 'OS', message: 'The entry point injects what differs by platform.' },
        {
          object: 'process',
          property: 'env',
          message: 'The entry point injects what differs by environment.',
        },
      ],
    },
  },
  restrictImports(['src/**', 'index.tsx'], [DEV_IMPORTS]),
  restrictImports(['src/{db,services,ui}/**'], [DEV_IMPORTS, FEATURE_IMPORTS]),
  restrictImports(['src/domain/**'], [DEV_IMPORTS, PLATFORM_IMPORTS]),
]);
