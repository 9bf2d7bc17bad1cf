// Dates are asserted as a user in the UK sees them.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/test/support/SvgMock.tsx' },
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@sentry|uuid)/)',
  ],
  clearMocks: true,
  // The first test of a file also transforms React Native's lazy imports.
  testTimeout: 60_000,
};
