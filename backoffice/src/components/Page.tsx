import ArrowBack from '@mui/icons-material/ArrowBack';
import {Box, IconButton, Stack, Typography} from '@mui/material';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {useDocumentMetadata} from '../layout/useDocumentMetadata';

export interface PageProps {
  /** Like every text prop of the shared components: a translation key, or text ready to display. */
  title: string;
  description?: string;
  backPath?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  backPath,
  actions,
  children,
}: PageProps) {
  const translate = useTranslate();
  const headingRef = useRef<HTMLHeadingElement>(null);
  const heading = translate(title, {smart_count: 2});
  useDocumentMetadata(heading);
  // Announces the new page to screen readers and restarts the tab order at its top.
  useEffect(() => {
    window.scrollTo(0, 0);
    headingRef.current?.focus();
  }, []);

  return (
    <Stack gap={2}>
      <Stack
        direction="row"
        alignItems="center"
        flexWrap="wrap"
        gap={1.5}
        mb={1}
      >
        {backPath && (
          <IconButton
            component={Link}
            to={backPath}
            aria-label={translate('common.back')}
            sx={{bgcolor: 'background.paper'}}
          >
            <ArrowBack />
          </IconButton>
        )}
        <Box flex="1 1 14rem" minWidth={0}>
          <Typography variant="h1" ref={headingRef} tabIndex={-1}>
            {heading}
          </Typography>
          {description && (
            <Typography color="textSecondary" mt={0.5}>
              {translate(description)}
            </Typography>
          )}
        </Box>
        {actions}
      </Stack>
      {children}
    </Stack>
  );
}
