import {Box, Button, Card} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Page} from '../components/Page';
import {EmptyState} from '../components/QueryState';

function ErrorPage({title, message}: {title: string; message: string}) {
  const translate = useTranslate();
  return (
    <Page title={title}>
      <Card>
        <EmptyState message={message}>
          <Button variant="contained" href={import.meta.env.BASE_URL}>
            {translate('errorPages.goHome')}
          </Button>
        </EmptyState>
      </Card>
    </Page>
  );
}

export function NotFoundPage() {
  return (
    <ErrorPage title="errorPages.notFoundTitle" message="errorPages.notFound" />
  );
}

export function AccessDeniedPage() {
  return (
    <ErrorPage
      title="ra.page.access_denied"
      message="errorPages.accessDenied"
    />
  );
}

export function CrashPage() {
  return (
    <Box maxWidth={720} mx="auto" p={4}>
      <ErrorPage title="ra.page.error" message="errorPages.crash" />
    </Box>
  );
}
