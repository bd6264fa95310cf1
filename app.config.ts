import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const BUNDLE_ID = 'app.tallykin';
const BRAND_COLOR = '#4350D6';
const CAMERA_PERMISSION = 'Tallykin uses the camera to photograph receipts, proof of payment and task attachments.';
// Android limits AsyncStorage to 6 MB by default, which years of records exceed.
const ASYNC_STORAGE_SIZE_MB = 200;

const config: ExpoConfig = {
  name: 'Tallykin',
  slug: 'tallykin',
  scheme: 'tallykin',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_ID,
    // A backup would copy the session and the financial records off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      backgroundColor: BRAND_COLOR,
    },
    // Expo's template and libraries declare these. The app does not use them: the system's pickers need no permission.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: BRAND_COLOR },
  plugins: [
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 120, backgroundColor: '#F5F6FB', dark: { backgroundColor: '#0F1117' } },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Tallykin attaches the photos you choose to expenses, payments, debts and tasks.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.PUBLIC_URL },
};

export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults.push({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: String(ASYNC_STORAGE_SIZE_MB),
  });
  return gradleConfig;
});
