const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const RELEASE_URL_SETTINGS = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
];

function assertReleaseSettings() {
  for (const name of RELEASE_URL_SETTINGS) {
    const value = process.env[name] ?? '';
    if (!/^https:\/\/\S+$/.test(value)) {
      throw new Error(`A release build needs ${name} to be an https:// URL; it is "${value}".`);
    }
  }
}

const config = getSentryExpoConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Gradle and Xcode both bundle through this hook, so one check stops either release build.
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  if (!options.dev) {
    assertReleaseSettings();
  }
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = config;
