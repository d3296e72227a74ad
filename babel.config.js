module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test') ? ['./mobile/testing/metroSyntax.js'] : [],
});
