const NAVY = '#00154f';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dishmark',
  slug: 'dishmark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.dishmark',
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.dishmark',
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dishmark uses the camera when you take a photo of a meal.',
        photosPermission: 'Dishmark copies the photos you choose into your diary.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dishmark uses your location to show places near you and to mark where a place is.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, so App Store review requires this declaration.
        motionUsagePermission: 'Dishmark never asks for or reads your motion activity.',
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
    ],
    '@react-native-community/datetimepicker',
    './plugins/with-backup-exclusion',
  ],
  extra: { hasGoogleMapsApiKey: googleMapsApiKey !== undefined },
  experiments: { reactCompiler: true },
};
