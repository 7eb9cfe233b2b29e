import type {Theme as NavigationTheme} from '@react-navigation/native';
import {FONT_FAMILIES} from '../constants/fonts';
import type {Theme} from '../constants/theme';

const REGULAR_FONT = {
  fontFamily: FONT_FAMILIES.regular,
  fontWeight: 'normal',
} as const;
const BOLD_FONT = {
  fontFamily: FONT_FAMILIES.bold,
  fontWeight: 'normal',
} as const;

export function buildNavigationTheme(theme: Theme): NavigationTheme {
  return {
    dark: theme.isDark,
    colors: {
      primary: theme.action,
      background: theme.canvas,
      card: theme.surface,
      text: theme.tones.primary,
      border: theme.subtle,
      notification: theme.tones.red,
    },
    fonts: {
      regular: REGULAR_FONT,
      medium: REGULAR_FONT,
      bold: BOLD_FONT,
      heavy: BOLD_FONT,
    },
  };
}
