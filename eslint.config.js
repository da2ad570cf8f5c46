const expo = require('eslint-config-expo/flat');
const {defineConfig} = require('eslint/config');

// A folder imports only from the folders after it.
const layers = [
  'navigation',
  'hooks',
  'contexts',
  'redux',
  'markdown',
  'components',
  'apis',
  'device',
  'theme',
  'domain',
];
const screens = 'src/navigation/screens';
const tests = [
  '**/*.test.{ts,tsx}',
  'test/**',
  'e2e/**',
  'bench/**',
  'phone/**',
];

module.exports = defineConfig([
  {ignores: ['dist', '.expo', 'android', 'ios', '**/*.generated.ts']},
  expo,
  {
    settings: {
      'import/resolver': {typescript: {}},
      'import/ignore': ['node_modules'],
    },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      // The compiler checks these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layers.slice(1).map((layer, index) => ({
              target: `src/${layer}`,
              from: layers.slice(0, index + 1).map(above => `src/${above}`),
            })),
            {target: `${screens}/files`, from: `${screens}/thread`},
            {target: `${screens}/thread`, from: `${screens}/files`},
            {
              target: 'src/navigation/conversation',
              from: [`${screens}/files`, `${screens}/thread`],
            },
            {target: 'src', from: ['server', 'standin', 'test']},
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ObjectExpression > Property[key.name=/^(font[A-Z].*|lineHeight|letterSpacing|textDecorationLine|textTransform)$/]:not([key.name="fontScale"])',
          message: 'Take text styles from src/theme/type.ts.',
        },
        {
          selector:
            'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i], Property[key.name=/Color$/] > Literal.value',
          message: 'Take colours from src/theme/colors.ts.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'test/**/*.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
  },
  // Playwright's `use` is not a React hook.
  {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
]);
