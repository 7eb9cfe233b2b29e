import SignpostOutlined from '@mui/icons-material/SignpostOutlined';
import {
  Alert,
  Avatar,
  Button,
  CircularProgress,
  Stack,
  Typography,
} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';

export function LoadingState() {
  const translate = useTranslate();
  return (
    <Stack alignItems="center" p={6}>
      <CircularProgress aria-label={translate('ra.page.loading')} />
    </Stack>
  );
}

export function EmptyState({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}) {
  const translate = useTranslate();
  return (
    <Stack alignItems="center" textAlign="center" gap={2} px={2} py={6}>
      <Avatar sx={{width: 56, height: 56}}>
        <SignpostOutlined />
      </Avatar>
      <Typography role="status" color="textSecondary">
        {translate(message)}
      </Typography>
      {children}
    </Stack>
  );
}

interface ErrorAlertProps {
  error: Error | null | undefined;
  onRetry?: () => unknown;
}

/** Renders nothing while `error` is null. */
export function ErrorAlert({error, onRetry}: ErrorAlertProps) {
  const translate = useTranslate();
  const retryButton = onRetry && (
    <Button color="inherit" size="small" onClick={() => onRetry()}>
      {translate('common.retry')}
    </Button>
  );
  return error ? (
    <Alert severity="error" action={retryButton}>
      {error.message}
    </Alert>
  ) : null;
}

interface QueryStateProps<Data> {
  query: {data: Data | undefined; error: Error | null; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, its error with a retry button, or its data. */
export function QueryState<Data>({query, children}: QueryStateProps<Data>) {
  if (query.error) {
    return <ErrorAlert error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
