const { spacing } = require('tailwindcss/defaultTheme');
const { colors } = require('./components/shared/theme/colors');

const points = Object.fromEntries(
  Object.keys(spacing).map((step) => [step, step === 'px' ? '1px' : `${4 * Number(step)}px`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind throws on the web when an app fixes its appearance under the default, "media".
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    // Neither a thumb nor the space around a text grows with the text size.
    extend: {
      padding: points,
      margin: points,
      gap: points,
      borderRadius: { xl: '12px', '2xl': '16px', '3xl': '24px' },
      minHeight: { 11: '44px', 12: '48px' },
      minWidth: { 11: '44px' },
    },
  },
};
