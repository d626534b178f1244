import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.CLINIC_PHOTOS_APP_ID ?? 'org.clinicphotos.app';
const ICON = './assets/icon.png';
const ICON_BACKGROUND = '#0066DB';
const CAMERA_REASON = 'The camera takes clinical photos and scans wristbands and codes. Nothing goes to your gallery.';
// Not upside down, where expo-camera on iOS crops away nearly half of what the preview showed.
const IOS_ORIENTATIONS = ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map((name) => `UIInterfaceOrientation${name}`);

/** A phone installs an update only if this rises: 0.2.0 gives 200000, and CLINIC_PHOTOS_BUILD adds up to 999. */
function buildNumber(): number {
  const build = process.env.CLINIC_PHOTOS_BUILD ?? '0';
  if (!/^\d{1,3}$/.test(build)) throw new Error('CLINIC_PHOTOS_BUILD must be a number from 0 to 999');
  return version.split('.').reduce((number, part) => number * 100 + parseInt(part), 0) * 1000 + Number(build);
}

const config: ExpoConfig = {
  name: 'Clinic Photo Records',
  slug: 'clinic-photos',
  scheme: 'clinicphotos',
  version,
  icon: ICON,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber()),
    supportsTablet: true,
    // Beside another app, iPadOS stops the camera.
    requireFullScreen: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Photos are sent to your clinic’s server, which may be on this network.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      UISupportedInterfaceOrientations: IOS_ORIENTATIONS,
      'UISupportedInterfaceOrientations~ipad': IOS_ORIENTATIONS,
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber(),
    adaptiveIcon: { foregroundImage: ICON, backgroundColor: ICON_BACKGROUND },
    allowBackup: false,
    // The template and libraries ask for these. The app and the system's pickers need none of them.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    // Built with Xcode 27, an app without scenes stops at launch. Android 9 and 10 cannot offer the passcode beside
    // strong biometrics, only beside face unlock that a photo can fool.
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 30 } }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: 'Photos that you choose are copied into a patient’s record.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks patient records.' }],
    // Its backup rules also keep our files out of Android's phone-to-phone transfer, which ignores allowBackup.
    ['expo-secure-store', { configureAndroidBackup: true }],
    ['expo-sensors', { motionPermission: 'Motion sensors help you hold the camera level.' }],
    ['expo-splash-screen', { image: ICON, imageWidth: 120, backgroundColor: ICON_BACKGROUND }],
    '@react-native-community/datetimepicker',
    './plugins/android-network',
    './plugins/android-signing',
  ],
  extra: { serverUrl: process.env.CLINIC_PHOTOS_SERVER_URL },
};

export default config;
