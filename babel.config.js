// A browser runs worklets on its one thread, and needs no second copy of them as text.
const WORKLETS_FOR_WEB = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => ({
  presets: [
    // zustand's middleware reads import.meta, which a classic script may not.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [WORKLETS_FOR_WEB] : [],
});
