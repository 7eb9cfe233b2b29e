import {Box, Card, Stack, Typography} from '@mui/material';
import {useId, type ReactNode} from 'react';
import {useTranslate} from 'react-admin';

interface SectionCardProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  description,
  actions,
  children,
}: SectionCardProps) {
  const translate = useTranslate();
  const headingId = useId();
  return (
    <Card
      component="section"
      aria-labelledby={headingId}
      sx={{p: {xs: 2, md: 3}}}
    >
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
        <Box flex="1 1 12.5rem" minWidth={0}>
          <Typography variant="h2" id={headingId}>
            {translate(title)}
          </Typography>
          {description && (
            <Typography variant="body2" color="textSecondary" mt={0.5}>
              {translate(description)}
            </Typography>
          )}
        </Box>
        {actions}
      </Stack>
      {children && <Box mt={2}>{children}</Box>}
    </Card>
  );
}
