import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.ovenbell';

const config: ExpoConfig = {
  name: 'Ovenbell',
  slug: 'ovenbell',
  version: '1.0.0',
  scheme: 'ovenbell',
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
      // CA92.1: the local modules read and write only the app's own defaults.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // Expo's template and expo-file-system declare these. The app writes only to its own directories.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-notifications',
      { sounds: ['./assets/sounds/bell.wav', './assets/sounds/chime.wav', './assets/sounds/timer.wav'] },
    ],
    ['./plugins/with-storage-limit', { databaseSizeMb: 200 }],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    // App intents work only when they are compiled into the app target.
    inlineModules: { watchedDirectories: ['modules/ovenbell-alarms/app-target'] },
  },
};

export default config;
