// Adds the map to app.json. With no GOOGLE_MAPS_API_KEY, Android shows the outline map instead.
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const location = {
  locationWhenInUsePermission: 'Your location puts the pin on your delivery address.',
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  motionUsagePermission: false,
};

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    ['expo-location', location],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { ...config.extra, hasGoogleMapsKey: Boolean(mapsKey) },
});
