const { colors, radii, sizes } = require('./theme/tokens');

const inPixels = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,features,providers}/**/*.tsx', '!./**/*.test.tsx'],
  presets: [require('nativewind/preset')],
  // The app is always light, and NativeWind on the web refuses that under the default, 'media'.
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: inPixels(radii),
      spacing: inPixels(sizes),
    },
  },
};
