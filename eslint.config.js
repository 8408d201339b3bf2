const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');

const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-status-bar',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  '@react-native-google-signin/*',
  'react-native-google-mobile-ads',
  'react-native-view-shot',
];

// A zone forbids its `target` to import `from`.
const IMPORT_ZONES = [
  { target: ['./src', './index.js'], from: ['./dev', './test'] },
  { target: './dev', from: './test' },
  { target: './src/utils', from: './src', except: ['./utils'] },
  { target: './src/services', from: './src', except: ['./services', './utils'] },
  { target: './src/components', from: ['./src/screens', './src/routes'] },
  { target: './src/screens', from: './src/routes' },
  { target: './src/screens/**', from: './src/screens/**/*Screen.js' },
  {
    target: ['./src/App.js', './src/!(services)/**', './src/services/!(adapters)/**/*.js'],
    from: './src/services/adapters',
    message: 'Call useServices() instead.',
  },
];

// The browser preview and Jest have these, so only a phone would show the failure.
const INTL_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
].map((property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }));

const NODE_GLOBALS = { __dirname: 'readonly', Buffer: 'readonly' };

module.exports = defineConfig([
  globalIgnores(['android', 'build', 'ios', 'server', 'test-results', '**/.expo', '**/*.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          // Siblings follow parents in the same block.
          pathGroups: [{ pattern: './**', group: 'sibling', position: 'after' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
    // Packages are not parsed for their exports: many are Flow, and it triples the run time.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', ...INTL_MISSING_IN_HERMES] },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
            {
              name: 'react-native',
              importNames: ['Alert', 'AppState', 'I18nManager', 'Linking', 'Share'],
              message: 'Call useServices(), or use a Sheet.',
            },
          ],
          patterns: [{ group: DEVICE_LIBRARIES, message: 'Only services/adapters imports this.' }],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '.ci/**', 'config/**', 'dev/**', 'test/**'],
    languageOptions: { globals: NODE_GLOBALS },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**', 'test/screenshots/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
