import type {Theme, ThemeOptions} from '@mui/material';

/** Each row becomes a block of labelled values, so that no status or button is out of sight. */
function createStackedStyle({palette, typography}: Theme) {
  return {
    minWidth: 0,
    '&, thead, tbody': {display: 'block'},
    '& .MuiTableRow-root': {
      display: 'flex',
      flexWrap: 'wrap',
      gap: '8px 24px',
      height: 'auto',
      paddingBlock: 12,
      borderBottom: `1px solid ${palette.divider}`,
    },
    '& .MuiTableCell-root': {
      display: 'block',
      width: 'auto',
      minWidth: 0,
      padding: 0,
      border: 0,
      textAlign: 'start',
      overflowWrap: 'anywhere',
      '&:empty': {display: 'none'},
    },
    '& tbody [data-label]::before': {
      ...typography.caption,
      content: 'attr(data-label)',
      display: 'block',
      color: palette.text.secondary,
    },
    '& tbody tr > :first-child:not(.MuiTableCell-paddingCheckbox)': {
      width: '100%',
    },
    // Of the header, only the controls for sorting and selecting remain.
    '& .MuiTableSortLabel-icon': {opacity: 0.4},
    '& .MuiTableRow-head': {alignItems: 'center'},
    '& :is(thead, .MuiTableCell-head):not(:has(.MuiButtonBase-root))': {
      display: 'none',
    },
  };
}

export function createTableStyles(theme: Theme): ThemeOptions['components'] {
  const {breakpoints, palette} = theme;
  return {
    MuiTable: {
      styleOverrides: {
        root: {
          [breakpoints.up('md')]: {'time, button': {whiteSpace: 'nowrap'}},
          [breakpoints.down('md')]: {
            '&:has([data-label])': createStackedStyle(theme),
          },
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
