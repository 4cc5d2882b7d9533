import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import permissionTexts from './plugins/permission-texts.json';

/** Names the app in both stores, and its iCloud container. Change it to one that you own. */
const BUNDLE_ID = 'app.dolljournal';

/** A free Apple account cannot sign for iCloud: build with ICLOUD=off. */
const hasICloud = process.env.ICLOUD !== 'off';

const PAGE = { light: '#FBF7F4', dark: '#1B1619' };

const config: ExpoConfig = {
  name: 'Doll Journal',
  slug: 'doll-journal',
  scheme: 'dolljournal',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    infoPlist: permissionTexts.en,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#F8E6EC' },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', bundler: 'metro' },
  extra: { feedbackAddress: process.env.FEEDBACK_ADDRESS ?? '', hasICloud },
  plugins: [
    './plugins/without-push.js',
    './plugins/android-backup.js',
    './plugins/lasting-activity.js',
    // Without scenes, an app built with Xcode 27 crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-router',
    'expo-sqlite',
    'expo-mail-composer',
    ...(hasICloud ? ['react-native-cloud-storage'] : []),
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#A63D62' }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 240,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
  ],
};

export default config;
