import {
  HUE_RAMPS,
  NEUTRAL_COLORS,
  type Hue,
} from '@michikusa/core/brand/palette';
import {createTheme, type PaletteMode, type Theme} from '@mui/material';
import {createComponentStyles} from './componentStyles';
import {createInputStyles} from './inputStyles';
import {createTableStyles} from './tableStyles';

type Fills = Record<Hue, string>;

declare module '@mui/material/styles' {
  interface Palette {
    /** For charts and decoration. Too light for text. */
    fills: Fills;
  }
  interface PaletteOptions {
    fills?: Fills;
  }
}

const FILLS = Object.fromEntries(
  Object.entries(HUE_RAMPS).map(([hue, ramp]) => [hue, ramp[500]]),
) as Fills;

function createHeadingStyle(fontSize: string) {
  return {fontSize, fontWeight: 700, lineHeight: 1.4};
}

function createConsoleTheme(mode: PaletteMode): Theme {
  const isDark = mode === 'dark';
  const getNeutral = (role: keyof typeof NEUTRAL_COLORS) =>
    NEUTRAL_COLORS[role][isDark ? 'dark' : 'DEFAULT'];
  const getAccent = (hue: Hue) => ({main: HUE_RAMPS[hue][isDark ? 300 : 700]});
  const theme = createTheme({
    // MUI's breakpoints in em, so that larger text in the browser gets the narrower layout.
    breakpoints: {
      unit: 'em',
      values: {xs: 0, sm: 37.5, md: 56.25, lg: 75, xl: 96},
    },
    palette: {
      mode,
      contrastThreshold: 4.5,
      fills: FILLS,
      background: {default: getNeutral('canvas'), paper: getNeutral('surface')},
      text: {
        primary: getNeutral('ink'),
        secondary: getNeutral('muted'),
        disabled: getNeutral('stroke'),
      },
      primary: {main: getNeutral('action')},
      secondary: getAccent('violet'),
      info: getAccent('violet'),
      success: getAccent('green'),
      warning: getAccent('orange'),
      error: getAccent('red'),
    },
    typography: {
      fontFamily: '"BIZ UDPGothic", sans-serif',
      fontWeightMedium: 700,
      // The limits keep a headline figure on one line on a phone with large text.
      h1: createHeadingStyle('min(1.625rem, 10vw)'),
      h2: createHeadingStyle('min(1.125rem, 10vw)'),
      h3: createHeadingStyle('1rem'),
      button: {textTransform: 'none'},
    },
  });
  return createTheme(theme, {
    components: {
      ...createComponentStyles(theme),
      ...createInputStyles(theme),
      ...createTableStyles(theme),
    },
  });
}

export const lightTheme = createConsoleTheme('light');
export const darkTheme = createConsoleTheme('dark');
