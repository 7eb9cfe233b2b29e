import {Box, Stack, Typography} from '@mui/material';
import {useTranslate} from 'react-admin';

const ROW_STYLE = {px: 1.5, py: 0.75, borderBottom: 1, borderColor: 'divider'};

/** Each `label` is a translation key. */
export function FigureList({rows}: {rows: {label: string; value: string}[]}) {
  const translate = useTranslate();
  return (
    <Box component="dl" m={0} alignContent="center">
      {rows.map(({label, value}) => (
        <Stack
          key={label}
          direction="row"
          flexWrap="wrap"
          columnGap={2}
          sx={ROW_STYLE}
        >
          <Typography component="dt" variant="body2">
            {translate(label)}
          </Typography>
          <Typography
            component="dd"
            variant="body2"
            fontWeight="bold"
            ml="auto"
          >
            {value}
          </Typography>
        </Stack>
      ))}
    </Box>
  );
}
