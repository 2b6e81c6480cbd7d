import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.SWITCHBACK_APP_ID ?? 'org.switchback.app';
const GREEN = '#17503A';

export default {
  name: 'Switchback',
  slug: 'switchback',
  scheme: 'switchback',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: GREEN },
    // expo-task-manager schedules jobs that Android refuses without the first.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.VIBRATE'],
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
  },
  web: {
    output: 'single',
    favicon: './assets/icon.png',
    themeColor: GREEN,
    description: 'Find a trail, follow it, record it.',
  },
  plugins: [
    // Routes that load on demand could not be opened once the connection is gone.
    ['expo-router', { asyncRoutes: false }],
    'expo-secure-store',
    '@maplibre/maplibre-react-native',
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 160, backgroundColor: GREEN }],
    // Background playback is what lets a locked phone speak turn prompts.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Switchback shows where you are on the trail and records your outing.',
        locationAlwaysAndWhenInUsePermission:
          'Switchback keeps recording and guiding you while your phone is in your pocket.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
} satisfies ExpoConfig;
