const path = require('node:path');

const { COLORS } = require('./src/theme/colors');

const semanticColors = Object.fromEntries(
  Object.keys(COLORS.light).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the preview loads this file from its own directory.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...semanticColors },
  },
};
