const { brandColors, lightColors } = require('./theme.config');

// <ThemeRoot> sets these variables to the active theme's values.
const variableColors = Object.fromEntries(
  Object.keys(lightColors).map((token) => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/{app,components}/**/*.tsx`, `!${__dirname}/**/*.test.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...brandColors, ...variableColors },
    extend: { borderRadius: { control: '14px' } },
  },
};
