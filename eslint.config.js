const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only the directories listed for it, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['src/components', 'src/hooks', 'src/validation', 'src/utils', 'src/constants', 'core'],
  'src/components': ['src/hooks', 'src/validation', 'src/utils', 'src/constants', 'core'],
  'src/hooks': ['src/services', 'src/store', 'src/validation', 'src/utils', 'src/constants', 'core'],
  'src/services': ['src/store', 'src/utils', 'src/constants', 'core'],
  'src/store': ['core'],
  'src/validation': ['src/utils', 'src/constants', 'core'],
  'src/utils': ['src/constants', 'core'],
  'src/constants': ['core'],
  server: ['core'],
  core: [],
};
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: layer,
  from: [...Object.keys(ALLOWED_IMPORTS), ...UNSHIPPED_DIRECTORIES].filter(
    (other) => other !== layer && !allowed.includes(other)
  ),
  message: 'See the layer table in docs/architecture.md.',
}));

const RESTRICTED_PACKAGE_ROOTS = [
  { name: 'lodash', message: 'Import single functions, such as lodash/sortBy.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'index.tsx', from: UNSHIPPED_DIRECTORIES }] },
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGE_ROOTS }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src,core}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({ property, message: 'Hermes lacks this.' })),
        ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks this.',
        })),
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_PACKAGE_ROOTS,
          patterns: [{ regex: '^(react|expo(-|$)|node:|pg$|drizzle)', message: 'core/ has no React, SQL or I/O.' }],
        },
      ],
    },
  },
  { files: ['**/*.test.*'], rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
