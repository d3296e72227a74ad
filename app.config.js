// What app.json cannot say: the map's key, the links, the permissions, and what is taken out of a build.
const { withNoBackup, withNoPush } = require('./scripts/phones/plugins.js');

// With no key, Android shows the outline map instead.
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

/**
 * What iOS shows when it asks. Android words its own questions. Motion is never asked for, but
 * expo-location links its API, and the App Store refuses such a build without a text.
 */
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription: 'Your location puts the pin on your delivery address.',
    NSPhotoLibraryUsageDescription: 'Choose photos for a review, a return or a support ticket.',
    NSMotionUsageDescription: 'This app does not read your motion or fitness activity.',
  },
  ar: {
    NSLocationWhenInUseUsageDescription: 'نستخدم موقعك لتحديد عنوان التوصيل على الخريطة.',
    NSPhotoLibraryUsageDescription: 'اختر صوراً لإرفاقها بتقييم أو طلب إرجاع أو تذكرة دعم.',
    NSMotionUsageDescription: 'لا يقرأ هذا التطبيق بيانات حركتك أو لياقتك.',
  },
};

/** What the system shows of the app in a language: the name under its icon, and its reasons. */
function systemWords(language) {
  const { appName } = require(`./mobile/locales/${language}/common.json`);
  return {
    ios: { CFBundleDisplayName: appName, ...REASONS[language] },
    android: { app_name: appName },
  };
}

const location = {
  locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  motionUsagePermission: REASONS.en.NSMotionUsageDescription,
};

const photos = {
  photosPermission: REASONS.en.NSPhotoLibraryUsageDescription,
  cameraPermission: false,
  microphonePermission: false,
};

// Libraries ask for these. Photos and files come through the system's pickers, which need none.
const blockedPermissions = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** Has the system open the web app's links in this app, once the server vouches for it. */
function appLinks(serverAddress) {
  if (!serverAddress?.startsWith('https://')) return {};
  const { host, hostname } = new URL(serverAddress);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/app' }],
  };
  return { associatedDomains: [`applinks:${host}`], intentFilters: [intentFilter] };
}

const { associatedDomains, intentFilters } = appLinks(process.env.EXPO_PUBLIC_API_URL);

module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, associatedDomains },
  android: { ...config.android, blockedPermissions, intentFilters },
  locales: { en: systemWords('en'), ar: systemWords('ar') },
  plugins: [
    // First, because a plugin's changes are applied after those of the plugins that follow it.
    withNoPush,
    withNoBackup,
    ...config.plugins,
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-image-picker', photos],
    ['expo-location', location],
    // Without `supportsRTL`, which would undo the shopper's choice of direction at each start.
    ['expo-localization', { supportedLocales: { ios: Object.keys(REASONS) } }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { ...config.extra, hasGoogleMapsKey: Boolean(mapsKey) },
});
