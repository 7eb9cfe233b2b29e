import Refresh from '@mui/icons-material/Refresh';
import {Button} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useNotify, useRefresh, useTranslate} from 'react-admin';
import {reportApi} from './reportApi';

const POLL_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 300;

async function getComputedAt(): Promise<string | undefined> {
  const {dashboard} = await reportApi.getDashboard({query: {}});
  return dashboard?.computedAt;
}

/** Queues the job, and resolves to false if it has not finished within the polling period. */
async function recomputeReports(): Promise<boolean> {
  const previousComputedAt = await getComputedAt();
  await reportApi.recomputeReports();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    if ((await getComputedAt()) !== previousComputedAt) {
      return true;
    }
  }
  return false;
}

export function RecomputeButton() {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const computation = useMutation({mutationFn: recomputeReports});

  // Callbacks passed to `mutate` are dropped on unmount, so a form on another page is never refreshed.
  function startComputation() {
    computation.mutate(undefined, {
      onSuccess(isFinished) {
        notify(isFinished ? 'reports.recomputed' : 'reports.stillComputing');
        refresh();
      },
      onError: error => notify(error.message, {type: 'error'}),
    });
  }

  return (
    <Button
      variant="outlined"
      startIcon={<Refresh />}
      loading={computation.isPending}
      loadingPosition="start"
      onClick={startComputation}
    >
      {translate(
        computation.isPending ? 'reports.recomputing' : 'reports.recompute',
      )}
    </Button>
  );
}
