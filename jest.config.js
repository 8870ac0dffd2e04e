module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'tests'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/tests/e2e/', '/tests/integration/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./tests/support/setup.ts'],
  // These packages ship untranspiled source or ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@maplibre|@exodus|expo|geodesy|magvar|saxen|suncalc|standard-navigation|uuid))',
  ],
  testTimeout: 120_000,
};
