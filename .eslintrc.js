const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@sentry/*',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-webview',
];
const BROWSER_ONLY_PACKAGES = ['react-dom', 'react-native-web'];
const BROWSER_GLOBALS = [
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const UI_DIRECTORIES = [
  'src/screens',
  'src/providers',
  'src/components',
  'src/libs/hooks',
];

// No module in `target` may import one in `from`.
const IMPORT_ZONES = [
  { target: ['src', 'index.js'], from: ['dev', 'test', 'e2e'] },
  { target: ['src/components', 'src/libs'], from: 'src/screens' },
  { target: 'src/services/*.ts', from: UI_DIRECTORIES },
  { target: 'src/libs/utils', from: [...UI_DIRECTORIES, 'src/services'] },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  ignorePatterns: [
    'build/',
    'server/',
    'src/api/',
    'playwright-report/',
    'test-results/',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
        'no-restricted-imports': [
          'error',
          { patterns: [...NATIVE_ONLY_PACKAGES, ...BROWSER_ONLY_PACKAGES] },
        ],
      },
    },
    {
      files: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: BROWSER_ONLY_PACKAGES }],
      },
    },
  ],
};
