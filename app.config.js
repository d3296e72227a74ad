// What app.json cannot say: the map's key, the permissions, and what is taken out of a build.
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

module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, blockedPermissions },
  locales: { en: systemWords('en'), ar: systemWords('ar') },
  plugins: [
    // First, because a plugin's changes are applied after those of the plugins that follow it.
    withNoPush,
    withNoBackup,
    ...config.plugins,
    ['expo-image-picker', photos],
    ['expo-location', location],
    // Without `supportsRTL`, which would undo the shopper's choice of direction at each start.
    ['expo-localization', { supportedLocales: { ios: Object.keys(REASONS) } }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { ...config.extra, hasGoogleMapsKey: Boolean(mapsKey) },
});
