import SignpostOutlined from '@mui/icons-material/SignpostOutlined';
import {
  Alert,
  Avatar,
  Button,
  CircularProgress,
  Stack,
  Typography,
} from '@mui/material';
import {useId, type ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {retryFailedQueries} from '../api/queryClient';

export function LoadingState() {
  const translate = useTranslate();
  const labelId = useId();
  return (
    <Stack alignItems="center" gap={2} px={2} py={6}>
      <CircularProgress aria-labelledby={labelId} />
      <Typography id={labelId} color="textSecondary">
        {translate('common.loading')}
      </Typography>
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

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({block: 'nearest'});
}

/** Renders nothing while `error` is null. Without `onRetry` it answers an action, so it scrolls into view. */
export function ErrorAlert({error, onRetry}: ErrorAlertProps) {
  const translate = useTranslate();
  const retryButton = onRetry && (
    <Button color="inherit" size="small" onClick={() => onRetry()}>
      {translate('common.retry')}
    </Button>
  );
  return error ? (
    <Alert
      severity="error"
      action={retryButton}
      ref={onRetry ? undefined : scrollIntoView}
    >
      {error.message}
    </Alert>
  ) : null;
}

interface QueryStateProps<Data> {
  query: {data: Data | undefined; error: Error | null};
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading state, its error with a retry button, or its data. */
export function QueryState<Data>({query, children}: QueryStateProps<Data>) {
  if (query.error) {
    return <ErrorAlert error={query.error} onRetry={retryFailedQueries} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
