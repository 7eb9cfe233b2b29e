import {alpha, type Theme, type ThemeOptions} from '@mui/material';
import {FIELD_RADIUS} from './inputStyles';

const CARD_RADIUS = 24;
const PILL_RADIUS = 999;
const STATUS_TONES = ['info', 'success', 'warning', 'error'] as const;

export function createComponentStyles({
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
      styleOverrides: {paper: {borderRadius: CARD_RADIUS}},
    },
    MuiDialogTitle: {styleOverrides: {root: {paddingTop: 24}}},
    MuiDialogActions: {styleOverrides: {root: {padding: '0 24px 20px'}}},
    MuiAlert: {
      styleOverrides: {
        root: {alignItems: 'center'},
        action: {paddingTop: 0, flexShrink: 0},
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
          fontWeight: 700,
          variants: STATUS_TONES.map(color => ({
            props: {color, variant: 'filled'},
            style: {
              color: palette[color].main,
              backgroundColor: alpha(palette[color].main, 0.12),
            },
          })),
        },
      },
    },
    MuiTabs: {
      styleOverrides: {
        indicator: {
          height: 4,
          borderRadius: PILL_RADIUS,
          backgroundColor: palette.fills.lime,
        },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: {paddingInline: 12, borderColor: palette.divider},
        head: {
          color: palette.text.secondary,
          whiteSpace: 'nowrap',
          '&&&': {backgroundColor: 'transparent'},
        },
      },
    },
  };
}
