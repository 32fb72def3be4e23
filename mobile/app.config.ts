import type { ExpoConfig } from 'expo/config';

import palette from './constants/palette.json';
import permissionTexts from './locales/permissions.json';

// This file runs in Node, whose types the app does not load.
declare const require: { resolve(id: string): string };

const bundleIdentifier = process.env.APPLE_BUNDLE_ID || 'com.example.foodtrainingtracker';
const androidPackage = process.env.ANDROID_PACKAGE || bundleIdentifier.replaceAll('-', '_');
const appGroup = process.env.APPLE_APP_GROUP || `group.${bundleIdentifier}`;

const HEALTH_PERMISSIONS = [
  'WRITE_NUTRITION',
  'WRITE_WEIGHT',
  'WRITE_EXERCISE',
  'READ_STEPS',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_EXERCISE',
];

// Room for ten years of diary and conversation.
const ANDROID_STORAGE_MB = 512;

// Notifee ships its Android library as a Maven folder inside its package.
const notifeeRepository = require
  .resolve('@notifee/react-native/package.json')
  .replace('package.json', 'android/libs');

const config: ExpoConfig = {
  name: 'Food Training Tracker',
  slug: 'food-training-tracker',
  version: '1.0.0',
  scheme: 'foodtrainingtracker',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([locale, texts]) => [
      locale,
      { ios: { ...texts, NSCalendarsUsageDescription: texts.NSCalendarsFullAccessUsageDescription } },
    ]),
  ),
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    // Sign in with Apple runs in the browser and in-app purchase comes with every App ID, so neither is here.
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    // The plugins below keep a permission text that is already set.
    infoPlist: {
      ...permissionTexts.en,
      NSCalendarsUsageDescription: permissionTexts.en.NSCalendarsFullAccessUsageDescription,
      AppGroup: appGroup,
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: androidPackage,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: palette.light.action,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      ...HEALTH_PERMISSIONS.map((name) => `android.permission.health.${name}`),
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { appGroup },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { minSdkVersion: 26, extraMavenRepos: [notifeeRepository] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: palette.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: palette.dark.page },
      },
    ],
    ['./plugins/with-storage-size', { megabytes: ANDROID_STORAGE_MB }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-calendar', { remindersPermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: permissionTexts.en.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: permissionTexts.en.NSHealthUpdateUsageDescription,
      },
    ],
    'react-native-health-connect',
    '@bacons/apple-targets',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-iap',
    'expo-image-picker',
    'expo-navigation-bar',
    'expo-sharing',
    'expo-speech-recognition',
    'expo-web-browser',
  ],
};

// The plugins only change the native projects, and would warn about Xcode during a browser build.
export default process.env.BROWSER_BUILD ? { ...config, plugins: [] } : config;
