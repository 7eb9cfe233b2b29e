import type {Theme, ThemeOptions} from '@mui/material';

export const FIELD_RADIUS = 16;

/** Fields are 48 high, with the label above and a reserved line for the error below. */
export function createInputStyles({
  palette,
}: Theme): ThemeOptions['components'] {
  const fieldProps = {
    variant: 'outlined',
    margin: 'none',
    size: 'medium',
    fullWidth: true,
  } as const;
  return {
    MuiTextField: {defaultProps: fieldProps},
    MuiFormControl: {defaultProps: fieldProps},
    MuiFormLabel: {
      styleOverrides: {
        root: {
          marginBottom: 6,
          fontSize: '0.875rem',
          fontWeight: 700,
          '&:not(.Mui-error)': {color: palette.text.primary},
        },
      },
    },
    MuiInputLabel: {
      defaultProps: {shrink: true},
      styleOverrides: {
        root: {
          position: 'static',
          transform: 'none',
          maxWidth: '100%',
          whiteSpace: 'normal',
        },
      },
    },
    MuiOutlinedInput: {
      styleOverrides: {
        root: {
          borderRadius: FIELD_RADIUS,
          backgroundColor: palette.background.paper,
          '&.Mui-focused:not(.Mui-error) .MuiOutlinedInput-notchedOutline': {
            borderColor: palette.secondary.main,
          },
          '&.Mui-disabled, fieldset:disabled &': {
            backgroundColor: palette.background.default,
          },
        },
        input: {
          '&:not(textarea)': {paddingBlock: 12.5},
          // A date field cannot wrap, so large text must still fit a narrow window.
          '&[type^="date"]': {fontSize: 'min(1rem, 4.7vw)'},
          '&.Mui-disabled': {WebkitTextFillColor: palette.text.secondary},
        },
        notchedOutline: {
          top: 0,
          borderColor: palette.text.disabled,
          legend: {display: 'none'},
        },
      },
    },
    MuiNativeSelect: {
      styleOverrides: {
        select: {textOverflow: 'ellipsis', '&&&': {paddingRight: '2rem'}},
      },
    },
    MuiFormControlLabel: {styleOverrides: {label: {paddingBlock: 4}}},
    MuiFormHelperText: {
      styleOverrides: {
        root: {
          margin: '4px 0 10px',
          '&.Mui-disabled': {color: palette.text.secondary},
        },
      },
    },
    RaRadioButtonGroupInput: {
      styleOverrides: {
        root: {'& .RaRadioButtonGroupInput-label': {transform: 'none'}},
      },
    },
    MuiSwitch: {defaultProps: {color: 'secondary'}},
    MuiCheckbox: {defaultProps: {color: 'secondary'}},
    MuiRadio: {defaultProps: {color: 'secondary'}},
  };
}
