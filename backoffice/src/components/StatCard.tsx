import {Card, Typography} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';

interface StatCardProps {
  label: string;
  value: ReactNode;
  description?: string;
}

/** One headline figure. Lay several out in `Columns`. */
export function StatCard({label, value, description}: StatCardProps) {
  const translate = useTranslate();
  return (
    <Card component="dl" sx={{m: 0, p: 2.5}}>
      <Typography component="dt" variant="body2" color="textSecondary">
        {translate(label)}
      </Typography>
      <Typography component="dd" variant="h1" mt={0.5}>
        {value}
      </Typography>
      {description && (
        <Typography component="dd" variant="caption" color="textSecondary">
          {translate(description)}
        </Typography>
      )}
    </Card>
  );
}
