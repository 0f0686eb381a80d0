const {
  COLUMN_PX,
  paletteOf,
  RADIUS_PX,
  REM_PX,
  TYPE_PX,
} = require('./packages/theme/src/index.ts');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const px = size => `${size}px`;
const rem = size => `${size / REM_PX}rem`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  future: { hoverOnlyWhenSupported: true },
  theme: {
    // <Tinted> sets the variables.
    colors: {
      transparent: 'transparent',
      ...mapValues(paletteOf('light'), (_, name) => `var(--${name})`),
    },
    fontSize: mapValues(TYPE_PX, sizes => sizes.map(rem)),
    // Only text grows with the reader's text size, so that it has the room to.
    spacing: Object.fromEntries(Array.from({ length: 161 }, (_, half) => [half / 2, px(half * 2)])),
    extend: { borderRadius: mapValues(RADIUS_PX, px), maxWidth: mapValues(COLUMN_PX, rem) },
  },
};
