const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The web build inlines the app's settings, and Metro's cache would keep those of an earlier build.
const cacheVersion = JSON.stringify(getConfig(__dirname, { skipPlugins: true }).exp.extra);

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), cacheVersion },
  { input: './app/global.css', inlineRem: 16 },
);
