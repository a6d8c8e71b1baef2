const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

module.exports = [
  { ignores: ['.cache/', 'android/', 'ios/', 'server/', '**/build/', '**/*.generated.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.mts'],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      'no-undef': 'off',
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'The index adds 2.3 MB. Import lucide-react-native/icons/<name>.',
              allowTypeImports: true,
            },
          ],
          patterns: [
            { group: ['**/dev/**', '**/test/**'], message: 'Fakes are passed in as `platform`.' },
          ],
        },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['*.config.js', 'scripts/**', 'e2e/**'], languageOptions: { globals: globals.node } },
];
