import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import af from './src/i18n/af/common.json';
import en from './src/i18n/en/common.json';
import xh from './src/i18n/xh/common.json';
import zu from './src/i18n/zu/common.json';

const APPLICATION_ID = 'org.qapha.app';
const BRAND_COLOR = '#2D5AF0';
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1);

/** Declared by the project template or by a library's manifest, and not used by the app. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const locales = {
  en: { ios: en.systemPrompts },
  zu: { ios: zu.systemPrompts },
  xh: { ios: xh.systemPrompts },
  af: { ios: af.systemPrompts },
};

const config: ExpoConfig = {
  name: 'Qapha',
  slug: 'qapha',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  extra: { hasAndroidMapKey: Boolean(process.env.ANDROID_MAPS_API_KEY) },
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      ...en.systemPrompts,
      // Local networking lets a development build reach the server on the developer's computer.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    googleServicesFile: process.env.ANDROID_PUSH_CONFIG_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    './plugins/withAndroidPrivacy',
    './plugins/withIosPrivacy',
  ],
};

export default config;
