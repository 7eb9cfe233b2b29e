import {
  HUE_RAMPS,
  NEUTRAL_COLORS,
  type Hue,
} from '@michikusa/core/brand/palette';

export const TAB_BAR_CLEARANCE = 125;
export const CARD_SHADOW = {boxShadow: '0 4px 16px rgba(22, 24, 27, 0.05)'};
export const FLOATING_SHADOW = {boxShadow: '0 8px 24px rgba(22, 24, 27, 0.14)'};

export const TINT_CLASSES: Record<Hue, string> = {
  lime: 'bg-lime-100 dark:bg-lime-900',
  violet: 'bg-violet-100 dark:bg-violet-900',
  green: 'bg-green-100 dark:bg-green-900',
  orange: 'bg-orange-100 dark:bg-orange-900',
  red: 'bg-red-100 dark:bg-red-900',
  yellow: 'bg-yellow-100 dark:bg-yellow-900',
  sky: 'bg-sky-100 dark:bg-sky-900',
};

/** A text or icon colour. `inverse` goes on the action colour; `onFill` goes on a hue's 500 fill. */
export type Tone = Hue | 'primary' | 'secondary' | 'inverse' | 'onFill';

export const TONE_CLASSES: Record<Tone, string> = {
  primary: 'text-ink dark:text-ink-dark',
  secondary: 'text-muted dark:text-muted-dark',
  inverse: 'text-ink-dark dark:text-ink',
  onFill: 'text-ink',
  lime: 'text-lime-700 dark:text-lime-300',
  violet: 'text-violet-700 dark:text-violet-300',
  green: 'text-green-700 dark:text-green-300',
  orange: 'text-orange-700 dark:text-orange-300',
  red: 'text-red-700 dark:text-red-300',
  yellow: 'text-yellow-700 dark:text-yellow-300',
  sky: 'text-sky-700 dark:text-sky-300',
};

function buildTheme(isDark: boolean) {
  const variant = isDark ? 'dark' : 'DEFAULT';
  const textShade = isDark ? 300 : 700;
  const tones: Record<Tone, string> = {
    primary: NEUTRAL_COLORS.ink[variant],
    secondary: NEUTRAL_COLORS.muted[variant],
    inverse: NEUTRAL_COLORS.ink[isDark ? 'DEFAULT' : 'dark'],
    onFill: NEUTRAL_COLORS.ink.DEFAULT,
    lime: HUE_RAMPS.lime[textShade],
    violet: HUE_RAMPS.violet[textShade],
    green: HUE_RAMPS.green[textShade],
    orange: HUE_RAMPS.orange[textShade],
    red: HUE_RAMPS.red[textShade],
    yellow: HUE_RAMPS.yellow[textShade],
    sky: HUE_RAMPS.sky[textShade],
  };
  return {
    isDark,
    tones,
    canvas: NEUTRAL_COLORS.canvas[variant],
    surface: NEUTRAL_COLORS.surface[variant],
    subtle: NEUTRAL_COLORS.subtle[variant],
    stroke: NEUTRAL_COLORS.stroke[variant],
    action: NEUTRAL_COLORS.action[variant],
  };
}

/** Colour values for what takes no class names: icons, SVG and charts. */
export const THEMES = {light: buildTheme(false), dark: buildTheme(true)};
export type Theme = typeof THEMES.light;
