/** Neutral colours by role: `DEFAULT` for the light theme, `dark` for the dark one. */
export const NEUTRAL_COLORS = {
  canvas: {DEFAULT: '#F4F4F5', dark: '#16181B'},
  surface: {DEFAULT: '#FFFFFF', dark: '#2A2D33'},
  subtle: {DEFAULT: '#E4E4E8', dark: '#363940'},
  stroke: {DEFAULT: '#85878C', dark: '#85878C'},
  ink: {DEFAULT: '#16181B', dark: '#FFFFFF'},
  muted: {DEFAULT: '#55575C', dark: '#B9BABD'},
  action: {DEFAULT: '#1B1D21', dark: '#F4F4F5'},
} as const;

/**
 * 500 is the fill. 100 and 900 are tints for the light and dark themes; 700
 * and 300 are the text colours that reach WCAG AA on them.
 */
export const HUE_RAMPS = {
  lime: {
    100: '#EAF4CF',
    300: '#D2E897',
    500: '#BCDC64',
    700: '#4F5D2A',
    900: '#333B1F',
  },
  violet: {
    100: '#E6E6FC',
    300: '#BDBDF8',
    500: '#7676EE',
    700: '#5454A9',
    900: '#2F2F58',
  },
  green: {
    100: '#DAF5E6',
    300: '#85DFAB',
    500: '#37C976',
    700: '#1E6F41',
    900: '#173D28',
  },
  orange: {
    100: '#FFE9D6',
    300: '#FFBE87',
    500: '#FF9134',
    700: '#8C501D',
    900: '#482D16',
  },
  red: {
    100: '#FFE9E9',
    300: '#FEA3A2',
    500: '#FD504F',
    700: '#B43938',
    900: '#4B2020',
  },
  yellow: {
    100: '#FFF3D6',
    300: '#FEE2A3',
    500: '#FED376',
    700: '#6E5513',
    900: '#43381B',
  },
  sky: {
    100: '#DCF3FF',
    300: '#9ADDFF',
    500: '#5BC8FF',
    700: '#1D5F80',
    900: '#193846',
  },
} as const;

export type Hue = keyof typeof HUE_RAMPS;
