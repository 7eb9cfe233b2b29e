import {alpha, createTheme, type PaletteMode, type Theme} from '@mui/material';
import {createComponentStyles} from './componentStyles';
import {createInputStyles} from './inputStyles';

const FILLS = {
  lime: '#BCDC64',
  violet: '#7676EE',
  green: '#37C976',
  orange: '#FF9134',
  red: '#FD504F',
  yellow: '#FED376',
  sky: '#5BC8FF',
};
const SCHEMES = {
  light: {
    canvas: '#F4F4F5',
    surface: '#FFFFFF',
    text: '#16181B',
    secondary: '#55575C',
    button: '#1B1D21',
    violet: '#5454A9',
    green: '#1E6F41',
    orange: '#8C501D',
    red: '#B43938',
  },
  dark: {
    canvas: '#16181B',
    surface: '#2A2D33',
    text: '#FFFFFF',
    secondary: '#AAABAD',
    button: '#F4F4F5',
    violet: '#ADADF5',
    green: '#5FD491',
    orange: '#FFA75D',
    red: '#FE9695',
  },
};

declare module '@mui/material/styles' {
  interface Palette {
    /** For charts and decoration. Too light for text. */
    fills: typeof FILLS;
  }
  interface PaletteOptions {
    fills?: typeof FILLS;
  }
}

function createHeadingStyle(fontSize: string) {
  return {fontSize, fontWeight: 700, lineHeight: 1.4};
}

function createConsoleTheme(mode: PaletteMode): Theme {
  const colors = SCHEMES[mode];
  const theme = createTheme({
    palette: {
      mode,
      contrastThreshold: 4.5,
      fills: FILLS,
      background: {default: colors.canvas, paper: colors.surface},
      text: {
        primary: colors.text,
        secondary: colors.secondary,
        disabled: alpha(colors.secondary, 0.7),
      },
      primary: {main: colors.button},
      secondary: {main: colors.violet},
      info: {main: colors.violet},
      success: {main: colors.green},
      warning: {main: colors.orange},
      error: {main: colors.red},
    },
    typography: {
      fontFamily: '"BIZ UDPGothic", sans-serif',
      fontWeightMedium: 700,
      h1: createHeadingStyle('1.625rem'),
      h2: createHeadingStyle('1.125rem'),
      h3: createHeadingStyle('1rem'),
      button: {textTransform: 'none'},
    },
  });
  return createTheme(theme, {
    components: {...createComponentStyles(theme), ...createInputStyles(theme)},
  });
}

export const lightTheme = createConsoleTheme('light');
export const darkTheme = createConsoleTheme('dark');
