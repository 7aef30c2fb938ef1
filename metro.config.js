const { join, sep } = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// A stack trace through a script's top level makes Chromium parse all of it again, although its code is cached.
// So the web build takes none there: it starts the app in a microtask, and lib/core/debug-ids.ts finds Sentry's ids.
const webBuild = process.env.EXPORT_PLATFORMS === 'web';

// Sentry's config gives each script the id by which a crash report finds its source map.
const config =
  process.env.SENTRY_DSN && !webBuild
    ? getSentryExpoConfig(__dirname, { injectReleaseForWeb: false, enableSourceContextInDevelopment: false })
    : getDefaultConfig(__dirname);

if (webBuild)
  config.serializer.getRunModuleStatement = (id) => `queueMicrotask(() => __r(${JSON.stringify(id)}));`;

// The web build inlines the app's settings, and Metro's cache would keep those of an earlier build.
config.cacheVersion = JSON.stringify(getConfig(__dirname, { skipPlugins: true }).exp.extra);

// In a browser a module runs when it is first used, so a screen does not wait for those that it never needs.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

config.transformer.minifierPath = require.resolve('./scripts/web/minifier');

// Builds and tests make and remove folders here, and Metro's watcher dies when one vanishes under it.
for (const folder of ['.cache', 'dist', 'test-results']) {
  config.resolver.blockList.push(new RegExp(`^${join(__dirname, folder, sep).replace(/\W/g, '\\$&')}`));
}

module.exports = withNativeWind(config, { input: './app/global.css', inlineRem: 16 });
