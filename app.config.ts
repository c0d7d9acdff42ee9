import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.ovenbell';
const SPLASH_IMAGE = './assets/images/splash-icon.png';

const config: ExpoConfig = {
  name: 'Ovenbell',
  slug: 'ovenbell',
  version,
  scheme: 'ovenbell',
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAlarmKitUsageDescription: 'Ovenbell rings an alarm when each cooking step is due, even if your phone is muted.',
    },
    privacyManifests: {
      // CA92.1: the local modules use the app's own defaults. 1C8F.1: expo-widgets uses the app group's.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#F9954D',
    },
    // Expo's template and expo-file-system declare these. The app writes only to its own directories.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: '#FEF7EA',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#211A15' },
      },
    ],
    // Mods run in reverse order, and this one edits the scene manifest that expo-build-properties writes.
    './plugins/with-cloud-sharing',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: '#C85F10',
        sounds: ['./assets/sounds/bell.wav', './assets/sounds/chime.wav', './assets/sounds/timer.wav'],
      },
    ],
    ['./plugins/with-storage-limit', { databaseSizeMb: 200 }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'NextStepWidget',
            displayName: 'Next step',
            description: 'When to start your next dinner, and each step while you cook.',
            ios: {
              supportedFamilies: [
                'systemSmall',
                'systemMedium',
                'accessoryInline',
                'accessoryCircular',
                'accessoryRectangular',
              ],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    '@bacons/apple-targets',
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // App intents and the scene delegate work only when they are compiled into the app target.
    inlineModules: {
      watchedDirectories: [
        'modules/ovenbell-alarms/app-target',
        'modules/ovenbell-cloud/app-target',
        'modules/ovenbell-surfaces/app-target',
      ],
    },
  },
};

export default config;
