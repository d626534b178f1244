const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The browser's barcode reader is then served by our own server, not by a CDN.
config.resolver.assetExts.push('wasm');

// NativeWind's transformer gives Metro no cache key, so the cache would outlive an upgrade or a Babel change.
config.cacheVersion = ['expo', 'babel-preset-expo', 'nativewind', 'react-native-worklets']
  .map((name) => require(`${name}/package.json`).version)
  .concat(require('node:fs').readFileSync(require.resolve('./babel.config.js'), 'utf8'))
  .join();

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // One spacing step is then 4 points on a phone, as it is in a browser.
  inlineRem: 16,
});
