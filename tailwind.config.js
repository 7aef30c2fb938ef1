const { colors } = require('./components/shared/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind throws on the web when an app fixes its appearance under the default, "media".
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    // A thumb does not grow with the text size.
    extend: { minHeight: { 11: '44px' }, minWidth: { 11: '44px' } },
  },
};
