const {fontScale, platformSelect} = require('nativewind/theme');
const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');
const {HUE_RAMPS, NEUTRAL_COLORS} = require('./core/src/brand/palette');
const {FONT_FAMILIES, TEXT_SIZES} = require('./src/constants/fonts');

// The system's text size scales text alone, so spacing is not in rem.
const spacingInPixels = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([name, value]) => [
    name,
    value.endsWith('rem') ? `${parseFloat(value) * 16}px` : value,
  ]),
);

const fontSizes = Object.fromEntries(
  Object.entries(TEXT_SIZES).map(([name, {fontSize, lineHeight}]) => [
    name,
    [`${fontSize}px`, `${lineHeight}px`],
  ]),
);

// A phone's rem is constant, so a basis needs the font scale for its row to wrap when text is large.
function scaleWithText(length) {
  return length.endsWith('rem')
    ? platformSelect({web: length, default: fontScale(parseFloat(length) * 16)})
    : length;
}

const flexBasisPlugin = plugin(({matchUtilities, theme}) =>
  matchUtilities(
    {basis: length => ({flexBasis: scaleWithText(length)})},
    {values: theme('flexBasis')},
  ),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{src,device}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  plugins: [flexBasisPlugin],
  // Each weight is a font file of its own, so `font-bold` selects a family.
  corePlugins: {fontWeight: false, flexBasis: false},
  theme: {
    colors: {transparent: 'transparent', ...NEUTRAL_COLORS, ...HUE_RAMPS},
    spacing: spacingInPixels,
    fontFamily: FONT_FAMILIES,
    fontSize: fontSizes,
    borderRadius: {
      none: '0px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      '4xl': '32px',
      full: '9999px',
    },
    extend: {maxWidth: {page: '450px'}},
  },
};
