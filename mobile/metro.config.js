const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Fails the build, instead of producing an app that `resolveApiUrl` stops at launch.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build: ${apiUrl}`);
}

// Expo's default configuration, plus the debug ids that match a crash report to its source map.
module.exports = getSentryExpoConfig(module.path, { includeWebReplay: false });
