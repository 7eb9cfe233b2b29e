import {alpha, type Theme, type ThemeOptions} from '@mui/material';
import {FIELD_RADIUS} from './inputStyles';

const CARD_RADIUS = 24;
const PILL_RADIUS = 999;
const STATUS_TONES = ['info', 'success', 'warning', 'error'] as const;

export function createComponentStyles({
  breakpoints,
  palette,
}: Theme): ThemeOptions['components'] {
  const isDark = palette.mode === 'dark';
  const glowOpacity = isDark ? 0.1 : 0.22;
  const frostedSurface = alpha(palette.background.paper, 0.8);
  const focusRing = {
    outline: `2px solid ${palette.secondary.main}`,
    outlineOffset: 2,
  };
  return {
    MuiCssBaseline: {
      styleOverrides: {
        // Keeps the focused field clear of a form's sticky toolbar.
        html: {scrollPaddingBottom: 180},
        body: {
          backgroundImage: [
            `radial-gradient(640px 420px at 100% 0, ${alpha(palette.fills.lime, glowOpacity)}, transparent)`,
            `radial-gradient(640px 360px at 55% 0, ${alpha(palette.fills.violet, glowOpacity / 2)}, transparent)`,
          ].join(),
          backgroundRepeat: 'no-repeat',
          overflowWrap: 'break-word',
          wordBreak: 'auto-phrase',
        },
        // Lets a flex item shrink below its longest phrase. A table would collapse its columns instead.
        ':is(.MuiTypography-root, .MuiButton-root):not(table *)': {
          overflowWrap: 'anywhere',
        },
        ':focus-visible': focusRing,
        'main:focus, h1:focus': {outline: 'none'},
        '@media (prefers-reduced-motion: reduce)': {
          '*': {transitionDuration: '0s !important'},
        },
      },
    },
    MuiButtonBase: {
      defaultProps: {disableRipple: true},
      styleOverrides: {
        root: {'&.Mui-focusVisible': focusRing, '&:active': {opacity: 0.8}},
      },
    },
    MuiButton: {
      defaultProps: {disableElevation: true},
      styleOverrides: {
        root: {borderRadius: PILL_RADIUS, lineHeight: 1.4},
        sizeMedium: {minHeight: 48, paddingInline: 20},
        sizeSmall: {minHeight: 36, paddingInline: 14},
      },
    },
    MuiPaper: {
      styleOverrides: {
        root: {backgroundImage: 'none'},
        rounded: {borderRadius: FIELD_RADIUS},
      },
    },
    MuiCard: {
      styleOverrides: {
        root: {
          borderRadius: CARD_RADIUS,
          border: `1px solid ${isDark ? palette.divider : palette.common.white}`,
          backgroundColor: frostedSurface,
          boxShadow: `0 4px 24px ${alpha(palette.common.black, 0.04)}`,
        },
      },
    },
    MuiDrawer: {
      styleOverrides: {paper: {border: 'none', borderRadius: '0 32px 32px 0'}},
    },
    MuiDialog: {
      defaultProps: {fullWidth: true},
      styleOverrides: {
        paper: {
          borderRadius: CARD_RADIUS,
          [breakpoints.down('sm')]: {margin: 8, width: '100%'},
        },
      },
    },
    MuiDialogTitle: {styleOverrides: {root: {paddingTop: 24}}},
    // The whole dialog scrolls, so that large text is not squeezed between its title and its buttons.
    MuiDialogContent: {
      styleOverrides: {root: {flex: 'none', overflowY: 'visible'}},
    },
    MuiDialogActions: {
      styleOverrides: {
        root: {padding: '0 24px 20px', flexWrap: 'wrap', rowGap: 8},
      },
    },
    MuiAlert: {
      styleOverrides: {
        // The margin brings a form's buttons into view together with its error.
        root: {
          alignItems: 'center',
          flexWrap: 'wrap',
          scrollMarginBottom: '5rem',
        },
        message: {flex: '1 1 11rem'},
        action: {paddingTop: 0},
      },
    },
    MuiAvatar: {
      styleOverrides: {
        colorDefault: {
          backgroundColor: palette.fills.lime,
          color: palette.common.black,
        },
      },
    },
    MuiChip: {
      styleOverrides: {
        root: {
          height: 'auto',
          minHeight: '1.5rem',
          fontWeight: 700,
          variants: STATUS_TONES.map(color => ({
            props: {color, variant: 'filled'},
            style: {
              color: palette[color].main,
              backgroundColor: alpha(palette[color].main, 0.12),
            },
          })),
        },
        label: {[breakpoints.down('md')]: {whiteSpace: 'normal'}},
      },
    },
    MuiTab: {styleOverrides: {root: {maxWidth: '100%'}}},
    MuiTabs: {
      defaultProps: {variant: 'scrollable', allowScrollButtonsMobile: true},
      styleOverrides: {
        indicator: {
          height: 4,
          borderRadius: PILL_RADIUS,
          backgroundColor: palette.fills.lime,
        },
      },
    },
  };
}
