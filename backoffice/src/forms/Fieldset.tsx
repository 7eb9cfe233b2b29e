import {Box} from '@mui/material';
import type {ReactNode} from 'react';

/** Locks every control inside it. Unlike disabled react-admin inputs, they keep their form values. */
export function Fieldset({
  isLocked,
  children,
}: {
  isLocked: boolean;
  children: ReactNode;
}) {
  return (
    <Box
      component="fieldset"
      role="presentation"
      disabled={isLocked}
      m={0}
      p={0}
      border={0}
      minWidth={0}
    >
      {children}
    </Box>
  );
}
