import {Box, Typography} from '@mui/material';
import type {PropsWithChildren} from 'react';
import {useTranslate} from 'react-admin';

export function LabelledValue({
  label,
  children,
}: PropsWithChildren<{label: string}>) {
  const translate = useTranslate();
  return (
    <Box component="dl" m={0}>
      <Typography component="dt" variant="body2" color="textSecondary">
        {translate(label)}
      </Typography>
      <Typography component="dd" fontWeight="bold" mt={0.25}>
        {children ?? translate('common.notEntered')}
      </Typography>
    </Box>
  );
}

export function SecondaryText({children}: PropsWithChildren) {
  return (
    <Typography variant="body2" color="textSecondary" mt={0.25}>
      {children}
    </Typography>
  );
}
