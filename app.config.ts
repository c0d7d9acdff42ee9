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
    ['./plugins/with-storage-limit', { databaseSizeMb: 200 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
