import {Box, useTheme} from '@mui/material';
import type {ReactNode} from 'react';

interface ColumnsProps {
  minColumnWidth?: number;
  /** Inputs reserve their own error line, so forms pass 0. */
  rowGap?: number;
  children: ReactNode;
}

/** Equal columns that wrap as the page narrows or the text grows. */
export function Columns({
  minColumnWidth = 220,
  rowGap = 2,
  children,
}: ColumnsProps) {
  const {typography} = useTheme();
  return (
    <Box
      display="grid"
      columnGap={2}
      rowGap={rowGap}
      gridTemplateColumns={`repeat(auto-fit, minmax(min(${typography.pxToRem(minColumnWidth)}, 100%), 1fr))`}
    >
      {children}
    </Box>
  );
}
