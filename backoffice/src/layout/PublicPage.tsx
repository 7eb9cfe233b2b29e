import {Box, Card, Stack, Typography} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {Brand} from './Brand';
import {PreferenceButtons} from './PreferenceButtons';
import {useDocumentMetadata} from './useDocumentMetadata';

interface PublicPageProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** The frame of pages that are shown before sign-in. */
export function PublicPage({title, description, children}: PublicPageProps) {
  const translate = useTranslate();
  useDocumentMetadata(translate(title));
  return (
    <Box minHeight="100vh" p={2}>
      <Stack component="header" direction="row" justifyContent="end" gap={1}>
        <PreferenceButtons />
      </Stack>
      <Card
        component="main"
        sx={{maxWidth: '28rem', mx: 'auto', mt: '8vh', p: {xs: 2.5, sm: 4}}}
      >
        <Stack gap={2}>
          <Brand />
          <Typography variant="h1" mt={1}>
            {translate(title)}
          </Typography>
          {description && (
            <Typography color="textSecondary">
              {translate(description)}
            </Typography>
          )}
          {children}
        </Stack>
      </Card>
    </Box>
  );
}
