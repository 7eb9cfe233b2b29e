import {Stack, Typography} from '@mui/material';
import {useTranslate} from 'react-admin';

/** `values` maps the translation key of each label to its text. */
export function ValueList({values}: {values: Record<string, string>}) {
  const translate = useTranslate();
  return (
    <Stack component="dl" gap={1.5} m={0}>
      {Object.entries(values).map(([label, value]) => (
        <div key={label}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {translate(label)}
          </Typography>
          <Typography component="dd" sx={{overflowWrap: 'anywhere'}}>
            {value}
          </Typography>
        </div>
      ))}
    </Stack>
  );
}
