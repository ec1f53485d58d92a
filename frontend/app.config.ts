// The phone app's native configuration. docs/phone-builds.md lists the settings that it reads.
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.pedhi.mobile';
const CANVAS = '#07070F';

function serverAddress(): URL {
  if (!process.env.PEDHI_API_URL)
    throw new Error("Set PEDHI_API_URL to the server's address, such as https://pedhi.example.com.");
  const address = new URL(process.env.PEDHI_API_URL);
  if (address.protocol !== 'https:' && process.env.PEDHI_BUILD !== 'development') {
    throw new Error('PEDHI_API_URL must use https, unless PEDHI_BUILD is development.');
  }
  return address;
}

/** The stores refuse a build whose number is not above the last one's, so it counts the minutes since 1970. */
const buildNumber = (): number => Math.floor(Date.now() / 60_000);

export default function appConfig(): ExpoConfig {
  const server = serverAddress();
  const mapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const firebase = { android: process.env.GOOGLE_SERVICES_JSON, ios: process.env.GOOGLE_SERVICES_PLIST };
  const hasFirebase = Boolean(firebase.android || firebase.ios);
  const build = buildNumber();
  const cameraReason = "Pedhi uses the camera to read a product's barcode.";
  const locationReason =
    'Pedhi shares your location with your manager while you are on duty, and uses it to pin outlets.';
  return {
    name: 'Pedhi',
    slug: 'pedhi',
    scheme: 'pedhi',
    version: '1.3.1',
    platforms: ['android', 'ios'],
    icon: './assets/icon.png',
    backgroundColor: CANVAS,
    userInterfaceStyle: 'automatic',
    android: {
      package: APP_ID,
      versionCode: build,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#00FF88',
      },
      // A restored copy would hold another phone's queue and location task, without its token.
      allowBackup: false,
      permissions: [
        // Location fixes travel as persisted jobs, and the first one crashes the app without this.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        // From Android 13, the on-duty notice is hidden without this.
        'android.permission.POST_NOTIFICATIONS',
      ],
      // Expo's template asks to draw over other apps, which Pedhi never does.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      googleServicesFile: firebase.android,
    },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(build),
      supportsTablet: true,
      associatedDomains: [`webcredentials:${server.hostname}`],
      config: { usesNonExemptEncryption: false },
      googleServicesFile: firebase.ios,
    },
    plugins: [
      'expo-router',
      'expo-sqlite',
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112, backgroundColor: CANVAS }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Pedhi uses the photos you choose as product pictures and your store logo.',
          cameraPermission: cameraReason,
          microphonePermission: false,
        },
      ],
      [
        'expo-camera',
        { cameraPermission: cameraReason, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: locationReason,
          locationAlwaysPermission: locationReason,
          locationAlwaysAndWhenInUsePermission: locationReason,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
      ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
      [
        'expo-build-properties',
        {
          ios: {
            // A build made with Xcode 27 crashes at launch without this.
            enableSceneSupport: true,
            // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
            ...(hasFirebase && { useFrameworks: 'dynamic' }),
          },
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: { serverUrl: server.href.replace(/\/+$/, ''), hasMapKey: Boolean(mapKey), hasFirebase },
  };
}
